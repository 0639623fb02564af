import { Refusal } from '../../refusal.js';
import { joinWords } from '../wording.js';
import { CHECK_IN_FIELDS, FIELD_LABELS, LOG_FIELDS } from './fields.js';

const CONTENTS = {
    'Check-ins': [CHECK_IN_FIELDS],
    Sessions: [LOG_FIELDS],
    'Check-ins and sessions': [CHECK_IN_FIELDS, LOG_FIELDS],
};

/** The answers to `contents`. Giving one turns a refusal over missing columns into questions. */
export const CONTENTS_OPTIONS = Object.keys(CONTENTS);
const [CHECK_INS, SESSIONS, BOTH] = CONTENTS_OPTIONS;

const notFound = (fields) =>
    `No usable column was found for ${joinWords(fields.map((field) => FIELD_LABELS[field]))}.`;

/** The groups of fields that the file holds: a check-in's, a log's or both. */
export const decideContents = (hasColumn, decide) => {
    const lacking = (fields) => fields.filter((field) => !hasColumn(field));
    const [noItems, noLoad] = [CHECK_IN_FIELDS, LOG_FIELDS].map(({ required }) =>
        lacking(required),
    );
    const found = [noItems.length === 0 && CHECK_INS, noLoad.length === 0 && SESSIONS].filter(
        Boolean,
    );
    // Three items of four, or an RPE alone, would otherwise be dropped without a word.
    const nearMiss = [noItems, noLoad].find((fields) => fields.length === 1 && fields[0] !== 'rpe');

    const contents = decide({
        key: 'contents',
        message: `${nearMiss ? `${notFound(nearMiss)} ` : ''}What should be read from this file?`,
        options: CONTENTS_OPTIONS,
        guess: hasColumn('date') ? (found.length === 2 ? BOTH : found[0]) : null,
        settled: !nearMiss,
    });
    if (contents) return CONTENTS[contents];

    const absent = found.length > 0 ? ['date'] : [...lacking(['date']), ...noLoad, ...noItems];
    throw new Refusal(
        'invalid',
        'Sessions need date, RPE and duration columns. Check-ins need a date and the four items: ' +
            `sleep, energy, soreness and mood. ${notFound(absent)}`,
        { contentsOptions: CONTENTS_OPTIONS },
    );
};
