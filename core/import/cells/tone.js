const anyOf = (words) => new RegExp(`\\b(?:${words.replaceAll(' ', '|')})\\b`);

const GOOD = anyOf(
    'best better good great excellent amazing perfect well fresh rested restful refreshed ' +
        'energetic energi[sz]ed happy positive relaxed calm recovered',
);
const BAD = anyOf(
    'worst worse bad badly poor poorly awful terrible sore soreness pain painful tight tired ' +
        'fatigued? exhausted drained restless insomnia sad down irritable annoyed stress(?:ed)? ' +
        'problems? trouble issues? worries disturbed',
);
const LITTLE = anyOf('no not none nothing slight slightly little bit mild mildly minimal low');
const MUCH = anyOf('high highest full lots severe extreme extremely max maximum most');
// "Very high" is an amount of the column's subject. "High energy" under fatigue is not.
const FILLER = anyOf('is means being very really a at all to and');
const MIDDLING = anyOf('ok okay normal average moderate moderately some somewhat neither fair');

/**
 * Whether a label describes a good state (1), a bad one (-1) or doesn't say (0).
 * "None" is good for a symptom, such as soreness, and bad for energy.
 */
export const toneOf = (label, isSymptom) => {
    const [good, bad, little] = [GOOD, BAD, LITTLE].map((words) => words.test(label));
    if (MIDDLING.test(label) || (good && bad)) return 0;
    if (good || bad) return good === little ? -1 : 1;
    const isAmount = label
        .split(' ')
        .every((word) => [LITTLE, MUCH, FILLER].some((words) => words.test(word)));
    if (!isAmount || little === MUCH.test(label)) return 0;
    return little === isSymptom ? 1 : -1;
};
