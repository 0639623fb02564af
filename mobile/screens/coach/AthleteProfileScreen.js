import { addDays } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Activity from '../../components/athleteProfile/Activity.js';
import IdentityBand from '../../components/athleteProfile/IdentityBand.js';
import LatestCheckIns from '../../components/athleteProfile/LatestCheckIns.js';
import ProfileResults from '../../components/athleteProfile/ProfileResults.js';
import ProfileTrends from '../../components/athleteProfile/ProfileTrends.js';
import RiskCard from '../../components/athleteProfile/RiskCard.js';
import SectionTabs from '../../components/athleteProfile/SectionTabs.js';
import HeadlineTiles from '../../components/history/HeadlineTiles.js';
import Page from '../../components/Page.js';
import SnapshotGate from '../../components/states/SnapshotGate.js';
import MemberControls from '../../components/teams/MemberControls.js';
import { useDaysOld } from '../../src/hooks/useDaysOld.js';
import { useAthlete } from '../../src/hooks/useInsights.js';

const Overview = ({ athlete, ...props }) => (
    <>
        {athlete.risk && <RiskCard athlete={athlete} />}
        <LatestCheckIns athlete={athlete} />
        <ProfileTrends athlete={athlete} {...props} />
    </>
);

const Manage = ({ athlete: { id, displayName } }) => (
    <MemberControls athleteId={id} displayName={displayName} />
);

const READ_ONLY_SECTIONS = { overview: Overview, activity: Activity, results: ProfileResults };
const ALL_SECTIONS = { ...READ_ONLY_SECTIONS, manage: Manage };

const Profile = ({ athlete, isStale }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [chosen, setChosen] = useState('overview');
    const sections = isStale ? READ_ONLY_SECTIONS : ALL_SECTIONS;
    const section = chosen in sections ? chosen : 'overview';
    const Section = sections[section];
    const { id: athleteId, today } = athlete;
    const handlePickDay = useCallback(
        (date) => date <= today && navigation.navigate('AthleteDay', { athleteId, date, today }),
        [navigation, athleteId, today],
    );
    return (
        <Page isRefreshable>
            <IdentityBand athlete={athlete} />
            <HeadlineTiles
                overview={athlete}
                load={athlete.week.total}
                loadCaption={t('athleteProfile.weekLoad')}
            />
            <SectionTabs
                options={Object.keys(sections).map((value) => ({
                    value,
                    label: t(`athleteProfile.sections.${value}`),
                }))}
                value={section}
                onChange={setChosen}
            />
            <Section
                athlete={athlete}
                isStale={isStale}
                onPickDay={isStale ? undefined : handlePickDay}
            />
        </Page>
    );
};

/** Params: `athleteId`. */
const AthleteProfileScreen = ({ route }) => {
    const snapshot = useAthlete(route.params.athleteId);
    const daysOld = useDaysOld(snapshot);
    return (
        <SnapshotGate snapshot={snapshot}>
            {(athlete, { isStale }) => (
                <Profile
                    key={athlete.id}
                    athlete={
                        isStale ? { ...athlete, today: addDays(athlete.today, daysOld) } : athlete
                    }
                    isStale={isStale}
                />
            )}
        </SnapshotGate>
    );
};

export default AthleteProfileScreen;
