import { usePlan } from '../../src/hooks/usePlan.js';
import SnapshotGate from '../states/SnapshotGate.js';
import FeatureOffer from './FeatureOffer.js';
import FeatureTeaser from './FeatureTeaser.js';

const PARTS_OF_A_PAGE = ['attention', 'impact'];

/**
 * Renders its children if the coach's plan has the feature, and otherwise says what the feature
 * offers: as a whole screen, or with `isCompact` as a card within a page.
 */
const PaidGate = ({ feature, isCompact, children }) => {
    const { snapshot, plan, has } = usePlan();
    if (has(feature)) return children;
    if (isCompact || PARTS_OF_A_PAGE.includes(feature)) {
        return plan ? <FeatureTeaser feature={feature} /> : null;
    }
    if (!plan) return <SnapshotGate snapshot={snapshot} />;
    return <FeatureOffer feature={feature} isOffline={Boolean(snapshot.error)} />;
};

export default PaidGate;
