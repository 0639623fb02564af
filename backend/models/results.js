import { and, eq } from 'drizzle-orm';
import { results } from '../database/schema/records.js';
import { collections } from './records.js';

export const amendStanding = (db, { athleteId, id, betterIs, isPr }) =>
    collections.results.amend(db, and(eq(results.ownerId, athleteId), eq(results.id, id)), {
        betterIs,
        isPr,
    });
