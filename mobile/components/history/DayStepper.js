import { addDays, daysBetween, FORECAST_DAYS, LIMITS } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { formatDate, formatDay, formatNumber } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import Column from '../Column.js';
import IconButton from '../IconButton.js';
import Row from '../Row.js';

/** Steps through the past, and on to the end of the forecast. */
const DayStepper = ({ date, today, onChange }) => {
    const { t } = useTranslation();
    const count = daysBetween(date, today);
    const distance =
        Math.abs(count) <= 1
            ? formatDay(date, today)
            : t(count > 0 ? 'history.day.daysAgo' : 'history.day.daysAhead', {
                  days: formatNumber(Math.abs(count)),
              });
    return (
        <Row gap={0}>
            <IconButton
                icon="chevron-left"
                size={28}
                tone="blue"
                label={t('history.day.before')}
                disabled={date <= LIMITS.earliestDate}
                onPress={() => onChange(addDays(date, -1))}
            />
            <Column isFilling aria-live="polite">
                <AppText variant="label" isCentered>
                    {distance}
                </AppText>
                <AppText variant="stat" role="heading" isCentered>
                    {formatDate(date, 'full')}
                </AppText>
            </Column>
            <IconButton
                icon="chevron-right"
                size={28}
                tone="blue"
                label={t('history.day.after')}
                disabled={-count >= FORECAST_DAYS}
                onPress={() => onChange(addDays(date, 1))}
            />
        </Row>
    );
};

export default DayStepper;
