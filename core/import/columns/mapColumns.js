import { NO_COLUMN } from '../../imported.js';
import { Refusal } from '../../refusal.js';
import { remember } from '../remember.js';
import { cellOf } from '../table/column.js';
import { capitalise, joinWords } from '../wording.js';
import { createRanker } from './candidates.js';
import { decideContents } from './contents.js';
import { FIELD_LABELS, SHARED_FIELDS } from './fields.js';
import { HINT } from './headerRules.js';

const FIELDS = Object.keys(FIELD_LABELS);

const keyOf = (field) => `column:${field}`;

const chosenColumns = (columns, fields, choices) =>
    columns.filter((column) => {
        const uses = fields.filter((field) => choices[keyOf(field)] === column.option);
        if (uses.length < 2) return uses.length === 1;
        const labels = joinWords(uses.map((field) => FIELD_LABELS[field]));
        throw new Refusal(
            'invalid',
            `${capitalise(column.title)} is chosen for ${labels}. Choose it for one.`,
        );
    });

/** Which column holds each field: `{ groups, mapping }`. A column holds one field at most. */
export const mapColumns = ({ columns, rows, choices, decide, parseStamp }) => {
    const candidatesFor = remember(createRanker({ columns, rows, parseStamp }, FIELDS));
    const groups = decideContents((field) => candidatesFor(field).length > 0, decide);
    const required = ['date', ...groups.flatMap((group) => group.required)];
    const wanted = [...SHARED_FIELDS, ...required, ...groups.flatMap((group) => group.optional)];
    const fields = FIELDS.filter((field) => wanted.includes(field));

    const taken = new Set(chosenColumns(columns, fields, choices));
    const differ = (a, b) => rows.some((row) => cellOf(row, a).trim() !== cellOf(row, b).trim());
    const mapping = {};

    for (const field of fields) {
        const isRequired = required.includes(field);
        const free = candidatesFor(field).filter(({ column }) => !taken.has(column));
        const [best, ...others] = free;
        const isRival = ({ column, rank }) => rank === best.rank && differ(column, best.column);
        const likeliestFirst = [...new Set([...free.map(({ column }) => column), ...columns])];
        const answer = decide({
            key: keyOf(field),
            message: `Which column holds the ${FIELD_LABELS[field]}?`,
            options: [
                ...likeliestFirst.map(({ option }) => option),
                ...(isRequired ? [] : [NO_COLUMN]),
            ],
            guess: best?.column.option ?? (isRequired ? null : NO_COLUMN),
            settled: best ? best.rank > HINT && !others.some(isRival) : !isRequired,
        });
        const column = columns.find(({ option }) => option === answer);
        if (column) {
            mapping[field] = column;
            taken.add(column);
        }
    }
    const isMapped = (group) => ['date', ...group.required].every((field) => mapping[field]);
    return { groups: groups.filter(isMapped), mapping };
};
