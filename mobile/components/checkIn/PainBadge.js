import { reportsPainOrIllness } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import Badge from '../Badge.js';
import { reportLabel } from './painWords.js';

/** Nothing, unless there is a check-in and it reports pain or illness. */
const PainBadge = ({ checkIn }) => {
    const { t } = useTranslation();
    return reportsPainOrIllness(checkIn) && <Badge label={reportLabel(t, checkIn)} tone="bad" />;
};

export default PainBadge;
