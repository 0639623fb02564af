import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import { slotCentre, slotWidth } from './plotArea.js';

const LABEL_WIDTH = 60;
const WEEK = 7;
const HALF_YEAR = 183;

const ticksFor = (dates, slot) => {
    const indexes = [...dates.keys()];
    const everyFromLast = (list, step) =>
        list.filter((_, at) => (list.length - 1 - at) % step === 0);
    if (dates.length <= WEEK) return { style: 'dayName', indexes };
    const daysApart = LABEL_WIDTH / slot;
    if (dates.length < HALF_YEAR)
        return {
            style: 'short',
            indexes: everyFromLast(indexes, WEEK * Math.ceil(daysApart / WEEK)),
        };
    const firsts = indexes.filter((index) => dates[index].endsWith('-01'));
    return { style: 'shortMonth', indexes: everyFromLast(firsts, Math.ceil(daysApart / 30)) };
};

/** Weekdays, whole weeks or months, counted back from the last day so that it has a label. */
const DateAxis = ({ dates, width }) => {
    const { style, indexes } = ticksFor(dates, slotWidth(width, dates.length));
    return (
        <View style={styles.axis}>
            {indexes.map((index) => (
                <AppText
                    key={dates[index]}
                    variant="caption"
                    isCentered
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.2}
                    style={[styles.label, { left: slotCentre(width, dates.length, index) }]}
                >
                    {formatDate(dates[index], style)}
                </AppText>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    axis: { marginTop: -6 },
    label: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});

export default DateAxis;
