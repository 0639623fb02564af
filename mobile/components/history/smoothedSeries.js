import { weeklyMeans } from '@plimsoll/core';

const LONGEST_DAILY_RANGE = 28;

export const isSmoothed = (values) => values.length > LONGEST_DAILY_RANGE;

/** Months of daily answers are a scribble, so they fade behind their 7-day average. */
export const smoothedSeries = (series) =>
    isSmoothed(series.values)
        ? [
              { ...series, isFaint: true },
              { tone: series.tone, values: weeklyMeans(series.values) },
          ]
        : [series];
