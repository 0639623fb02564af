import { isoTime } from '@plimsoll/core';
import { pingDatabase } from '../models/health.js';
import { deleteExpiredCounts } from '../models/rateLimits.js';
import { startEpoch } from '../models/restores.js';
import { deleteSessionsUnusedSince } from '../models/sessions.js';
import { deleteExpiredCodes } from '../models/signInCodes.js';
import { SESSION_IDLE_MS } from './sessions.js';

export const checkHealth = async ({ db }) => {
    await pingDatabase(db);
    return { status: 'ok' };
};

export const deleteExpired = async ({ db, clock }) => {
    await deleteExpiredCodes(db, isoTime(clock()));
    await deleteSessionsUnusedSince(db, isoTime(clock() - SESSION_IDLE_MS));
    await deleteExpiredCounts(db);
};

export const noteRestore = ({ db }) => startEpoch(db);
