import { addDays, dayNumber, FITNESS_MEMORY_DAYS, loadWeights, readinessOf } from '@plimsoll/core';
import { sql } from 'drizzle-orm';
import { prepared } from '../database/prepared.js';
import { checkIns, logs } from '../database/schema/records.js';
import { eachAthlete, packedWindow, unpack, windowOf } from './windows.js';

// The weights are core's, so the model is still written once.
const weightedLoad = (figure) => {
    const weights = sql.raw(`'{${loadWeights().map((weight) => weight[figure])}}'`);
    return sql`coalesce(sum(${logs.load} * (${weights}::float8[])[${sql.placeholder('next')}::date - ${logs.date}]), 0)`;
};

const selectSums = (name, fatigue) =>
    prepared(name, (db) =>
        db
            .select({
                id: sql`athlete.id`,
                sums: sql`(select json_build_array(${weightedLoad('fitness')}, ${fatigue}) from ${windowOf(logs)})`,
            })
            .from(eachAthlete),
    );

// By then a load keeps 7 parts in a million million of its fatigue, so only its fitness is summed.
const RECENT_DAYS = 180;
const selectRecent = selectSums('sum recent load', weightedLoad('fatigue'));
const selectOlder = selectSums('sum older load', sql`0`);

/** A Map from each id to fitness and fatigue at the end of `date`: two numbers for 730 rows. */
export const readCarriedFitness = async (db, ids, date) => {
    const span = (oldest, newest) => ({
        ids,
        from: addDays(date, -oldest),
        to: addDays(date, -newest),
        next: addDays(date, 1),
    });
    const parts = await Promise.all([
        selectOlder(db, span(FITNESS_MEMORY_DAYS, RECENT_DAYS + 1)),
        selectRecent(db, span(RECENT_DAYS, 0)),
    ]);
    const day = dayNumber(date);
    const carried = new Map(ids.map((id) => [id, { day, fitness: 0, fatigue: 0 }]));
    for (const { id, sums } of parts.flat()) {
        carried.get(id).fitness += sums[0];
        carried.get(id).fatigue += sums[1];
    }
    return carried;
};

const digits = sql`${checkIns.sleep} * 1000 + ${checkIns.energy} * 100
    + ${checkIns.soreness} * 10 + ${checkIns.mood}`;

const answersIn = (number) => {
    const digit = (place) => Math.floor(number / place) % 10;
    const answers = {
        sleep: digit(1000),
        energy: digit(100),
        soreness: digit(10),
        mood: digit(1),
        readiness: 0,
    };
    answers.readiness = readinessOf(answers);
    return answers;
};

const selectAnswers = prepared('read answers', (db) =>
    db.select({ id: sql`athlete.id`, numbers: packedWindow(checkIns, digits) }).from(eachAthlete),
);

const toEntry = ({ id, numbers }) => {
    const byDay = new Map();
    unpack(numbers, (day, number) => byDay.set(day, answersIn(number)));
    return [id, byDay];
};

/** A Map from each id to a history's `checkIns`, with all four answers. */
export const readAnswers = async (db, ids, from, to) =>
    new Map((await selectAnswers(db, { ids, from, to })).map(toEntry));
