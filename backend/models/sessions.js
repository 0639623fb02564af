import { eq, lt, sql } from 'drizzle-orm';
import { lookup, oneRowOf } from '../database/lookup.js';
import { sessions, users } from '../database/schema/accounts.js';
import { plansOf } from './plans.js';

const hasAskedToken = sql`asked.hash in (${sessions.tokenHash}, ${sessions.watchTokenHash})`;

const selectSession = lookup('find session', {
    key: sql`hash text`,
    fields: {
        id: sessions.id,
        tokenHash: sessions.tokenHash,
        lastUsedAt: sessions.lastUsedAt,
        user: {
            id: users.id,
            isCoach: sql`'coach' = any(${users.roles})`,
            timeZone: users.timeZone,
            changeNumber: users.changeNumber,
        },
        plans: plansOf(users.id),
    },
    join: (db, query) =>
        query
            .crossJoinLateral(oneRowOf(db, sessions, hasAskedToken))
            .crossJoinLateral(oneRowOf(db, users, eq(users.id, sessions.userId))),
});

export const findSession = (db, hash) => selectSession(db, { hash });

export const insertSession = (db, session) => db.insert(sessions).values(session);

export const updateSession = (db, id, fields) =>
    db.update(sessions).set(fields).where(eq(sessions.id, id));

export const deleteSession = (db, id) => db.delete(sessions).where(eq(sessions.id, id));

export const deleteSessionsUnusedSince = (db, time) =>
    db.delete(sessions).where(lt(sessions.lastUsedAt, time));
