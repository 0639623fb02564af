import { addDays, monthDiary, startOfMonth, startOfWeek } from '@plimsoll/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAssignments, useRecords } from '../../src/hooks/useRecords.js';
import { formatDate, formatNumber } from '../../src/i18n/format.js';
import { GUTTER, SMALL_GAP, TOUCH_SIZE } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Row from '../Row.js';
import CalendarDay from './CalendarDay.js';
import DayMark, { MARK_KINDS } from './DayMark.js';
import MonthHeading from './MonthHeading.js';

// Below this width seven thumb-sized days need the page's gutters too.
const ROOMY_WIDTH = 7 * TOUCH_SIZE + 2 * (GUTTER + 1);

/** The month around the chosen `date`, with a mark for each session. */
const MonthCard = ({ date, today, onChoose }) => {
    const { t } = useTranslation();
    const isNarrow = useWindowDimensions().width < ROOMY_WIDTH;
    const logs = useRecords('logs');
    const assignments = useAssignments();
    const month = startOfMonth(date);
    const monday = startOfWeek(month);
    const { weeks, sessions, load } = useMemo(
        () => monthDiary({ logs, assignments }, month),
        [logs, assignments, month],
    );
    const summary = t('training.monthSummary', { count: sessions, load: formatNumber(load) });

    return (
        <Card isFlush style={[styles.card, isNarrow && styles.edgeToEdge]}>
            <MonthHeading date={date} today={today} summary={summary} onChoose={onChoose} />
            <Row gap={0} aria-hidden>
                {weeks[0].map((_, weekday) => (
                    <AppText
                        key={weekday}
                        variant="caption"
                        isCentered
                        maxFontSizeMultiplier={1.3}
                        style={styles.cell}
                    >
                        {formatDate(addDays(monday, weekday), 'dayName')}
                    </AppText>
                ))}
            </Row>
            <View role="radiogroup" aria-label={t('training.day')}>
                {weeks.map((week, row) => (
                    <Row key={row} gap={0}>
                        {week.map((day, weekday) =>
                            day ? (
                                <CalendarDay
                                    key={weekday}
                                    day={day}
                                    isToday={day.date === today}
                                    isChosen={day.date === date}
                                    onChoose={onChoose}
                                />
                            ) : (
                                <View key={weekday} style={styles.cell} />
                            ),
                        )}
                    </Row>
                ))}
            </View>
            <Row gap={GUTTER} isWrapping aria-hidden style={styles.legend}>
                {MARK_KINDS.map((kind) => (
                    <Row key={kind} gap={5}>
                        <DayMark kind={kind} />
                        <AppText variant="caption">{t(`training.legend.${kind}`)}</AppText>
                    </Row>
                ))}
            </Row>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { paddingVertical: 10, gap: SMALL_GAP },
    edgeToEdge: {
        marginTop: -GUTTER,
        marginHorizontal: -GUTTER,
        borderRadius: 0,
        borderTopWidth: 0,
        borderLeftWidth: 0,
        borderRightWidth: 0,
    },
    cell: { flex: 1 },
    legend: { justifyContent: 'center' },
});

export default MonthCard;
