import { dailyLoads } from './history.js';
import { mean, sampleDeviation, sum } from './statistics.js';

/** The 7 days ending on `date`. `change` is a fraction of the 7 before; the rest are Foster's. */
export const weekFigures = (history, date) => {
    const fortnight = dailyLoads(history, date, 14);
    const loads = fortnight.slice(7);
    const total = sum(loads);
    const previous = sum(fortnight) - total;
    const deviation = sampleDeviation(loads);
    const monotony = deviation > 0 ? mean(loads) / deviation : null;
    return {
        total,
        change: previous > 0 ? total / previous - 1 : null,
        monotony,
        strain: monotony === null ? null : total * monotony,
    };
};
