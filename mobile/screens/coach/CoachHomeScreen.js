import { useState } from 'react';
import MorningBrief from '../../components/brief/MorningBrief.js';
import Page from '../../components/Page.js';
import PlanWarning from '../../components/plans/PlanWarning.js';
import UsageLine from '../../components/plans/UsageLine.js';
import SnapshotGate from '../../components/states/SnapshotGate.js';
import EmptyTeamCard from '../../components/teams/EmptyTeamCard.js';
import FirstSteps from '../../components/teams/FirstSteps.js';
import TeamList from '../../components/teams/TeamList.js';
import TeamNameSheet from '../../components/teams/TeamNameSheet.js';
import { useBrief } from '../../src/hooks/useBrief.js';
import { useTeams } from '../../src/hooks/useTeams.js';

const CoachHomeScreen = () => {
    const { snapshot, teams, team, chooseTeam } = useTeams();
    const [isCreating, setCreating] = useState(false);
    const hasAthletes = teams.some(({ athleteCount }) => athleteCount > 0);
    const hasBrief = team?.athleteCount > 0;
    const brief = useBrief(hasBrief && team.id);
    // Every tab refreshes the teams, so a stale brief can be much older than they are.
    const oldest = brief.data && brief.error ? brief : snapshot;
    const handleCreate = () => setCreating(true);

    return (
        <>
            <SnapshotGate snapshot={{ ...oldest, data: snapshot.data }}>
                {({ hasAssigned }, { isStale }) => (
                    <Page isRefreshable>
                        <PlanWarning />
                        {hasBrief && <MorningBrief team={team} snapshot={brief} />}
                        {hasAthletes && team.athleteCount === 0 && <EmptyTeamCard team={team} />}
                        <FirstSteps
                            team={team}
                            hasAthletes={hasAthletes}
                            hasAssigned={hasAssigned}
                            onCreate={handleCreate}
                        />
                        {team && (
                            <TeamList teams={teams} isStale={isStale} onCreate={handleCreate} />
                        )}
                        <UsageLine />
                    </Page>
                )}
            </SnapshotGate>
            {isCreating && (
                <TeamNameSheet
                    onSaved={({ id }) => chooseTeam(id)}
                    onClose={() => setCreating(false)}
                />
            )}
        </>
    );
};

export default CoachHomeScreen;
