import { foldText, searchAthletes } from '@plimsoll/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import { useRoster } from '../../src/hooks/useTeams.js';
import Callout from '../Callout.js';
import SearchBox from '../forms/SearchBox.js';
import ListPage from '../ListPage.js';
import Page from '../Page.js';
import SectionHeading from '../SectionHeading.js';
import EmptyState from '../states/EmptyState.js';
import SnapshotGate from '../states/SnapshotGate.js';
import InviteSheet from './InviteSheet.js';
import RosterRow from './RosterRow.js';

const renderRow = ({ item }) => <RosterRow member={item} />;

const byName = (members) =>
    members
        .map((member) => ({ member, name: foldText(member.displayName) }))
        .sort((a, b) => (a.name > b.name) - (a.name < b.name))
        .map(({ member }) => member);

const Members = ({ team, members, header, onInvite }) => {
    const { t } = useTranslation();
    const { offerUpgrade } = usePrompts();
    const [search, setSearch] = useState('');
    const sorted = useMemo(() => byName(members), [members]);
    const matches = searchAthletes(sorted, search);
    const count = members.length;
    const readOnlyCount = members.filter(({ readOnly }) => readOnly).length;
    const handleUpgrade = () => offerUpgrade({ limit: team.readOnly ? 'teams' : 'athletes' });

    const tools = count > 0 && (
        <>
            <SearchBox label={t('roster.search')} value={search} onChange={setSearch} />
            {readOnlyCount > 0 && (
                <Callout
                    icon="lock-outline"
                    tone="caution"
                    text={t('roster.readOnly', { count: readOnlyCount })}
                    action={{ label: t('teams.upgrade'), onPress: handleUpgrade }}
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
    const empty =
        count > 0 ? (
            <EmptyState
                icon="account-search-outline"
                {...t('roster.noMatch', { returnObjects: true })}
            />
        ) : (
            <EmptyState
                icon="account-plus-outline"
                {...t('roster.empty', { returnObjects: true })}
                action={{ label: t('teams.invite.action'), onPress: onInvite }}
            />
        );

    return (
        <ListPage
            data={matches}
            renderItem={renderRow}
            header={
                <>
                    {header}
                    {tools}
                </>
            }
            empty={empty}
        />
    );
};

/** A team's roster as a whole page. `header` stays above it in every state. */
const RosterList = ({ team, header }) => {
    const roster = useRoster(team.id);
    const [isInviting, setInviting] = useState(false);
    return (
        <>
            {roster.data ? (
                <SnapshotGate snapshot={roster}>
                    {({ items }) => (
                        <Members
                            team={team}
                            members={items}
                            header={header}
                            onInvite={() => setInviting(true)}
                        />
                    )}
                </SnapshotGate>
            ) : (
                <Page>
                    {header}
                    <SnapshotGate snapshot={roster} />
                </Page>
            )}
            {isInviting && <InviteSheet team={team} onClose={() => setInviting(false)} />}
        </>
    );
};

export default RosterList;
