import { useTeams } from '../../src/hooks/useTeams.js';
import AppText from '../AppText.js';

const TeamSwitcher = ({ fallback }) => {
    const { team } = useTeams();
    return <AppText variant="section">{team?.name ?? fallback}</AppText>;
};

export default TeamSwitcher;
