import { ANALYTICS_RANGES, byName, searchAthletes } from '@plimsoll/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Correlations from '../../components/analytics/Correlations.js';
import ForecastCard from '../../components/analytics/ForecastCard.js';
import TeamTrend from '../../components/analytics/TeamTrend.js';
import AppText from '../../components/AppText.js';
import RangeChoices from '../../components/charts/RangeChoices.js';
import SearchBox from '../../components/forms/SearchBox.js';
import ListPage from '../../components/ListPage.js';
import PaidGate from '../../components/plans/PaidGate.js';
import SectionHeading from '../../components/SectionHeading.js';
import NoMatch from '../../components/states/NoMatch.js';
import SnapshotGate from '../../components/states/SnapshotGate.js';
import TeamGate from '../../components/states/TeamGate.js';
import NoAthletes from '../../components/teams/NoAthletes.js';
import { useAnalytics } from '../../src/hooks/useInsights.js';

const Findings = ({ team, analytics: { trend, correlations, competitions, athletes } }) => {
    const { t } = useTranslation();
    const [search, setSearch] = useState('');
    if (athletes.length === 0) return <NoAthletes team={team} hint={t('analytics.noAthletes')} />;
    return (
        <ListPage
            data={byName(searchAthletes(athletes, search))}
            initialNumToRender={2}
            maxToRenderPerBatch={3}
            renderItem={({ item }) => <ForecastCard athlete={item} competitions={competitions} />}
            header={
                <>
                    <AppText variant="section" role="heading">
                        {team.name}
                    </AppText>
                    <TeamTrend trend={trend} />
                    <Correlations correlations={correlations} />
                    <SectionHeading title={t('analytics.forecast.title')} />
                    <AppText variant="detail">{t('history.model.caveat')}</AppText>
                    <SearchBox
                        label={t('terms.searchAthletes')}
                        value={search}
                        onChange={setSearch}
                    />
                </>
            }
            empty={<NoMatch />}
        />
    );
};

const TeamAnalytics = ({ team }) => {
    const [range, setRange] = useState(ANALYTICS_RANGES[0]);
    const snapshot = useAnalytics(team.id, range);
    return (
        <>
            <RangeChoices isPinned ranges={ANALYTICS_RANGES} value={range} onChange={setRange} />
            <SnapshotGate snapshot={snapshot}>
                {(analytics) => <Findings team={team} analytics={analytics} />}
            </SnapshotGate>
        </>
    );
};

const AnalyticsScreen = () => (
    <PaidGate feature="analytics">
        <TeamGate>{(team) => <TeamAnalytics team={team} />}</TeamGate>
    </PaidGate>
);

export default AnalyticsScreen;
