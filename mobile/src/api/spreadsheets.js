// Ten megabytes on a poor connection, and then the server's work.
const PATIENT = { timeout: 5 * 60_000 };
const FIRST_ROWS = 3;

export const locateExport = (api, teamId, range) => api.locate(`/teams/${teamId}/export`, range);

export const fetchImportPreview = (api, file) =>
    api.post('/imports/preview', file, { ...PATIENT, params: { rows: FIRST_ROWS } });

export const sendImport = (api, id, file, onUploadProgress) =>
    api.put(`/imports/${id}`, file, { ...PATIENT, onUploadProgress });

export const undoImport = (api, id) => api.delete(`/imports/${id}`, undefined, PATIENT);

export const fetchImports = (api) => api.get('/imports');

export const fetchImporters = (api) => api.get('/importers');
