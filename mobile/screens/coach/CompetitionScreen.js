import MeetSheet from '../../components/competitions/MeetSheet.js';
import PaidGate from '../../components/plans/PaidGate.js';
import SnapshotGate from '../../components/states/SnapshotGate.js';
import { useCompetition } from '../../src/hooks/useCompetitions.js';
import { useHeldSnapshot } from '../../src/hooks/useHeldSnapshot.js';

const CompetitionScreen = ({ route }) => (
    <PaidGate feature="competitions">
        <SnapshotGate snapshot={useHeldSnapshot(useCompetition(route.params.id))}>
            {(meet, { isStale }) => <MeetSheet meet={meet} isStale={isStale} />}
        </SnapshotGate>
    </PaidGate>
);

export default CompetitionScreen;
