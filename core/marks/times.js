import { tidy, writeDecimal } from './decimals.js';

const SECONDS = '(?:s|secs?|seconds?)';
const MINUTES = "(?:m|mins?|minutes?|')";
const HOURS = '(?:h|hrs?|hours?)';
const FRACTION = '(?:[.,](\\d+))?';

// Each captures hours, minutes, seconds and the digits of a fraction.
const SPELLINGS = [
    `()()(\\d*)${FRACTION} ?${SECONDS}?`, // 10.85 s
    `(?:(\\d+):)?(\\d+):(\\d\\d)${FRACTION} ?(?:${SECONDS}|${MINUTES})?`, // 4:05.32
    `(\\d+)[:h] ?(\\d\\d)(?::(\\d\\d)${FRACTION})? ?${HOURS}?`, // 2h26:21, 2:26 h
    `()(\\d+)\\.(\\d\\d),(\\d+)`, // 4.05,32
    `(?:(\\d+)h ?)?(?:(\\d+)' ?)?(\\d+)["s](\\d+)`, // 4'05"32
    `(?:(\\d+) ?${HOURS} ?)?(?:(\\d+) ?${MINUTES} ?)?(?:(\\d+)${FRACTION} ?(?:${SECONDS}|"))?`, // 2h 26m 21s
    `(?:(\\d+) ?${HOURS} ?)?(\\d+) ?${MINUTES} ?(\\d\\d)${FRACTION}`, // 4 min 05
].map((source) => new RegExp(`^${source}$`));

/** Seconds, or null. */
export const readTime = (text) => {
    const match = SPELLINGS.map((spelling) => spelling.exec(text)).find(Boolean);
    if (!match) return null;
    const [, hours, minutes, seconds, fraction] = match;
    if ((hours && minutes >= 60) || ((hours || minutes) && seconds >= 60)) return null;
    const whole = 3600 * (hours || 0) + 60 * (minutes || 0) + Number(seconds || 0);
    // A time of zero would be a PR for ever.
    return tidy(Number(`${whole}.${fraction ?? 0}`)) || null;
};

export const isClockTime = (value) => tidy(value) >= 60;

export const writeTime = (value) => {
    if (!isClockTime(value)) return writeDecimal(value, 2);
    const [whole, fraction] = writeDecimal(value, Number.isInteger(tidy(value)) ? 0 : 2).split('.');
    const parts = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60, whole % 60];
    const [first, ...rest] = parts[0] > 0 ? parts : parts.slice(1);
    const clock = [first, ...rest.map((part) => String(part).padStart(2, '0'))].join(':');
    return fraction ? `${clock}.${fraction}` : clock;
};
