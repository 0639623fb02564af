import { eq, lt, or, sql } from 'drizzle-orm';
import { firstRow, prepared } from '../database/prepared.js';
import { sessions, users } from '../database/schema/accounts.js';
import { coachPlans } from '../database/schema/plans.js';

const selectSession = prepared('find session', (db) =>
    db
        .select({
            id: sessions.id,
            tokenHash: sessions.tokenHash,
            lastUsedAt: sessions.lastUsedAt,
            user: {
                id: users.id,
                isCoach: sql`'coach' = any(${users.roles})`,
                timeZone: users.timeZone,
                changeNumber: users.changeNumber,
            },
            plan: {
                tier: coachPlans.tier,
                status: coachPlans.status,
                currentPeriodEnd: coachPlans.currentPeriodEnd,
            },
        })
        .from(sessions)
        .innerJoin(users, eq(users.id, sessions.userId))
        .leftJoin(coachPlans, eq(coachPlans.userId, sessions.userId))
        .where(
            or(
                eq(sessions.tokenHash, sql.placeholder('hash')),
                eq(sessions.watchTokenHash, sql.placeholder('hash')),
            ),
        ),
);

export const findSession = (db, hash) => firstRow(selectSession(db, { hash }));

export const insertSession = (db, session) => db.insert(sessions).values(session);

export const updateSession = (db, id, fields) =>
    db.update(sessions).set(fields).where(eq(sessions.id, id));

export const deleteSession = (db, id) => db.delete(sessions).where(eq(sessions.id, id));

export const deleteSessionsUnusedSince = (db, time) =>
    db.delete(sessions).where(lt(sessions.lastUsedAt, time));
