import { useState } from 'react';
import { useTeams } from './useTeams.js';

/** A form's own choice of team. It starts at `firstId` or the top bar's, and leaves the top bar alone. */
export const useFormTeam = (firstId) => {
    const { teams, team } = useTeams();
    const [chosenId, onChoose] = useState(firstId ?? team?.id);
    return { teams, team: teams.find(({ id }) => id === chosenId) ?? team, onChoose };
};
