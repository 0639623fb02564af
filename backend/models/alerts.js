import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { firstRow } from '../database/prepared.js';
import { users } from '../database/schema/accounts.js';
import { alerts } from '../database/schema/alerts.js';
import { memberships, teams } from '../database/schema/teams.js';

const isUnresolved = sql`${alerts.state} <> 'resolved'`;

// An alert is shown under the first of the coach's teams that the athlete is still on.
const selectAlerts = (db, coachId, condition) =>
    db
        .selectDistinctOn([alerts.id], {
            ...getTableColumns(alerts),
            athleteName: users.displayName,
            teamId: teams.id,
            teamName: teams.name,
        })
        .from(alerts)
        .innerJoin(users, eq(users.id, alerts.athleteId))
        .innerJoin(
            memberships,
            and(eq(memberships.athleteId, alerts.athleteId), eq(memberships.status, 'active')),
        )
        .innerJoin(teams, and(eq(teams.id, memberships.teamId), eq(teams.coachId, coachId)))
        .where(and(eq(alerts.coachId, coachId), condition))
        .orderBy(alerts.id, memberships.joinedAt);

export const listUnresolvedAlerts = (db, coachId) => selectAlerts(db, coachId, isUnresolved);

export const findAlert = (db, coachId, id) =>
    firstRow(selectAlerts(db, coachId, eq(alerts.id, id)));

/** Reopens the unresolved alert of the same kind where there is one. */
export const raiseAlerts = (db, rows, now) =>
    db
        .insert(alerts)
        .values(rows.map((row) => ({ ...row, createdAt: now, raisedAt: now, updatedAt: now })))
        .onConflictDoUpdate({
            target: [alerts.coachId, alerts.athleteId, alerts.type],
            targetWhere: isUnresolved,
            set: {
                state: 'open',
                value: sql`excluded.value`,
                date: sql`excluded.date`,
                knownDays: sql`excluded.known_days`,
                raisedAt: now,
                updatedAt: now,
            },
        })
        .returning();

/** A resolved alert stays resolved, and a change older than the last one loses. */
export const setAlertState = (db, coachId, id, { state, updatedAt }) =>
    db
        .update(alerts)
        .set({ state, updatedAt })
        .where(
            and(
                eq(alerts.id, id),
                eq(alerts.coachId, coachId),
                isUnresolved,
                sql`${alerts.updatedAt} <= ${updatedAt}`,
            ),
        );
