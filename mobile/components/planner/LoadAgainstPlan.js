import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import Column from '../Column.js';

/** "465 of 450", or "450 planned" while `actual` is null. */
const LoadAgainstPlan = ({ planned, actual }) => {
    const { t } = useTranslation();
    const loads = { planned: formatNumber(planned), actual: formatNumber(actual) };
    const kind = actual === null ? 'planned' : 'actual';
    return (
        <Column
            align="flex-end"
            role="group"
            aria-label={t(`planner.session.loadLabel.${kind}`, loads)}
        >
            <AppText variant="row" tone={actual === null ? 'soft' : 'blue'}>
                {loads[kind]}
            </AppText>
            <AppText variant="caption">{t(`planner.session.loadCaption.${kind}`, loads)}</AppText>
        </Column>
    );
};

export default LoadAgainstPlan;
