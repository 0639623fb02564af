import { needsUpgrade, overLimit } from '@plimsoll/core';
import { usePlan } from '../../src/hooks/usePlan.js';
import Sheet from '../Sheet.js';

const UpgradeSheet = ({ limit, feature, onClose }) => {
    const { plan } = usePlan();
    const { message } = limit ? overLimit(plan?.tier ?? 'free', limit) : needsUpgrade(feature);
    return <Sheet title={message} onClose={onClose} />;
};

export default UpgradeSheet;
