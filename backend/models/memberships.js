import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { firstRow, prepared } from '../database/prepared.js';
import { users } from '../database/schema/accounts.js';
import { memberships, removals, teams } from '../database/schema/teams.js';

const isActive = eq(memberships.status, 'active');

const selectMembers = prepared('list members', (db) =>
    db
        .select({
            id: users.id,
            displayName: users.displayName,
            sport: users.sport,
            timeZone: users.timeZone,
            availability: memberships.availability,
        })
        .from(memberships)
        .innerJoin(users, eq(users.id, memberships.athleteId))
        .where(and(eq(memberships.teamId, sql.placeholder('teamId')), isActive))
        .orderBy(users.displayName, users.id),
);

/** A team's active members, by name. */
export const listMembers = (db, teamId) => selectMembers(db, { teamId });

const selectMemberships = prepared('list memberships', (db) =>
    db
        .select({
            ...getTableColumns(memberships),
            teamName: teams.name,
            coachId: teams.coachId,
            coachName: users.displayName,
        })
        .from(memberships)
        .innerJoin(teams, eq(teams.id, memberships.teamId))
        .innerJoin(users, eq(users.id, teams.coachId))
        .where(and(eq(memberships.athleteId, sql.placeholder('athleteId')), isActive))
        .orderBy(memberships.joinedAt),
);

export const listMembershipsOf = (db, athleteId) => selectMemberships(db, { athleteId });

export const activateMembership = (db, { teamId, athleteId }) =>
    firstRow(
        db
            .insert(memberships)
            .values({ teamId, athleteId })
            .onConflictDoUpdate({
                target: [memberships.teamId, memberships.athleteId],
                set: {
                    status: 'active',
                    availability: 'available',
                    joinedAt: sql`clock_timestamp()`,
                },
            })
            .returning(),
    );

/** Undefined unless the athlete is an active member. */
export const updateMembership = (db, { teamId, athleteId }, fields) =>
    firstRow(
        db
            .update(memberships)
            .set(fields)
            .where(
                and(eq(memberships.teamId, teamId), eq(memberships.athleteId, athleteId), isActive),
            )
            .returning(),
    );

export const recordRemoval = (db, { coachId, athleteId }) =>
    db
        .insert(removals)
        .values({ coachId, athleteId })
        .onConflictDoUpdate({
            target: [removals.athleteId, removals.coachId],
            set: { removedAt: sql`clock_timestamp()` },
        });
