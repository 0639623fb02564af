import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { firstRow } from '../database/prepared.js';
import { signInCodes } from '../database/schema/accounts.js';

export const insertCode = (db, code) => db.insert(signInCodes).values(code);

/** Spends the try before the code is compared, so parallel guesses can't get extra ones. */
export const spendTry = (db, id, now) =>
    firstRow(
        db
            .update(signInCodes)
            .set({ triesLeft: sql`${signInCodes.triesLeft} - 1` })
            .where(
                and(
                    eq(signInCodes.id, id),
                    gt(signInCodes.triesLeft, 0),
                    gt(signInCodes.expiresAt, now),
                ),
            )
            .returning(),
    );

/** Of two racing uses, only one gets the row. */
export const takeCode = (db, id) =>
    firstRow(db.delete(signInCodes).where(eq(signInCodes.id, id)).returning());

export const deleteExpiredCodes = (db, now) =>
    db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
