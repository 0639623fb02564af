import { and, eq, gte, notExists, sql } from 'drizzle-orm';
import { firstRow, prepared } from '../database/prepared.js';
import { users } from '../database/schema/accounts.js';
import { coachings, memberships, removals, teams } from '../database/schema/teams.js';

const TEAM = {
    id: teams.id,
    coachId: teams.coachId,
    name: teams.name,
    inviteCode: teams.inviteCode,
    createdAt: teams.createdAt,
};

const selectTeam = prepared('find team', (db) =>
    db
        .select(TEAM)
        .from(teams)
        .where(eq(teams.id, sql.placeholder('id'))),
);

export const findTeam = (db, id) => firstRow(selectTeam(db, { id }));

export const listTeamsOf = (db, coachId) =>
    db
        .select({
            ...TEAM,
            athleteCount: db.$count(
                memberships,
                and(eq(memberships.teamId, teams.id), eq(memberships.status, 'active')),
            ),
        })
        .from(teams)
        .where(eq(teams.coachId, coachId))
        .orderBy(teams.createdAt);

/** Undefined if the id or the code is taken. */
export const insertTeam = (db, team) =>
    firstRow(db.insert(teams).values(team).onConflictDoNothing().returning(TEAM));

export const updateTeam = (db, id, fields) =>
    firstRow(db.update(teams).set(fields).where(eq(teams.id, id)).returning(TEAM));

export const setInviteCode = (db, id, inviteCode) =>
    updateTeam(db, id, { inviteCode, inviteCodeMadeAt: sql`clock_timestamp()` });

export const eraseTeam = (db, id) => db.delete(teams).where(eq(teams.id, id));

/** A code from before the coach removed this athlete opens nothing, unless they still coach them. */
export const findInvite = (db, code, athleteId) => {
    const ofThePair = (table) =>
        and(eq(table.athleteId, athleteId), eq(table.coachId, teams.coachId));
    const stillCoached = db.select().from(coachings).where(ofThePair(coachings));
    const shutOut = db
        .select()
        .from(removals)
        .where(
            and(
                ofThePair(removals),
                gte(removals.removedAt, teams.inviteCodeMadeAt),
                notExists(stillCoached),
            ),
        );
    return firstRow(
        db
            .select({
                teamId: teams.id,
                teamName: teams.name,
                coachId: teams.coachId,
                coachName: users.displayName,
            })
            .from(teams)
            .innerJoin(users, eq(users.id, teams.coachId))
            .where(and(eq(teams.inviteCode, code), notExists(shutOut))),
    );
};
