import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { users } from '../database/schema/accounts.js';
import { episodes, unjudgedWrites } from '../database/schema/alerts.js';
import { coachings, memberships, teams } from '../database/schema/teams.js';
import { hasPlan, plansOf } from './plans.js';

// The subquery hides the list's length: told of 500 ids, PostgreSQL would read the whole table.
const isInBatch = (column, ids) => sql`${column} = any((select ${sql.param(ids)}::uuid[])::uuid[])`;

/** Another process's batch is passed over, and a rollback puts this one back. */
export const takeUnjudgedWrites = (db, limit) =>
    db
        .delete(unjudgedWrites)
        .where(
            inArray(
                sql`ctid`,
                db
                    .select({ row: sql`ctid` })
                    .from(unjudgedWrites)
                    .limit(limit)
                    .for('update', { skipLocked: true }),
            ),
        )
        .returning();

export const listCoachedAthleteIds = async (db, { after, limit }) => {
    const rows = await db
        .selectDistinct({ id: coachings.athleteId })
        .from(coachings)
        .where(after && gt(coachings.athleteId, after))
        .orderBy(coachings.athleteId)
        .limit(limit);
    return rows.map(({ id }) => id);
};

/** These athletes' coachings under a plan. The lock makes two judges of one athlete take turns. */
export const lockCoachingsWithPlans = (db, athleteIds) =>
    db
        .select({
            athleteId: coachings.athleteId,
            coachId: coachings.coachId,
            judgedThrough: coachings.judgedThrough,
            timeZone: users.timeZone,
            plans: plansOf(coachings.coachId),
            isOut: sql`${db
                .select({ isOut: sql`count(*) > 0` })
                .from(memberships)
                .innerJoin(teams, eq(teams.id, memberships.teamId))
                .where(
                    and(
                        eq(memberships.athleteId, coachings.athleteId),
                        eq(teams.coachId, coachings.coachId),
                        eq(memberships.status, 'active'),
                        eq(memberships.availability, 'out'),
                    ),
                )}`,
        })
        .from(coachings)
        .innerJoin(users, eq(users.id, coachings.athleteId))
        .where(and(isInBatch(coachings.athleteId, athleteIds), hasPlan(db, coachings.coachId)))
        .orderBy(coachings.athleteId, coachings.coachId)
        .for('no key update', { of: coachings });

export const markJudged = (db, judged) =>
    db.execute(sql`
        update ${coachings} set judged_through = judged.date
        from json_to_recordset(${JSON.stringify(judged)}) judged("athleteId" uuid, "coachId" uuid, date date)
        where ${coachings.athleteId} = judged."athleteId" and ${coachings.coachId} = judged."coachId"`);

export const listEpisodes = (db, athleteIds) =>
    db.select().from(episodes).where(isInBatch(episodes.athleteId, athleteIds));

export const saveEpisodes = (db, rows) =>
    db
        .insert(episodes)
        .values(rows)
        .onConflictDoUpdate({
            target: [episodes.athleteId, episodes.coachId, episodes.type],
            set: { lastHeldOn: sql`excluded.last_held_on` },
        });

export const deleteEpisodes = (db, rows) =>
    db.delete(episodes).where(
        inArray(
            sql`(${episodes.athleteId}, ${episodes.coachId}, ${episodes.type})`,
            rows.map(({ athleteId, coachId, type }) => sql`(${athleteId}, ${coachId}, ${type})`),
        ),
    );
