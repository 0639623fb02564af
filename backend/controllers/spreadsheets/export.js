import { Readable } from 'node:stream';
import { formatMark, memberLabels } from '@plimsoll/core';
import {
    EXPORT_CSV_OPTIONS,
    LOAD_EXPORT_COLUMNS,
    RESULTS_EXPORT_COLUMNS,
    WELLNESS_EXPORT_COLUMNS,
} from '@plimsoll/core/import';
import { stringify } from 'csv-stringify/sync';
import { exportPages } from '../../models/exportPages.js';
import { openTeamView } from '../teams.js';

const COLUMNS = {
    wellness: WELLNESS_EXPORT_COLUMNS,
    results: RESULTS_EXPORT_COLUMNS,
    load: LOAD_EXPORT_COLUMNS,
};

async function* csvText(db, { team, members }, range) {
    const options = { ...EXPORT_CSV_OPTIONS, columns: COLUMNS[range.kind] };
    yield stringify([], options);
    for (const [athleteId, athlete] of memberLabels(members)) {
        for await (const rows of exportPages(db, { ...range, teamId: team.id, athleteId })) {
            for (const row of rows) {
                row.athlete = athlete;
                if (range.kind === 'results') row.mark = formatMark(row);
            }
            yield stringify(rows, { ...options, header: false, bom: false });
        }
    }
}

/** By athlete, then by date. A page is read only when the client has taken the one before. */
export const exportTeam = async (context, request) => {
    const view = await openTeamView(context, request);
    return {
        fileName: `plimsoll-${request.query.kind}.csv`,
        stream: Readable.from(csvText(context.db, view, request.query), { objectMode: false }),
    };
};
