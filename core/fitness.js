import { addDays, dayNumber } from './days.js';
import { withPlanned } from './history.js';
import { stillDue } from './load.js';

const FITNESS_DECAY = Math.exp(-1 / 42);
const FATIGUE_DECAY = Math.exp(-1 / 7);

/** A load this old keeps 3 parts in 100 million of its weight, so older ones are not read. */
export const FITNESS_MEMORY_DAYS = 730;
export const FORECAST_DAYS = 14;

/** `{ fitness, fatigue, performance }` for each day from `from` to `to`. */
export const fitnessSeries = (history, from, to) => {
    const first = dayNumber(from);
    const last = dayNumber(to);
    const series = [];
    let fitness = 0;
    let fatigue = 0;
    for (let day = first - FITNESS_MEMORY_DAYS; day <= last; day += 1) {
        const load = history.loads.get(day) ?? 0;
        fitness = fitness * FITNESS_DECAY + load;
        fatigue = fatigue * FATIGUE_DECAY + load;
        if (day >= first) series.push({ fitness, fatigue, performance: fitness - 2 * fatigue });
    }
    return series;
};

export const fitnessOn = (history, date) => fitnessSeries(history, date, date)[0];

/** The 14 days after today, if what is assigned from today on is done and the rest is rest. */
export const fitnessForecast = (history, today, assignments) =>
    fitnessSeries(
        withPlanned(history, stillDue(assignments, today)),
        addDays(today, 1),
        addDays(today, FORECAST_DAYS),
    ).map((figures, index) => ({ date: addDays(today, index + 1), ...figures }));
