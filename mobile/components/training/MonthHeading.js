import { addMonths, dayOnDevice, startOfMonth, timeOnDevice } from '@plimsoll/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../src/context/appContexts.js';
import { formatDate } from '../../src/i18n/format.js';
import { TOUCH_SIZE } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';
import Row from '../Row.js';
import Tappable from '../Tappable.js';

/** Steps a month at a time. The month's name opens the date picker, for a day that is years away. */
const MonthHeading = ({ date, today, summary, onChoose }) => {
    const { t } = useTranslation();
    const { DatePicker } = useServices();
    const [isPicking, setPicking] = useState(false);
    const month = formatDate(date, 'month');

    const handleStep = (months) => {
        const first = addMonths(startOfMonth(date), months);
        onChoose(first === startOfMonth(today) ? today : first);
    };
    const handlePick = (picked) => {
        setPicking(false);
        onChoose(dayOnDevice(picked));
    };

    return (
        <Row gap={0}>
            <IconButton
                icon="chevron-left"
                size={28}
                tone="blue"
                label={t('training.previousMonth')}
                onPress={() => handleStep(-1)}
            />
            <Tappable
                aria-label={t('training.goToDate', { month, summary })}
                onPress={() => setPicking(true)}
                style={styles.month}
            >
                <AppText variant="section" isCentered>
                    {month}
                </AppText>
                <AppText variant="detail" isCentered>
                    {summary}
                </AppText>
            </Tappable>
            <IconButton
                icon="chevron-right"
                size={28}
                tone="blue"
                label={t('training.nextMonth')}
                onPress={() => handleStep(1)}
            />
            <DatePicker
                isVisible={isPicking}
                mode="date"
                date={new Date(timeOnDevice(date, '12:00'))}
                onConfirm={handlePick}
                onCancel={() => setPicking(false)}
            />
        </Row>
    );
};

const styles = StyleSheet.create({
    month: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center' },
});

export default MonthHeading;
