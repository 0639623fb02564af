import { and, eq, exists, isNotNull, lt, ne, not, sql } from 'drizzle-orm';
import { firstRow } from '../database/prepared.js';
import { templates } from '../database/schema/planning.js';
import { coachPlans } from '../database/schema/plans.js';
import { coachings, teams } from '../database/schema/teams.js';

const COUNTED = {
    teams: (db, coachId) =>
        db
            .select({ id: teams.id })
            .from(teams)
            .where(eq(teams.coachId, coachId))
            .orderBy(teams.createdAt),
    athletes: (db, coachId) =>
        db
            .select({ id: coachings.athleteId })
            .from(coachings)
            .where(eq(coachings.coachId, coachId))
            .orderBy(coachings.startedAt, coachings.athleteId),
    templates: (db, coachId) =>
        db
            .select({ id: templates.id })
            .from(templates)
            .where(and(eq(templates.ownerId, coachId), not(templates.deleted)))
            .orderBy(templates.createdAt, templates.id),
};

/** The ids of what counts against one of a plan's limits, oldest first. */
export const listCountedIds = async (db, coachId, limit) =>
    (await COUNTED[limit](db, coachId)).map(({ id }) => id);

export const listPlans = (db, userId) =>
    db.select().from(coachPlans).where(eq(coachPlans.userId, userId));

export const hasPlan = (db, userId) => exists(listPlans(db, userId));

/** A field for another query: what decides the tier, of each of this user's plans. */
export const plansOf = (userId) => sql`to_json(array(
    select json_build_object('tier', ${coachPlans.tier}, 'status', ${coachPlans.status},
        'currentPeriodEnd', ${coachPlans.currentPeriodEnd})
    from ${coachPlans} where ${coachPlans.userId} = ${userId}))`;

export const findPlanOfCustomer = (db, customerId) =>
    firstRow(db.select().from(coachPlans).where(eq(coachPlans.externalCustomerId, customerId)));

export const savePlan = (db, plan) =>
    db
        .insert(coachPlans)
        .values(plan)
        .onConflictDoUpdate({
            target: [coachPlans.userId, coachPlans.externalCustomerId],
            set: plan,
        });

/** Does nothing if the plan has changed since it was read. */
export const updateUnchangedPlan = (db, plan, fields) => {
    const asRead = ['externalCustomerId', 'tier', 'status', 'currentPeriodEnd', 'receipt'].map(
        (key) => eq(coachPlans[key], plan[key]),
    );
    return db
        .update(coachPlans)
        .set(fields)
        .where(and(...asRead));
};

export const listBoughtPlansEndingBefore = (db, time) =>
    db
        .select({ userId: coachPlans.userId, externalCustomerId: coachPlans.externalCustomerId })
        .from(coachPlans)
        .where(
            and(
                isNotNull(coachPlans.receipt),
                ne(coachPlans.status, 'expired'),
                lt(coachPlans.currentPeriodEnd, time),
            ),
        );
