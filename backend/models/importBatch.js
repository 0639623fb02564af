// Puts a file's records in the form that importedRecords.js takes. It runs on the reader's thread.
import { randomUUID } from 'node:crypto';
import { dailyCheckInId, isoTime, PHONE_ONLY_FIELDS, WELLNESS_ITEMS } from '@plimsoll/core';
import { toSnakeCase } from 'drizzle-orm/casing';

const CHECK_IN_FIELDS = ['date', 'kind', 'readiness', ...WELLNESS_ITEMS, ...PHONE_ONLY_FIELDS];
const LOG_FIELDS = ['date', 'type', 'minutes', 'rpe', 'load'];

const EVERY_ROW = ['owner_id', 'id', 'created_at'];

export const CHECK_IN_COLUMNS = [...EVERY_ROW, 'source', ...CHECK_IN_FIELDS.map(toSnakeCase)];
export const LOG_COLUMNS = [...EVERY_ROW, ...LOG_FIELDS];

const isDaily = ({ kind }) => kind === 'daily';

const asJsonRows = (records, { fields, source, startedAt }) => {
    const columns = fields.map((field) => [field, toSnakeCase(field)]);
    const asRow = (record) => {
        const { athleteId, date, line } = record;
        const id = isDaily(record) ? dailyCheckInId(athleteId, date) : randomUUID();
        // A millisecond a line, so that one day's records keep the file's order.
        const row = { owner_id: athleteId, id, created_at: isoTime(startedAt + line), source };
        for (const [field, column] of columns) row[column] = record[field] ?? undefined;
        return JSON.stringify(row);
    };
    return `[${records.map(asRow).join()}]`;
};

export const batchRowsOf = ({ checkIns, logs }, now) => {
    const startedAt = now - Math.max(checkIns.at(-1)?.line ?? 0, logs.at(-1)?.line ?? 0);
    const asCheckIns = (records) =>
        asJsonRows(records, { fields: CHECK_IN_FIELDS, source: 'phone', startedAt });
    return {
        dailies: asCheckIns(checkIns.filter(isDaily)),
        otherCheckIns: asCheckIns(checkIns.filter((checkIn) => !isDaily(checkIn))),
        logs: asJsonRows(logs, { fields: LOG_FIELDS, startedAt }),
    };
};
