import { byName, needsSearch, searchAthletes, startOfWeek } from '@plimsoll/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SearchBox from '../../components/forms/SearchBox.js';
import ListPage from '../../components/ListPage.js';
import AssigneeRow from '../../components/planner/AssigneeRow.js';
import AssigneeSheet from '../../components/planner/AssigneeSheet.js';
import SessionActions from '../../components/planner/SessionActions.js';
import SessionOutcome from '../../components/planner/SessionOutcome.js';
import EmptyState from '../../components/states/EmptyState.js';
import NoMatch from '../../components/states/NoMatch.js';
import SnapshotGate from '../../components/states/SnapshotGate.js';
import { usePlannedWeek } from '../../src/hooks/usePlannedWeek.js';
import { useTeams } from '../../src/hooks/useTeams.js';
import { useToday } from '../../src/hooks/useToday.js';

// Those whom the coach may want a word with come first.
const STATUS_ORDER = ['skipped', 'assigned', 'done'];

const assigneesOf = (session, athletes) => {
    const held = new Map(session.assignments.map((one) => [one.athleteId, one]));
    return STATUS_ORDER.flatMap((status) =>
        athletes.filter(({ id }) => held.get(id)?.status === status),
    ).map((athlete) => ({ id: athlete.id, athlete, assignment: held.get(athlete.id) }));
};

/** Params: the `teamId` in view, the batch's `id`, and the `date`. */
const PlannedSessionScreen = ({ route }) => {
    const { t } = useTranslation();
    const { teamId, id, date } = route.params;
    const today = useToday();
    const { teams } = useTeams();
    const { snapshot, days } = usePlannedWeek(teamId, startOfWeek(date));
    const [query, setQuery] = useState('');
    const [adjusted, setAdjusted] = useState(null);

    const renderSession = ({ athletes }, { isStale }) => {
        const session = days.find((day) => day.date === date).sessions.find((one) => one.id === id);
        if (!session) {
            return (
                <EmptyState
                    icon="calendar-remove-outline"
                    title={t('planner.session.gone')}
                    hint={t('planner.session.goneHint')}
                />
            );
        }
        const canChange = session.isOpen && !isStale;
        const otherTeam = teams.find((team) => team.id === session.teamId && team.id !== teamId);
        return (
            <ListPage
                header={
                    <>
                        <SessionOutcome session={session} otherTeam={otherTeam} />
                        {needsSearch(session.assignments, query) && (
                            <SearchBox
                                label={t('terms.searchAthletes')}
                                value={query}
                                onChange={setQuery}
                            />
                        )}
                    </>
                }
                data={assigneesOf(session, byName(searchAthletes(athletes, query)))}
                renderItem={({ item }) => (
                    <AssigneeRow
                        {...item}
                        session={session}
                        today={today}
                        onAdjust={canChange && (() => setAdjusted({ ...item, session }))}
                    />
                )}
                empty={<NoMatch />}
                footer={canChange && <SessionActions session={session} today={today} />}
            />
        );
    };

    return (
        <>
            <SnapshotGate snapshot={snapshot}>{renderSession}</SnapshotGate>
            {adjusted && <AssigneeSheet {...adjusted} onClose={() => setAdjusted(null)} />}
        </>
    );
};

export default PlannedSessionScreen;
