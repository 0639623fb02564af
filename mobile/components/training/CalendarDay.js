import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate } from '../../src/i18n/format.js';
import { RADIUS, TOUCH_SIZE, useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Row from '../Row.js';
import Tappable from '../Tappable.js';
import DayMark, { MARK_KINDS } from './DayMark.js';

const MOST_MARKS = 3;

/** `day` is one of `monthDiary`'s. */
const CalendarDay = ({ day, isToday, isChosen, onChoose }) => {
    const { t } = useTranslation();
    const styles = useStyles(stylesFor);
    const kinds = MARK_KINDS.filter((kind) => day[kind] > 0);
    const marks = kinds.flatMap((kind) => Array(day[kind]).fill(kind)).slice(0, MOST_MARKS);
    const tone = isChosen ? 'onViolet' : undefined;
    const label = [
        formatDate(day.date, 'long'),
        ...(isToday ? [t('common.today')] : []),
        ...kinds.map((kind) => t(`training.counts.${kind}`, { count: day[kind] })),
    ].join(', ');

    return (
        <Tappable
            role="radio"
            aria-checked={isChosen}
            aria-label={label}
            onPress={() => onChoose(day.date)}
            style={styles.day}
        >
            <View style={[styles.tile, isToday && styles.today, isChosen && styles.chosen]}>
                <AppText
                    variant={isToday || isChosen ? 'strong' : 'body'}
                    tone={tone}
                    maxFontSizeMultiplier={1.3}
                >
                    {formatDate(day.date, 'dayNumber')}
                </AppText>
                <Row gap={2} style={styles.marks}>
                    {marks.map((kind, index) => (
                        <DayMark key={index} kind={kind} tone={tone} />
                    ))}
                </Row>
            </View>
        </Tappable>
    );
};

const stylesFor = (palette) => ({
    day: { flex: 1 },
    tile: {
        minHeight: TOUCH_SIZE,
        margin: 2,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.control,
        borderWidth: 2,
        borderColor: palette.card,
    },
    today: { borderColor: palette.violet },
    chosen: { borderColor: palette.violet, backgroundColor: palette.violet },
    marks: { height: 8 },
});

export default CalendarDay;
