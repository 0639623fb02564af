// What the phone and the server both know of imports. The reader itself is in import/.
import { isoTime } from './days.js';
import { LIMITS } from './limits.js';
import { Refusal } from './refusal.js';

/** An imported record has the earliest stamp there is, so whatever its athlete writes wins. */
export const IMPORT_STAMP = isoTime(0);

export const isEditedSinceImport = ({ updatedAt }) => updatedAt !== IMPORT_STAMP;

export const importTooLarge = (limit = `${LIMITS.importBytes / 2 ** 20} MB`) =>
    new Refusal('too_large', `An import can have at most ${limit}. Split the file and try again.`);

// Two answers that the app gives on the user's behalf.
export const SKIP_NAME = 'Skip these rows';
export const NO_COLUMN = 'No column';
