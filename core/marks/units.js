const COUNTED = { commaIsThousands: true };

// `names` are what people write for the unit.
const UNITS = {
    s: {
        names: /^(s|secs?|seconds?)$/,
        betterIs: 'lower',
        wanted: 'a time',
        examples: ['10.85', '4:05.32', '2:26:21'],
    },
    m: { names: /^(m|met(re|er)s?)$/, decimals: 2, wanted: 'metres', examples: ['7.45'] },
    in: {
        names: /^(in|inch(es)?)$/,
        wanted: 'feet and inches',
        examples: ['21-03.5', `21' 3.5"`],
    },
    cm: {
        names: /^(cm|centimet(re|er)s?)$/,
        isSigned: true,
        wanted: 'centimetres',
        examples: ['62.5'],
    },
    kg: { names: /^(kgs?|kilo(gram)?s?)$/, wanted: 'kilograms', examples: ['102.5'] },
    lb: { ...COUNTED, names: /^(lbs?|pounds?)$/, wanted: 'pounds', examples: ['225'] },
    reps: { ...COUNTED, names: /^(reps?|repetitions?)$/, wanted: 'a count', examples: ['24'] },
    points: { ...COUNTED, names: /^(p|pts?|points?)$/, wanted: 'points', examples: ['7291'] },
};

const OWN_UNIT = { isSigned: true, wanted: 'a number', examples: ['102.5'] };

export const MARK_UNITS = Object.keys(UNITS);

/** "Seconds" is `s`. A unit of the user's own stays as they wrote it. */
export const standardUnit = (name) =>
    MARK_UNITS.find((unit) => UNITS[unit].names.test(name.trim().toLowerCase())) ?? name.trim();

export const unitRules = (name) => {
    const unit = standardUnit(name);
    return { unit, betterIs: 'higher', ...(MARK_UNITS.includes(unit) ? UNITS[unit] : OWN_UNIT) };
};

export const defaultBetterIs = (unit) => unitRules(unit).betterIs;

export const markExamples = (unit) => unitRules(unit).examples;

const EVENT_UNITS = [
    [/vertical|countermovement|\bcmj\b|reach/i, 'cm'],
    [/jump|vault|throw|\bshot\b|discus|javelin|hammer/i, 'm'],
    [/(push|pull|press|chin|sit).?ups?\b/i, 'reps'],
    [/squat|bench|deadlift|clean|snatch|jerk|press|\drm\b/i, 'kg'],
    [/(dec|hept|pent)athlon/i, 'points'],
];

/** The unit that an event of this name is most likely measured in. */
export const likelyUnit = (event) => EVENT_UNITS.find(([name]) => name.test(event))?.[1] ?? 's';
