export { CONTENTS_OPTIONS } from './columns/contents.js';
export {
    EXPORT_CSV_OPTIONS,
    LOAD_EXPORT_COLUMNS,
    RESULTS_EXPORT_COLUMNS,
    WELLNESS_EXPORT_COLUMNS,
} from './exportColumns.js';
export { readSpreadsheet } from './readSpreadsheet.js';
export { groupSkipped, totalsOf } from './totals.js';
