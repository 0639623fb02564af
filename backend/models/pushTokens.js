import { and, eq, inArray, ne } from 'drizzle-orm';
import { pushTokens } from '../database/schema/accounts.js';

/** A token has one owner, and a sign-in one token. */
export const savePushToken = async (db, row) => {
    await db
        .insert(pushTokens)
        .values(row)
        .onConflictDoUpdate({ target: pushTokens.tokenHash, set: row });
    await db
        .delete(pushTokens)
        .where(
            and(eq(pushTokens.sessionId, row.sessionId), ne(pushTokens.tokenHash, row.tokenHash)),
        );
};

export const listPushTokens = (db, userId) =>
    db
        .select({ token: pushTokens.token, platform: pushTokens.platform })
        .from(pushTokens)
        .where(eq(pushTokens.userId, userId));

export const deletePushTokens = (db, userId, tokens) =>
    db
        .delete(pushTokens)
        .where(and(eq(pushTokens.userId, userId), inArray(pushTokens.token, tokens)));
