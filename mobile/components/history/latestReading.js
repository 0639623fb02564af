import { formatDay } from '../../src/i18n/format.js';

/** The last answer in a range and its day, so that an old one never passes for today's. */
export const latestReading = (days, values, today) => {
    const index = values.findLastIndex((value) => value !== null);
    return index < 0
        ? { value: null }
        : { value: values[index], day: formatDay(days[index], today) };
};
