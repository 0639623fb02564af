import { addDays, daysBetween, LIMITS } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate, formatDay, formatNumber } from '../../src/i18n/format.js';
import { GAP } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Column from '../Column.js';
import IconButton from '../IconButton.js';
import Row from '../Row.js';

/** Steps its screen's `date` through the past, and up to `daysAhead` beyond today. */
const DayStepper = ({ date, today, daysAhead = 0 }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const step = (days) => navigation.setParams({ date: addDays(date, days) });
    const count = daysBetween(date, today);
    const distance =
        Math.abs(count) <= 1
            ? formatDay(date, today)
            : t(count > 0 ? 'history.day.daysAgo' : 'history.day.daysAhead', {
                  days: formatNumber(Math.abs(count)),
              });
    return (
        <Row gap={0} style={styles.stepper}>
            <IconButton
                icon="chevron-left"
                size={28}
                tone="blue"
                label={t('history.day.before')}
                disabled={date <= LIMITS.earliestDate}
                onPress={() => step(-1)}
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
                disabled={-count >= daysAhead}
                onPress={() => step(1)}
            />
        </Row>
    );
};

const styles = StyleSheet.create({
    stepper: { paddingHorizontal: 6, paddingTop: GAP, paddingBottom: 4 },
});

export default DayStepper;
