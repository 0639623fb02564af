import { isoTime, MS_PER_DAY, Refusal } from '@plimsoll/core';
import { savePushToken } from '../models/pushTokens.js';
import { deleteSession, findSession, insertSession, updateSession } from '../models/sessions.js';
import { bestTierAt } from './bestPlan.js';
import { hashOf, randomToken, tokenDerivedFrom } from './secrets.js';

export const SESSION_IDLE_MS = 90 * MS_PER_DAY;

// Noting every use would turn each read into a write.
const NOTE_USE_AFTER_MS = 3_600_000;

export const signedOut = () => new Refusal('signed_out', 'Sign in again.');

export const startSession = async (db, userId, now) => {
    const token = randomToken();
    await insertSession(db, { userId, tokenHash: hashOf(token), lastUsedAt: isoTime(now) });
    return token;
};

/** The caller, as controllers get it: `user` is `{ id, isCoach, timeZone, tier, changeNumber }`. */
export const identifyCaller = async ({ db, clock }, token) => {
    const now = clock();
    const hash = token && hashOf(token);
    const session = hash && (await findSession(db, hash));
    const idle = session ? now - Date.parse(session.lastUsedAt) : Infinity;
    if (idle > SESSION_IDLE_MS) throw signedOut();
    if (idle > NOTE_USE_AFTER_MS) await updateSession(db, session.id, { lastUsedAt: isoTime(now) });
    return {
        session: { id: session.id, token, isWatch: hash !== session.tokenHash },
        user: { ...session.user, tier: bestTierAt(session.plans, now) },
    };
};

export const signOut = async ({ db }, { session }) => {
    await deleteSession(db, session.id);
};

/** Asking again gives the same token, so a watch that is out of reach keeps working. */
export const issueWatchToken = async ({ db }, { session }) => {
    const token = tokenDerivedFrom(session.token, 'watch');
    await updateSession(db, session.id, { watchTokenHash: hashOf(token) });
    return { token };
};

export const registerPushToken = async ({ db }, { user, session, body }) => {
    await savePushToken(db, {
        ...body,
        tokenHash: hashOf(body.token),
        userId: user.id,
        sessionId: session.id,
    });
};
