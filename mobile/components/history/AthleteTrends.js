import { latestOfTrends } from '@plimsoll/core';
import { memo, useDeferredValue, useMemo } from 'react';
import FitnessTrend from './FitnessTrend.js';
import LoadTrend from './LoadTrend.js';
import ReadinessTrend from './ReadinessTrend.js';
import WeekFigures from './WeekFigures.js';
import WellnessTrend from './WellnessTrend.js';
import WorkloadTrend from './WorkloadTrend.js';

const UpperCharts = memo((chart) => (
    <>
        <ReadinessTrend {...chart} />
        <LoadTrend {...chart} />
    </>
));

const LowerCharts = memo((chart) => (
    <>
        {chart.trends.acwr && <WorkloadTrend {...chart} />}
        <WeekFigures week={chart.overview.week} />
        {chart.overview.forecast && <FitnessTrend {...chart} />}
        <WellnessTrend {...chart} />
    </>
));

/** Every chart that an overview holds, over its last `range` days. `viewer` is 'coach' or unset. */
const AthleteTrends = ({ overview, range, today, viewer, onPickDay }) => {
    const shown = useMemo(
        () => ({ overview, trends: latestOfTrends(overview.trends, range) }),
        [overview, range],
    );
    // What lies below the fold is drawn once the first screenful has answered.
    const shownLater = useDeferredValue(shown);
    return (
        <>
            <UpperCharts {...shown} today={today} viewer={viewer} onPickDay={onPickDay} />
            <LowerCharts {...shownLater} onPickDay={onPickDay} />
        </>
    );
};

export default AthleteTrends;
