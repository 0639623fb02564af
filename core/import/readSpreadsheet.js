import { Refusal } from '../refusal.js';
import { latestRecordDate } from '../schemas/records.js';
import { createStampParser } from './cells/stamp.js';
import { CHECK_IN_FIELDS, LOG_FIELDS } from './columns/fields.js';
import { mapColumns } from './columns/mapColumns.js';
import { createDecisions } from './decisions.js';
import { createAthleteReader } from './readers/athletes.js';
import { decideDateOrder } from './readers/dateOrder.js';
import { createDayReader } from './readers/dates.js';
import { readCheckIns } from './records/checkIns.js';
import { readLogs } from './records/logs.js';
import { screenRows } from './records/screenRows.js';
import { readTable } from './table/readTable.js';
import { shorten } from './wording.js';

const REASONS_IN_REFUSAL = 3;

const readRows = (mapped) => {
    if (mapped.groups.length === 0) return { checkIns: [], logs: [], skipped: [] };

    const { dated, skipped } = screenRows(mapped);
    const sheet = { ...mapped, rows: dated };
    sheet.dateOrder = decideDateOrder(sheet);
    sheet.dayOf = createDayReader(sheet);
    sheet.athleteOf = createAthleteReader(sheet);

    const readIfHeld = (group, read) =>
        sheet.groups.includes(group) ? read(sheet) : { records: [], skipped: [] };
    const checkIns = readIfHeld(CHECK_IN_FIELDS, readCheckIns);
    const logs = readIfHeld(LOG_FIELDS, readLogs);
    return {
        checkIns: checkIns.records,
        logs: logs.records,
        skipped: [...skipped, ...checkIns.skipped, ...logs.skipped].sort((a, b) => a.line - b.line),
    };
};

const showColumns = (columns, mapping) =>
    columns.map((column) => ({
        header: column.header,
        sample: shorten(column.samples[0] ?? ''),
        field: Object.keys(mapping).find((field) => mapping[field] === column) ?? null,
        option: column.option,
    }));

const refuseUnusable = (skipped) => {
    const reasons = skipped
        .slice(0, REASONS_IN_REFUSAL)
        .map(({ line, reason }) => `Line ${line}: ${reason}`);
    return new Refusal('invalid', `No line of this file can be imported. ${reasons.join(' ')}`);
};

/**
 * Reads CSV text or pasted cells into check-ins and logs: an athlete's own (`self`) or a team's
 * (`members`). Every filled row becomes a record or is skipped with a reason, and nothing that
 * could be wrong is guessed without a question. docs/import-formats.md has the rules.
 */
export const readSpreadsheet = ({ text, choices = {}, now, self, members }) => {
    const { decide, summarise } = createDecisions(choices);
    const table = { ...readTable(text), decide, parseStamp: createStampParser() };
    const { groups, mapping } = mapColumns({ ...table, choices });
    const read = readRows({
        ...table,
        groups,
        mapping,
        self,
        members,
        latestDay: latestRecordDate(now),
    });
    const summary = summarise();

    // Once the user is choosing, an empty result is shown, so that they can choose again.
    const isChoosing = summary.decisions.some(({ state }) => state !== 'settled');
    if (read.checkIns.length + read.logs.length === 0 && !isChoosing)
        throw refuseUnusable(read.skipped);
    return { ...read, ...summary, columns: showColumns(table.columns, mapping) };
};
