import { percentFromAverage } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { formatNumber, formatRatio } from '../../src/i18n/format.js';
import AppText from '../AppText.js';

/** Why an athlete is in their group, from the `riskReasons` and `silent` of core's `riskOn`. */
const RiskReasons = ({ athlete: { riskReasons, silent } }) => {
    const { t } = useTranslation();
    const lines = riskReasons.map(({ code, value }) =>
        t(`matrix.reasons.${code}`, {
            acwr: formatRatio(value),
            percent: percentFromAverage(value),
            readiness: formatNumber(value, 1),
        }),
    );
    if (silent) lines.push(t('matrix.reasons.silent'));
    if (lines.length === 0) lines.push(t('matrix.reasons.none'));
    return lines.map((line) => <AppText key={line}>{line}</AppText>);
};

export default RiskReasons;
