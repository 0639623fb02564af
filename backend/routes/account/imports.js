import { idParams, importSchema, importTooLarge, LIMITS, previewQuery } from '@plimsoll/core';
import { previewImport, saveImport } from '../../controllers/spreadsheets/import.js';
import {
    listImporters,
    listImports,
    undoImport,
} from '../../controllers/spreadsheets/pastImports.js';

// JSON doubles every quote, tab and line end. The rest is room for the answers.
const bodyLimit = {
    bytes: 2 * LIMITS.importBytes + 3 * LIMITS.requestBytes,
    refuse: importTooLarge,
};

export default [
    {
        method: 'post',
        path: '/imports/preview',
        summary: 'What a spreadsheet would import, and what must be answered first',
        query: previewQuery,
        body: importSchema,
        bodyLimit,
        handle: previewImport,
    },
    {
        method: 'put',
        path: '/imports/:id',
        summary: 'Import a spreadsheet; a repeat changes nothing',
        params: idParams,
        body: importSchema,
        bodyLimit,
        handle: saveImport,
    },
    { method: 'get', path: '/imports', summary: "The caller's imports", handle: listImports },
    {
        method: 'delete',
        path: '/imports/:id',
        summary: "Remove an import's records that nobody has edited since",
        params: idParams,
        handle: undoImport,
    },
    {
        method: 'get',
        path: '/importers',
        summary: "Who made each import that holds the caller's records",
        handle: listImporters,
    },
];
