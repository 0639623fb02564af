import ImportFlow from '../components/importing/ImportFlow.js';
import TeamGate from '../components/states/TeamGate.js';
import { useFormTeam } from '../src/hooks/useFormTeam.js';
import { useRole } from '../src/hooks/useRole.js';

// Outside the gate once there is a team, so that switching teams on another tab loses no answers.
const TeamImport = ({ teamId }) => {
    const choice = useFormTeam(teamId);
    return choice.team ? <ImportFlow teamChoice={choice} /> : <TeamGate>{() => null}</TeamGate>;
};

/** A coach imports a team's file, and an athlete their own. Params: the `teamId` to start on. */
const ImportScreen = ({ route }) => {
    const [role] = useRole();
    return role === 'coach' ? <TeamImport teamId={route.params?.teamId} /> : <ImportFlow />;
};

export default ImportScreen;
