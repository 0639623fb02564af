import { toWords } from './text.js';

export const DONE = 'done|completed?|finished|actual|attended|present|logged|trained';
export const NOT_DONE =
    'planned|plan|scheduled|assigned|upcoming|pending|to ?do|skip(?:ped)?|missed|cancell?ed|called off|postponed|absent|no show|dns|geplant|abgesagt|planlagt|avlyst|prevue?|annulee?|cancelad[oa]';

const IS_DONE = new RegExp(`^(?:${DONE})$`);
const IS_NOT_DONE = new RegExp(
    `^(?:${NOT_DONE}|not (?:started|${DONE})|did not (?:train|attend))$`,
);
const MENTIONS_NOT_DONE = new RegExp(`\\b(?:${NOT_DONE})\\b`);

/** True for "Completed", false for "Cancelled", and null for any other text. */
export const parseStatus = (text) => {
    const words = toWords(text);
    if (IS_DONE.test(words)) return true;
    return IS_NOT_DONE.test(words) ? false : null;
};

export const mentionsStatus = (text) =>
    parseStatus(text) !== null || MENTIONS_NOT_DONE.test(toWords(text));
