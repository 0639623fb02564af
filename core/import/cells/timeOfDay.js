const TIME = new RegExp(
    String.raw`(?:^|[ t,_])(?<hour>\d\d?)[:.](?<minute>[0-5]\d)` +
        String.raw`(?:[:.](?<second>[0-5]\d)(?:[.,]\d+)?)?(?: ?(?<half>[ap])\.? ?m\.?)?` +
        String.raw`(?: ?(?<zone>z|utc|[a-z]{2,3}t))?` +
        String.raw`(?: ?(?<sign>[+-])(?<zoneHour>[01]?\d)(?::?(?<zoneMinute>[0-5]\d))?)?` +
        String.raw`(?: ?[(\[].*[)\]])?$`,
);

// Hours from UTC. Abbreviations that several zones share (CST, IST, BST) are left out.
const ZONE_HOURS = {
    z: 0,
    utc: 0,
    gmt: 0,
    cet: 1,
    cest: 2,
    eet: 2,
    eest: 3,
    est: -5,
    edt: -4,
    mst: -7,
    mdt: -6,
    pst: -8,
    pdt: -7,
    aest: 10,
    aedt: 11,
};

const offsetOf = ({ zone, sign, zoneHour, zoneMinute = 0 }) => {
    if (sign) return (sign === '-' ? -1 : 1) * (zoneHour * 60 + Number(zoneMinute));
    return Object.hasOwn(ZONE_HOURS, zone) ? ZONE_HOURS[zone] * 60 : null;
};

/**
 * Takes the time off the end of tidied text: `{ before, seconds, offset }`, or null.
 * `seconds` count from midnight; `offset` is minutes east of UTC, or null with no known zone.
 */
export const splitTimeOfDay = (text) => {
    const match = TIME.exec(text);
    if (!match) return null;
    const { hour, minute, second = 0, half } = match.groups;
    if (hour > (half ? 12 : 23)) return null;
    const hours = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
    return {
        before: text.slice(0, match.index),
        seconds: hours * 3600 + minute * 60 + Number(second),
        offset: offsetOf(match.groups),
    };
};
