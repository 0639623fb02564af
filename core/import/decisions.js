// Every judgement about a file goes through here, so the user can see it and overrule it.
// One that the file doesn't settle stays open as a question until `choices` answers it.
import { Refusal } from '../refusal.js';
import { quote } from './wording.js';

const TOPICS = new Set([
    'contents',
    'column',
    'owner',
    'self',
    'athlete',
    'dateOrder',
    'midnight',
    'scale',
    'best',
    'word',
    'fractions',
    'unit',
    'clock',
    'type',
    'status',
    'sessionDay',
    'unreadable',
]);

// A wrongly mapped column can raise a question per row. The rest follow as these are answered.
const MAX_OPEN_QUESTIONS = 300;
const OPTIONS_IN_REFUSAL = 10;

const refuseChoice = (message, options) => {
    const shown = options.slice(0, OPTIONS_IN_REFUSAL).map(quote).join(', ');
    const more = options.length > OPTIONS_IN_REFUSAL ? ' and others' : '';
    return new Refusal('invalid', `${message} The answer must be one of ${shown}${more}.`);
};

export const createDecisions = (choices) => {
    const unknownKey = Object.keys(choices).find((key) => !TOPICS.has(key.split(':')[0]));
    if (unknownKey !== undefined) {
        throw new Refusal('invalid', `There is no question with the key ${quote(unknownKey)}.`);
    }
    const made = new Map();
    const questions = [];

    /** The user's answer, or else `guess`. Unless `settled`, a guess is also asked about. */
    const decide = ({ key, message, options, guess = null, settled = false }) => {
        if (made.has(key)) return made.get(key).value;
        const answered = Object.hasOwn(choices, key);
        if (answered && !options.includes(choices[key])) throw refuseChoice(message, options);

        const value = answered ? choices[key] : guess;
        const state = answered ? 'answered' : settled ? 'settled' : 'open';
        if (state === 'open') {
            if (questions.length === MAX_OPEN_QUESTIONS) return value;
            questions.push({ key, message, options });
        }
        made.set(key, { key, message, options, value, state });
        return value;
    };

    const summarise = () => {
        const decisions = [...made.values()];
        const answers = decisions.filter(({ state }) => state === 'answered');
        return {
            questions,
            choices: Object.fromEntries(answers.map(({ key, value }) => [key, value])),
            decisions,
        };
    };

    return { decide, summarise };
};
