import { CHRONIC_DAYS, percentFromAverage } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import AppText from '../AppText.js';

const DIRECTIONS = { '-1': 'below', 0: 'level', 1: 'above' };

/** An ACWR in plain words that suit any day and any reader, and how complete its days are. */
const WorkloadNote = ({ overview: { acwr, provisional, knownDays }, isAlreadyWorded }) => {
    const { t } = useTranslation();
    if (acwr === null) return <AppText variant="detail">{t('history.acwr.none')}</AppText>;
    const percent = percentFromAverage(acwr);
    const lines = [
        !isAlreadyWorded &&
            t(`history.acwr.${DIRECTIONS[Math.sign(percent)]}`, { percent: Math.abs(percent) }),
        t('terms.knownDays', { known: knownDays, days: CHRONIC_DAYS }),
        provisional && t('history.acwr.provisional'),
    ];
    return <AppText variant="detail">{lines.filter(Boolean).join(' ')}</AppText>;
};

export default WorkloadNote;
