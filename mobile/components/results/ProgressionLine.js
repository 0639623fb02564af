import { dayNumber, formatMark, marginOver, progressionOf } from '@plimsoll/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { usePalette } from '../../src/theme/index.js';

const EDGE = 7;
const ROOM_PER_DOT = 10;

const spread = (values, length) => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return values.map(
        (value) => EDGE + (length - 2 * EDGE) * (high > low ? (value - low) / (high - low) : 0.5),
    );
};

/** Two or more marks of one event over time, with the better ones higher whatever the unit. */
const ProgressionLine = ({ group: { marks, best }, height }) => {
    const { t } = useTranslation();
    const palette = usePalette();
    const [width, setWidth] = useState(0);
    const records = progressionOf(marks);
    const isOneDay = marks[0].date === marks.at(-1).date;
    const xs = spread(
        marks.map(({ date }, index) => (isOneDay ? index : dayNumber(date))),
        width,
    );
    const ys = spread(
        marks.map(({ value }) => -marginOver(best, value)),
        height,
    );
    const bestY = ys[marks.indexOf(best)];

    const dotOf = (mark) => {
        if (mark === best) return { r: 5.5, fill: palette.goodFill, stroke: palette.card };
        if (records.includes(mark)) return { r: 3, fill: palette.violet, stroke: palette.violet };
        return (
            marks.length * ROOM_PER_DOT < width && {
                r: 3,
                fill: palette.card,
                stroke: palette.violet,
            }
        );
    };

    return (
        <View
            accessible
            role="img"
            aria-label={t('results.event.summary', { marks: records.map(formatMark).join(', ') })}
            style={{ height }}
            onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width || width)}
        >
            {width > 0 && (
                <Svg width={width} height={height}>
                    <Line
                        x1={0}
                        x2={width}
                        y1={bestY}
                        y2={bestY}
                        stroke={palette.track}
                        strokeDasharray="3 4"
                    />
                    <Polyline
                        points={xs.map((x, index) => `${x},${ys[index]}`).join(' ')}
                        fill="none"
                        stroke={palette.violet}
                        strokeWidth={2}
                        strokeLinejoin="round"
                    />
                    {marks
                        .map(dotOf)
                        .map(
                            (dot, index) =>
                                dot && (
                                    <Circle
                                        key={marks[index].id}
                                        cx={xs[index]}
                                        cy={ys[index]}
                                        strokeWidth={1.5}
                                        {...dot}
                                    />
                                ),
                        )}
                </Svg>
            )}
        </View>
    );
};

export default ProgressionLine;
