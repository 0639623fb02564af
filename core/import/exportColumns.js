// The shape of our own CSV exports. It lives beside the reader, which must take them back
// unchanged and without a question.
import { WELLNESS_ITEMS } from '../readiness.js';
import { protectApostrophe } from './cells/text.js';
import { capitalise } from './wording.js';

const column = (key, header = capitalise(key)) => ({ key, header });

/** csv-stringify's `columns` for check-ins. `athlete` is the name that `memberLabels` gives. */
export const WELLNESS_EXPORT_COLUMNS = [
    column('athlete'),
    column('date'),
    column('kind'),
    ...WELLNESS_ITEMS.map((item) => column(item, `${capitalise(item)} (1-5, 5 = best)`)),
    column('hoursSlept', 'Hours slept'),
    column('readiness'),
    column('ill'),
    column('painArea', 'Pain area'),
    column('painSide', 'Pain side'),
    column('notes'),
];

/** The same for logs. */
export const LOAD_EXPORT_COLUMNS = [
    column('athlete'),
    column('date'),
    column('type'),
    column('minutes'),
    column('rpe', 'RPE'),
    column('load'),
];

/** The same for results, which are not read back. */
export const RESULTS_EXPORT_COLUMNS = [
    ...['athlete', 'date', 'event', 'mark', 'value', 'unit', 'status'].map((key) => column(key)),
    column('betterIs', 'Better is'),
    column('isPr', 'PR'),
    column('competition'),
    column('round'),
];

/** csv-stringify's other options: `stringify(records, { ...EXPORT_CSV_OPTIONS, columns })`. */
export const EXPORT_CSV_OPTIONS = {
    header: true,
    bom: true,
    record_delimiter: 'windows',
    // Naming a record delimiter turns this off, and a note's lone LF would then go unquoted.
    quote_record_delimiter: true,
    escape_formulas: true,
    cast: { string: protectApostrophe, boolean: (value) => (value ? 'yes' : 'no') },
};

export const isWellnessExport = (columns) =>
    WELLNESS_EXPORT_COLUMNS.every(({ header }, index) => columns[index]?.header === header);
