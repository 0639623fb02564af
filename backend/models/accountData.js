// What is one user's own. Columns are named one by one, so that a new one can't leak by default.
import { and, eq, isNotNull } from 'drizzle-orm';
import { identities, pushTokens, sessions } from '../database/schema/accounts.js';
import { responses } from '../database/schema/brief.js';
import { competitionEvents, competitions } from '../database/schema/competitions.js';
import { imports } from '../database/schema/imports.js';
import { assignmentBatches } from '../database/schema/planning.js';
import { coachPlans } from '../database/schema/plans.js';
import { coachings, memberships, teams } from '../database/schema/teams.js';
import { listEntriesOf } from './entries.js';

const columns = (table, names) =>
    Object.fromEntries(names.split(' ').map((name) => [name, table[name]]));

const owned = (owner, names, order) => (db, userId) =>
    db
        .select(columns(owner.table, names))
        .from(owner.table)
        .where(eq(owner, userId))
        .orderBy(order);

/** Besides the synced collections: each list's name in the download, and its query. */
export const OWN_LISTS = {
    signIns: owned(identities.userId, 'subject', identities.subject),
    devices: (db, userId) =>
        db
            .select({ lastUsedAt: sessions.lastUsedAt, platform: pushTokens.platform })
            .from(sessions)
            .leftJoin(pushTokens, eq(pushTokens.sessionId, sessions.id))
            .where(eq(sessions.userId, userId))
            .orderBy(sessions.lastUsedAt),
    // A team's name is for its present members to see.
    memberships: (db, userId) =>
        db
            .select({ team: teams.name, ...columns(memberships, 'status availability joinedAt') })
            .from(memberships)
            .leftJoin(
                teams,
                and(eq(teams.id, memberships.teamId), eq(memberships.status, 'active')),
            )
            .where(eq(memberships.athleteId, userId))
            .orderBy(memberships.joinedAt),
    entries: listEntriesOf,
    imports: owned(
        imports.importerId,
        'id fileName firstDate lastDate added kept skipped removed createdAt',
        imports.createdAt,
    ),
    plans: owned(coachPlans.userId, 'tier period status currentPeriodEnd', coachPlans.tier),
    teams: owned(teams.coachId, 'id name createdAt', teams.createdAt),
    plannedSessions: owned(
        assignmentBatches.coachId,
        'id teamId date name exercises plannedRpe plannedMinutes note cancelled',
        assignmentBatches.date,
    ),
    competitions: (db, userId) =>
        db
            .select(columns(competitions, 'id teamId name date location'))
            .from(competitions)
            .innerJoin(teams, eq(teams.id, competitions.teamId))
            .where(eq(teams.coachId, userId))
            .orderBy(competitions.date),
    competitionEvents: (db, userId) =>
        db
            .select(columns(competitionEvents, 'id competitionId event round unit betterIs'))
            .from(competitionEvents)
            .innerJoin(competitions, eq(competitions.id, competitionEvents.competitionId))
            .innerJoin(teams, eq(teams.id, competitions.teamId))
            .where(eq(teams.coachId, userId))
            .orderBy(competitions.date, competitionEvents.createdAt),
    // The coach's words, without whom they were for or what that athlete had reported.
    replies: (db, userId) =>
        db
            .select(columns(responses, 'reply repliedAt'))
            .from(coachings)
            .innerJoin(
                responses,
                and(eq(responses.athleteId, coachings.athleteId), eq(responses.coachId, userId)),
            )
            .where(and(eq(coachings.coachId, userId), isNotNull(responses.reply)))
            .orderBy(responses.repliedAt),
};
