import { useTranslation } from 'react-i18next';
import Choices from '../Choices.js';

/** `ranges` are numbers of days. */
const RangeChoices = ({ ranges, ...choice }) => {
    const { t } = useTranslation();
    const options = ranges.map((days) => ({
        value: days,
        label: t('charts.rangeShort', { days }),
        'aria-label': t('charts.rangeLong', { days }),
    }));
    return <Choices label={t('charts.range')} options={options} {...choice} />;
};

export default RangeChoices;
