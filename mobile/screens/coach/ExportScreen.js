import ExportForm from '../../components/exporting/ExportForm.js';
import PaidGate from '../../components/plans/PaidGate.js';
import SnapshotGate from '../../components/states/SnapshotGate.js';
import TeamGate from '../../components/states/TeamGate.js';
import { useTeams } from '../../src/hooks/useTeams.js';

const ExportScreen = () => {
    const { snapshot } = useTeams();
    return (
        <PaidGate feature="export">
            <TeamGate>
                {() => (
                    <SnapshotGate snapshot={snapshot}>
                        {(_teams, { isStale }) => <ExportForm isOffline={isStale} />}
                    </SnapshotGate>
                )}
            </TeamGate>
        </PaidGate>
    );
};

export default ExportScreen;
