import { usePlan } from '../../src/hooks/usePlan.js';
import SnapshotGate from '../states/SnapshotGate.js';

/** Renders its children if the coach's plan has the feature. */
const PaidGate = ({ feature, children }) => {
    const { snapshot, has } = usePlan();
    if (!snapshot.data) return <SnapshotGate snapshot={snapshot} />;
    return has(feature) ? children : null;
};

export default PaidGate;
