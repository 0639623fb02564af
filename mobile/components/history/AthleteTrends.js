import { latestOfTrends } from '@plimsoll/core';
import { memo, useDeferredValue, useMemo } from 'react';
import FitnessTrend from './FitnessTrend.js';
import LoadTrend from './LoadTrend.js';
import ReadinessTrend from './ReadinessTrend.js';
import WeekFigures from './WeekFigures.js';
import WellnessTrends from './WellnessTrends.js';
import WorkloadTrend from './WorkloadTrend.js';

const MainTrends = memo((chart) => (
    <>
        <ReadinessTrend {...chart} />
        <LoadTrend {...chart} />
        {chart.trends.acwr && <WorkloadTrend {...chart} />}
        {chart.overview.forecast && <FitnessTrend {...chart} />}
        <WeekFigures week={chart.overview.week} />
    </>
));

/** Every chart that an overview holds, over its last `range` days. `viewer` is 'coach' or unset. */
const AthleteTrends = ({ overview, range, today, viewer, onPickDay }) => {
    const trends = useMemo(() => latestOfTrends(overview.trends, range), [overview, range]);
    // These five lie below the fold, so they are drawn once the first screenful has answered.
    const laterTrends = useDeferredValue(trends, null);
    return (
        <>
            <MainTrends
                overview={overview}
                trends={trends}
                today={today}
                viewer={viewer}
                onPickDay={onPickDay}
            />
            {laterTrends && <WellnessTrends trends={laterTrends} onPickDay={onPickDay} />}
        </>
    );
};

export default AthleteTrends;
