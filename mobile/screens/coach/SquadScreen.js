import TeamMatrix from '../../components/matrix/TeamMatrix.js';
import PaidGate from '../../components/plans/PaidGate.js';
import TeamGate from '../../components/states/TeamGate.js';
import RosterList from '../../components/teams/RosterList.js';
import ViewSwitch from '../../components/ViewSwitch.js';
import { useReportFailure } from '../../src/hooks/useAction.js';
import { useLocalValue } from '../../src/hooks/useSavedValue.js';

const VIEWS = ['roster', 'matrix'];

const Squad = ({ team }) => {
    const [view, chooseView] = useLocalValue('squadView', VIEWS[0]);
    const reportFailure = useReportFailure();
    return (
        <>
            <ViewSwitch
                views={VIEWS}
                value={view}
                onChange={(chosen) => chooseView(chosen).catch(reportFailure)}
            />
            {view === 'roster' ? (
                <RosterList team={team} />
            ) : (
                <PaidGate feature="matrix">
                    <TeamMatrix team={team} />
                </PaidGate>
            )}
        </>
    );
};

const SquadScreen = () => <TeamGate>{(team) => <Squad team={team} />}</TeamGate>;

export default SquadScreen;
