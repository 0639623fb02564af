import { parseYesNo } from '../cells/keywords.js';
import { parseStatus } from '../cells/status.js';
import { isBlank, tidy } from '../cells/text.js';
import { Problem } from '../problem.js';
import { remember } from '../remember.js';
import { cellOf } from '../table/column.js';
import { quote } from '../wording.js';

const [TOOK_PLACE, DID_NOT] = ['Yes, import them', 'No, skip them'];
const PLAN = /\b(?:plan|scheduled|assigned)/;

// A "yes" means done under "Completed?", and the opposite under "Cancelled?".
const meaningOfYes = ({ words }) =>
    words === 'attendance' || parseStatus(words.replace(/^(?:is|was|session|workout) /, ''));

const notDone = (column, shown) => new Problem(`It wasn't done: ${column.title} is ${shown}.`);

const statusCheck = (column, decide) => {
    const yes = meaningOfYes(column);
    const verdictOn = (cell) => {
        if (isBlank(cell)) return yes === false ? true : null;
        // What was planned may also have been done, and a 1 under "Planned" may be an hour.
        const tick = yes === null || PLAN.test(column.words) ? null : parseYesNo(cell);
        return tick === null ? parseStatus(cell) : tick === yes;
    };
    return (cell) => {
        const verdict = verdictOn(cell);
        const shown = isBlank(cell) ? 'empty' : quote(cell);
        const answer = decide({
            key: `status:${column.letter}:${isBlank(cell) ? '' : tidy(cell)}`,
            message: `Did the sessions take place where ${column.title} is ${shown}?`,
            options: [TOOK_PLACE, DID_NOT],
            guess: verdict ? TOOK_PLACE : DID_NOT,
            settled: verdict !== null,
        });
        return answer === TOOK_PLACE ? null : notDone(column, shown);
    };
};

/** Makes `row => Problem` for a session that was planned, skipped or cancelled, and else null. */
export const createNotDoneReader = ({ mapping: { status, type, rpe, minutes }, decide }) => {
    const byStatus = status ? remember(statusCheck(status, decide)) : () => null;
    const byType = remember((cell) =>
        parseStatus(cell) === false ? notDone(type, quote(cell)) : null,
    );
    return (row) =>
        isBlank(cellOf(row, rpe)) && isBlank(cellOf(row, minutes))
            ? null
            : (byStatus(cellOf(row, status)) ?? byType(cellOf(row, type)));
};
