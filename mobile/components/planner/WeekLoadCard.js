import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate, formatNumber } from '../../src/i18n/format.js';
import { tintOf, useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Column from '../Column.js';
import Row from '../Row.js';

const TALLEST = 52;
const KINDS = ['planned', 'actual'];

const DayBars = ({ day, peak, isToday }) => {
    const { t } = useTranslation();
    const styles = useStyles(stylesFor);
    const loads = { planned: day.plannedLoad, actual: day.actualLoad };
    const label = t('planner.week.dayLoads', {
        day: formatDate(day.date, 'long'),
        planned: formatNumber(loads.planned),
        actual: formatNumber(loads.actual),
    });
    return (
        <Column isFilling gap={4} accessible role="img" aria-label={label}>
            <Row gap={2} align="flex-end" style={styles.plot}>
                {KINDS.filter((kind) => loads[kind] > 0).map((kind) => (
                    <View
                        key={kind}
                        style={[
                            styles.bar,
                            styles[kind],
                            { height: (TALLEST * loads[kind]) / peak },
                        ]}
                    />
                ))}
            </Row>
            <AppText
                variant={isToday ? 'badge' : 'caption'}
                tone={isToday ? 'blue' : 'faint'}
                isCentered
                maxFontSizeMultiplier={1.3}
            >
                {formatDate(day.date, 'dayName')}
            </AppText>
        </Column>
    );
};

/** The week's shape: each day's planned load beside its actual one. */
const WeekLoadCard = ({ days, today }) => {
    const { t } = useTranslation();
    const styles = useStyles(stylesFor);
    const peak = Math.max(
        ...days.flatMap(({ plannedLoad, actualLoad }) => [plannedLoad, actualLoad]),
    );
    return (
        <Card>
            <Row isSpread isWrapping>
                <AppText variant="label">{t('planner.week.perAthlete')}</AppText>
                <Row>
                    {KINDS.map((kind) => (
                        <Row key={kind} gap={4}>
                            <View style={[styles.key, styles[kind]]} />
                            <AppText variant="caption">{t(`planner.session.${kind}`)}</AppText>
                        </Row>
                    ))}
                </Row>
            </Row>
            <Row gap={0}>
                {days.map((day) => (
                    <DayBars key={day.date} day={day} peak={peak} isToday={day.date === today} />
                ))}
            </Row>
        </Card>
    );
};

const stylesFor = (palette) => ({
    plot: {
        height: TALLEST + 4,
        justifyContent: 'center',
        borderBottomWidth: 1,
        borderColor: palette.outline,
    },
    bar: { width: 12, minHeight: 3, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
    key: { width: 9, height: 9, borderRadius: 2 },
    planned: {
        backgroundColor: tintOf(palette, 'violet'),
        borderColor: palette.violet,
        borderWidth: 1,
    },
    actual: { backgroundColor: palette.blue },
});

export default WeekLoadCard;
