import { and, between, desc, eq, exists, gte, not, sql } from 'drizzle-orm';
import { firstRow, isAnyOf } from '../database/prepared.js';
import { users } from '../database/schema/accounts.js';
import { responses } from '../database/schema/brief.js';
import { checkIns } from '../database/schema/records.js';

const { athleteId, coachId, checkInId, date, report, seenAt, reply, repliedAt } = responses;
const RESPONSE = { checkInId, date, report, seenAt, reply, repliedAt };
const itsCheckIn = and(eq(checkIns.ownerId, athleteId), eq(checkIns.id, checkInId));

/** Of these `{ athleteId, checkInId }`, the check-ins that exist, each with its `date`. */
export const findCheckInDates = (db, wanted) => {
    const idsOf = (field) => sql`${sql.param(wanted.map((one) => one[field]))}::uuid[]`;
    return db
        .select({ athleteId: checkIns.ownerId, checkInId: checkIns.id, date: checkIns.date })
        .from(checkIns)
        .where(
            and(
                not(checkIns.deleted),
                sql`(${checkIns.ownerId}, ${checkIns.id}) in
                    (select * from unnest(${idsOf('athleteId')}, ${idsOf('checkInId')}))`,
            ),
        );
};

/** Replies stay as they are. */
export const storeSeen = (db, rows) =>
    db
        .insert(responses)
        .values(rows)
        .onConflictDoUpdate({
            target: [athleteId, checkInId, coachId],
            set: { report: sql`excluded.report`, seenAt: sql`excluded.seen_at` },
        })
        .returning(RESPONSE);

export const storeReply = (db, key, fields) =>
    firstRow(
        db
            .update(responses)
            .set(fields)
            .where(
                and(
                    eq(athleteId, key.athleteId),
                    eq(checkInId, key.checkInId),
                    eq(coachId, key.coachId),
                ),
            )
            .returning(RESPONSE),
    );

export const eraseResponsesTo = (db, ownerId, id) =>
    db.delete(responses).where(and(eq(athleteId, ownerId), eq(checkInId, id)));

/** After these athletes' check-ins between two dates were deleted in bulk. */
export const eraseOrphanedResponses = (db, athleteIds, { firstDate, lastDate }) => {
    const tombstone = db
        .select({ id: checkIns.id })
        .from(checkIns)
        .where(and(itsCheckIn, checkIns.deleted));
    return db
        .delete(responses)
        .where(
            and(
                isAnyOf(athleteId, athleteIds),
                between(date, firstDate, lastDate),
                exists(tombstone),
            ),
        );
};

export const listResponsesBy = (db, pair, from, to) =>
    db
        .select(RESPONSE)
        .from(responses)
        .where(
            and(eq(athleteId, pair.athleteId), eq(coachId, pair.coachId), between(date, from, to)),
        );

/** What the athlete's coaches have seen or answered since a time, newest first. */
export const listResponsesTo = (db, ownerId, since) =>
    db
        .select({ ...RESPONSE, coachId, coachName: users.displayName })
        .from(responses)
        .innerJoin(users, eq(users.id, coachId))
        .innerJoin(checkIns, itsCheckIn)
        .where(and(eq(athleteId, ownerId), gte(seenAt, since), not(checkIns.deleted)))
        .orderBy(desc(seenAt));
