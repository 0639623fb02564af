import { addDays, LIMITS } from '@plimsoll/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { GAP } from '../../src/theme/index.js';
import Choices from '../Choices.js';
import DateField from '../forms/DateField.js';
import Labelled from '../forms/Labelled.js';
import Row from '../Row.js';

const QUICK_RANGES = [7, 28, 90, 365];

const RangeFields = ({ form: { control, setValue }, today }) => {
    const { t } = useTranslation();
    const [from, to] = useWatch({ control, name: ['from', 'to'] });
    const starts = [
        ...QUICK_RANGES.map((days) => ({
            value: addDays(today, 1 - days),
            label: t('charts.rangeLong', { days }),
        })),
        {
            value: LIMITS.earliestDate,
            label: t('exporting.allDates'),
        },
    ];
    const handleStart = (start) => {
        setValue('from', start);
        setValue('to', today, { shouldValidate: true });
    };
    return (
        <>
            <Labelled label={t('exporting.range')}>
                <Choices
                    isWrapping
                    label={t('exporting.range')}
                    options={starts}
                    value={to === today && from}
                    onChange={handleStart}
                />
            </Labelled>
            <Row align="flex-start" gap={GAP}>
                <DateField
                    control={control}
                    name="from"
                    label={t('exporting.from')}
                    latest={to}
                    isFilling
                />
                <DateField
                    control={control}
                    name="to"
                    label={t('exporting.to')}
                    latest={addDays(today, 1)}
                    isFilling
                />
            </Row>
        </>
    );
};

export default RangeFields;
