import { addDays, byName, memberLabels, searchAthletes } from '@plimsoll/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import { useDaysOld } from '../../src/hooks/useDaysOld.js';
import { useRoster } from '../../src/hooks/useTeams.js';
import Callout from '../Callout.js';
import SearchBox from '../forms/SearchBox.js';
import ListPage from '../ListPage.js';
import SectionHeading from '../SectionHeading.js';
import NoMatch from '../states/NoMatch.js';
import SnapshotGate from '../states/SnapshotGate.js';
import InviteSheet from './InviteSheet.js';
import NoAthletes from './NoAthletes.js';
import RosterRow from './RosterRow.js';

const renderRow = ({ item }) => <RosterRow member={item} />;

const Members = ({ team, members, daysOld, onInvite }) => {
    const { t } = useTranslation();
    const { offerUpgrade } = usePrompts();
    const [search, setSearch] = useState('');
    const sorted = useMemo(() => {
        const labels = memberLabels(members);
        return byName(members).map((one) => ({
            ...one,
            label: labels.get(one.id),
            date: daysOld > 0 ? addDays(one.date, daysOld) : one.date,
        }));
    }, [members, daysOld]);
    const matches = searchAthletes(sorted, search);
    const count = members.length;
    const readOnlyCount = members.filter(({ readOnly }) => readOnly).length;
    const handleUpgrade = () => offerUpgrade({ limit: team.readOnly ? 'teams' : 'athletes' });

    if (count === 0) return <NoAthletes team={team} hint={t('roster.noAthletes')} />;

    const tools = (
        <>
            <SearchBox label={t('terms.searchAthletes')} value={search} onChange={setSearch} />
            {readOnlyCount > 0 && (
                <Callout
                    icon="lock-outline"
                    tone="caution"
                    text={t('roster.readOnly', { count: readOnlyCount })}
                    action={{ label: t('common.upgrade'), onPress: handleUpgrade }}
                />
            )}
            <SectionHeading
                title={t(matches.length < count ? 'roster.matches' : 'terms.athleteCount', {
                    count,
                    found: matches.length,
                })}
                action={{ label: t('roster.invite'), onPress: onInvite }}
            />
        </>
    );

    return <ListPage data={matches} renderItem={renderRow} header={tools} empty={<NoMatch />} />;
};

/** A team's roster as a whole page. */
const RosterList = ({ team }) => {
    const roster = useRoster(team.id);
    const daysOld = useDaysOld(roster);
    const [isInviting, setInviting] = useState(false);
    return (
        <>
            <SnapshotGate snapshot={roster}>
                {({ items }) => (
                    <Members
                        team={team}
                        members={items}
                        daysOld={daysOld}
                        onInvite={() => setInviting(true)}
                    />
                )}
            </SnapshotGate>

            {isInviting && <InviteSheet team={team} onClose={() => setInviting(false)} />}
        </>
    );
};

export default RosterList;
