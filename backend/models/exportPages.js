import { and, between, eq, exists, sql } from 'drizzle-orm';
import { NIL as FIRST_ID } from 'uuid';
import { prepared } from '../database/prepared.js';
import { competitionEvents, competitions, entries } from '../database/schema/competitions.js';
import { checkIns, logs, results } from '../database/schema/records.js';
import { memberships } from '../database/schema/teams.js';

const ROWS_AT_ONCE = 500;

const given = sql.placeholder;

const pick = (table, names) =>
    Object.fromEntries(names.split(' ').map((name) => [name, table[name]]));

// Another team's meet is its own coach's to know.
const withMeets = (query) =>
    query
        .leftJoin(entries, eq(entries.id, results.entryId))
        .leftJoin(competitionEvents, eq(competitionEvents.id, entries.eventId))
        .leftJoin(
            competitions,
            and(
                eq(competitions.id, competitionEvents.competitionId),
                eq(competitions.teamId, given('teamId')),
            ),
        );

// Asked with every page, so that a removal also ends a download that is under way.
const isStillMember = (db) =>
    exists(
        db
            .select()
            .from(memberships)
            .where(
                and(
                    eq(memberships.teamId, given('teamId')),
                    eq(memberships.athleteId, given('athleteId')),
                    eq(memberships.status, 'active'),
                ),
            ),
    );

const pageQuery = (kind, table, fields, join = (query) => query) =>
    prepared(`export ${kind}`, (db) => {
        const madeAt = sql`coalesce(${table.createdAt}, ${table.updatedAt})`;
        const position = { date: table.date, madeAt: sql`${madeAt}::text`, id: table.id };
        return join(db.select({ ...position, ...fields }).from(table))
            .where(
                and(
                    eq(table.ownerId, given('athleteId')),
                    between(table.date, given('date'), given('to')),
                    sql`(${table.date}, ${madeAt}, ${table.id}) > (${given('date')}, ${given('madeAt')}, ${given('id')})`,
                    isStillMember(db),
                ),
            )
            .orderBy(table.date, madeAt, table.id)
            .limit(ROWS_AT_ONCE);
    });

const PAGE_QUERIES = {
    wellness: pageQuery(
        'wellness',
        checkIns,
        pick(
            checkIns,
            'kind sleep energy soreness mood hoursSlept readiness ill painArea painSide notes',
        ),
    ),
    load: pageQuery('load', logs, pick(logs, 'type minutes rpe load')),
    results: pageQuery(
        'results',
        results,
        {
            ...pick(results, 'event value unit status betterIs isPr'),
            competition: competitions.name,
            round: sql`case when ${competitions.id} is not null then ${competitionEvents.round} end`,
        },
        withMeets,
    ),
};

/** One member's rows, oldest first. No connection is held from one page to the next. */
export async function* exportPages(db, { kind, from, to = 'infinity', teamId, athleteId }) {
    let last = { date: from, madeAt: '-infinity', id: FIRST_ID };
    while (last) {
        const rows = await PAGE_QUERIES[kind](db, { ...last, to, teamId, athleteId });
        if (rows.length > 0) yield rows;
        last = rows[ROWS_AT_ONCE - 1];
    }
}
