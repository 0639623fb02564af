import { fetchMemberships, fetchRoster, fetchTeams } from '../api/teams.js';
import { useLocalValue } from './useSavedValue.js';
import { useSnapshot } from './useSnapshot.js';

/** The coach's teams. `team` is the one chosen in the top bar, and undefined while there is none. */
export const useTeams = () => {
    const snapshot = useSnapshot('teams', fetchTeams);
    const [chosenId, chooseTeam] = useLocalValue('teamId');
    const teams = snapshot.data?.items ?? [];
    return {
        snapshot,
        teams,
        team: teams.find(({ id }) => id === chosenId) ?? teams[0],
        chooseTeam,
    };
};

export const useRoster = (teamId) =>
    useSnapshot(teamId && `roster/${teamId}`, (api) => fetchRoster(api, teamId));

/** The teams that the user is on as an athlete. */
export const useMemberships = () => useSnapshot('own/memberships', fetchMemberships);
