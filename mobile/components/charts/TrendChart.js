import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../src/i18n/format.js';
import DateAxis from './DateAxis.js';
import Plot from './Plot.js';
import { indexAt } from './plotArea.js';
import { summarise } from './summarise.js';

const AXIS_HEIGHT = 10;
const TAP_SLOP = 10;

// chart-kit selects as the finger lands, which would open a day at the start of every scroll.
const useTap = (onTap) => {
    const start = useRef();
    return {
        onStartShouldSetResponder: () => true,
        onResponderGrant: ({ nativeEvent: { pageX, pageY, locationX } }) => {
            start.current = { pageX, pageY, locationX };
        },
        onResponderRelease: ({ nativeEvent: end }) => {
            const { pageX, pageY, locationX } = start.current;
            if (Math.hypot(end.pageX - pageX, end.pageY - pageY) <= TAP_SLOP) onTap(locationX);
        },
    };
};

/**
 * Values over consecutive `dates`, as wide as its card.
 *   series     `{ label, values, tone?, isDashed?, isFaint? }`, one value a date; null is a gap
 *   isBars     draws one series as bars
 *   domain     `[low, high]`, always in view; by default the axis runs from zero
 *   band       `{ low, high, tone }`;  rules  `[{ value, tone }]`;  marks  dates to stand out
 *   format     words a value for screen readers
 *   onPickDay  gets the date that was tapped
 */
const TrendChart = ({
    dates,
    series,
    height = 128,
    format = formatNumber,
    hasDateAxis = true,
    onPickDay,
    ...look
}) => {
    const { t } = useTranslation();
    const [width, setWidth] = useState(0);
    const tap = useTap((x) => {
        const isDrawn = (value) => (look.isBars ? value > 0 : value !== null);
        const drawn = dates.map((_, index) => series.some(({ values }) => isDrawn(values[index])));
        onPickDay(dates[indexAt(width, drawn, x)]);
    });
    // A screen that is out of view has no width, and needs no new drawing when it returns.
    const handleLayout = ({ nativeEvent: { layout } }) => setWidth(layout.width || width);

    return (
        <View
            accessible
            role="img"
            aria-label={summarise(t, dates, series, format)}
            style={[styles.chart, { height: height + (hasDateAxis ? AXIS_HEIGHT : -AXIS_HEIGHT) }]}
            onLayout={handleLayout}
            {...(onPickDay && tap)}
        >
            {width > 0 && (
                <View aria-hidden style={styles.drawing}>
                    <Plot dates={dates} series={series} width={width} height={height} {...look} />
                    {hasDateAxis && <DateAxis dates={dates} width={width} />}
                </View>
            )}
        </View>
    );
};

// The margins take back the blank edge that chart-kit draws.
const styles = StyleSheet.create({
    chart: { marginLeft: -8, marginRight: -10, marginTop: -6 },
    drawing: { position: 'absolute', pointerEvents: 'none' },
});

export default TrendChart;
