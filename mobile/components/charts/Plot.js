import { useTranslation } from 'react-i18next';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import { formatNumber } from '../../src/i18n/format.js';
import { fillOf, FONTS, usePalette } from '../../src/theme/index.js';
import { axisFor, barRows, isLone, keyOf, lineRows } from './chartRows.js';
import { leanRenderer } from './leanRenderer.js';
import { slotWidth, Y_LABEL_WIDTH } from './plotArea.js';

const DASHES = [3, 4];
const WIDEST_BAR = 20;
const SLOT_FOR_DOTS = 24;

const noLabel = () => '';

const themeOf = (palette) => ({
    background: palette.card,
    plotBackground: palette.card,
    grid: palette.outline,
    mutedText: palette.faint,
    typography: { fontFamily: FONTS.regular },
});

/** The drawing of a TrendChart, and the only module that speaks to chart-kit. */
const Plot = ({ dates, series, isBars, domain, band, rules = [], marks = [], width, height }) => {
    const { t } = useTranslation();
    const palette = usePalette();
    const slot = slotWidth(width, dates.length);

    const strokeOf = ({ tone = 'violet', isDashed, isFaint }, index) => ({
        yKey: keyOf(index),
        color: fillOf(palette, tone),
        strokeWidth: isFaint ? 1 : 2,
        strokeOpacity: isFaint ? 0.35 : 1,
        strokeDasharray: isDashed ? DASHES : undefined,
        ...(isBars && {
            strokeWidth: Math.min(WIDEST_BAR, Math.max(0.6, slot * 0.65)),
            strokeLinecap: 'butt',
        }),
    });

    const byKey = Object.fromEntries(
        series.map((one, index) => [
            keyOf(index),
            { ...one, last: one.values.findLastIndex((value) => value !== null) },
        ]),
    );
    const renderDot = ({ seriesKey, point: { xValue: index }, x, y, color }) => {
        const { values, last, isDashed, isFaint } = byKey[seriesKey];
        if (marks.includes(dates[index]))
            return (
                <Circle
                    cx={x}
                    cy={y}
                    r={6}
                    fill={palette.cautionFill}
                    stroke={palette.card}
                    strokeWidth={2}
                />
            );
        if (isDashed) return null;
        const isLast = !isFaint && index === last;
        if (isLast || slot >= SLOT_FOR_DOTS) return <Circle cx={x} cy={y} r={3.5} fill={color} />;
        return (
            isLone(values, index) && <Circle cx={x} cy={y} r={isFaint ? 1.25 : 2.5} fill={color} />
        );
    };

    const formatTick = (value) =>
        Math.abs(value) < 1000
            ? formatNumber(value, 1)
            : t('charts.thousands', { value: formatNumber(value / 1000, 1) });

    return (
        <LineChart
            data={isBars ? barRows(series) : lineRows(series)}
            xKey="x"
            renderer={leanRenderer}
            series={series.map(strokeOf)}
            width={width}
            height={height}
            theme={themeOf(palette)}
            yDomain={axisFor(series, domain)}
            yAxisLabelWidth={Y_LABEL_WIDTH}
            formatYLabel={formatTick}
            formatXLabel={noLabel}
            labelStrategy="hide"
            legend={false}
            decimation={false}
            showHorizontalGridLines
            showDots={!isBars}
            renderDot={renderDot}
            referenceBands={
                band
                    ? [
                          {
                              y1: band.low,
                              y2: band.high,
                              color: fillOf(palette, band.tone),
                              opacity: 0.14,
                          },
                      ]
                    : []
            }
            referenceLines={rules.map(({ value, tone }) => ({
                y: value,
                color: fillOf(palette, tone),
                strokeDasharray: DASHES,
            }))}
            accessibilityLabel=""
        />
    );
};

export default Plot;
