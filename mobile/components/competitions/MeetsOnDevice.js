import {
    useCompetition,
    useCompetitions,
    useNearCompetitions,
} from '../../src/hooks/useCompetitions.js';

const KeptMeet = ({ meet }) => {
    useCompetitions(meet.teamId);
    useCompetition(meet.id);
    return null;
};

/** Draws nothing. It keeps the week's meets cached, for a coach who first opens one at the stadium. */
const MeetsOnDevice = () =>
    useNearCompetitions().map((meet) => <KeptMeet key={meet.id} meet={meet} />);

export default MeetsOnDevice;
