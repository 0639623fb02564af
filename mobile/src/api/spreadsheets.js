// Ten megabytes on a poor connection, and then the server's work.
const PATIENT = { timeout: 5 * 60_000 };
const FIRST_ROWS = 3;

const uploading = (onSent) => ({
    ...PATIENT,
    onUploadProgress: ({ progress = 0 }) => onSent(progress),
});

export const locateExport = (api, teamId, range) => api.locate(`/teams/${teamId}/export`, range);

export const fetchImportPreview = (api, file, onSent) =>
    api.post('/imports/preview', file, { ...uploading(onSent), params: { rows: FIRST_ROWS } });

export const sendImport = (api, id, file, onSent) =>
    api.put(`/imports/${id}`, file, uploading(onSent));

export const undoImport = (api, id) => api.delete(`/imports/${id}`, undefined, PATIENT);

export const fetchImports = (api) => api.get('/imports');

export const fetchImporters = (api) => api.get('/importers');
