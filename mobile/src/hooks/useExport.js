import { locateExport } from '../api/spreadsheets.js';
import { useDownload } from './useDownload.js';

export const useExport = () =>
    useDownload(
        (api, team, range) => ({
            ...locateExport(api, team.id, range),
            name: `${team.name} ${range.kind} ${range.from} ${range.to}.csv`,
            mimeType: 'text/csv',
        }),
        { feature: 'export' },
    );
