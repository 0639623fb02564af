// One episode is one alert and one notice, however many writes and processes judge it.
import {
    addDays,
    ALERT_TYPES,
    ALERT_WINDOW_DAYS,
    alertValueOn,
    dayInZone,
    episodeIsOver,
    episodeReaches,
    groupBy,
    hasFeature,
    isoTime,
} from '@plimsoll/core';
import { raiseAlerts } from '../models/alerts.js';
import * as episodes from '../models/episodes.js';
import { countKnownDays, readHistories } from '../models/histories.js';
import { bestTierAt } from './bestPlan.js';
import { queueNotices } from './notices.js';

const BATCH_SIZE = 500;
const WINDOW = { loadDays: ALERT_WINDOW_DAYS, checkInDays: ALERT_WINDOW_DAYS };

const keyOf = ({ athleteId, coachId, type }) => `${athleteId} ${coachId} ${type}`;

const lockPaidCoachings = async (db, athleteIds, now) => {
    const coachings = await episodes.lockCoachingsWithPlans(db, athleteIds);
    const paid = coachings.filter(({ plans }) => hasFeature(bestTierAt(plans, now), 'alerts'));
    return [...groupBy(paid, ({ timeZone }) => timeZone)].flatMap(([timeZone, group]) => {
        const today = dayInZone(now, timeZone);
        const yesterday = addDays(today, -1);
        return group.map((coaching) => Object.assign(coaching, { today, yesterday }));
    });
};

/** Each question asks whether one type of alert holds for one coaching on one date. */
const judge = async (db, questions, { now, mayEndEpisodes }) => {
    if (questions.length === 0) return;
    const histories = await readHistories(
        db,
        questions.map(({ athleteId, date }) => ({ id: athleteId, date })),
        WINDOW,
    );
    const running = new Map(
        (await episodes.listEpisodes(db, [...histories.keys()])).map((one) => [keyOf(one), one]),
    );
    const [started, held, ended] = [[], [], []];

    for (const { athleteId, coachId, isOut, type, date } of questions) {
        const subject = { athleteId, coachId, type };
        const history = histories.get(athleteId);
        const episode = running.get(keyOf(subject));
        const value = alertValueOn(type, history, date);
        if (value === null) {
            if (episode && mayEndEpisodes && episodeIsOver(episode, history, date))
                ended.push(subject);
        } else if (episode && episodeReaches(episode, history, date)) {
            if (date > episode.lastHeldOn) held.push({ ...subject, lastHeldOn: date });
        } else if (!(isOut && type === 'undertraining')) {
            held.push({ ...subject, lastHeldOn: date });
            started.push({ ...subject, date, value });
        }
    }

    if (ended.length > 0) await episodes.deleteEpisodes(db, ended);
    if (held.length > 0) await episodes.saveEpisodes(db, held);
    if (started.length === 0) return;
    const known = await countKnownDays(db, histories, started);
    const rows = started.map((alert, index) => ({ ...alert, knownDays: known[index] }));
    const alerts = await raiseAlerts(db, rows, isoTime(now));
    await queueNotices(
        db,
        alerts.map(({ id, coachId, athleteId }) => ({
            type: 'alert',
            coachId,
            athleteId,
            alertId: id,
        })),
    );
};

const judgeWriteBatch = async (db, now) => {
    const writes = await episodes.takeUnjudgedWrites(db, BATCH_SIZE);
    if (writes.length === 0) return 0;
    const checkIns = new Set(
        writes.map(({ athleteId, checkInDate }) => `${athleteId} ${checkInDate}`),
    );
    const coachings = await lockPaidCoachings(
        db,
        writes.map(({ athleteId }) => athleteId),
        now,
    );
    const questions = coachings.flatMap((coaching) => {
        const ask = (type, date) => ({ ...coaching, type, date });
        const { athleteId, today, yesterday } = coaching;
        const always = [ask('overtraining', today), ask('wellness_decline', today)];
        // Not after a log: a backlog arrives oldest first, and would look like a week off.
        return checkIns.has(`${athleteId} ${today}`)
            ? [...always, ask('undertraining', yesterday)]
            : always;
    });
    await judge(db, questions, { now, mayEndEpisodes: false });
    return writes.length;
};

export const judgeWrites = async ({ transaction, clock }) => {
    let taken;
    do {
        taken = await transaction((db) => judgeWriteBatch(db, clock()));
    } while (taken === BATCH_SIZE);
};

const judgeNightBatch = async (db, athleteIds, now) => {
    const due = (await lockPaidCoachings(db, athleteIds, now))
        .filter(
            ({ judgedThrough, yesterday }) => judgedThrough === null || judgedThrough < yesterday,
        )
        .map(({ athleteId, coachId, isOut, yesterday }) => ({
            athleteId,
            coachId,
            isOut,
            date: yesterday,
        }));
    if (due.length === 0) return;
    await judge(
        db,
        due.flatMap((day) => ALERT_TYPES.map((type) => ({ ...day, type }))),
        { now, mayEndEpisodes: true },
    );
    await episodes.markJudged(db, due);
};

/** Runs hourly, since it is always midnight somewhere, and judges each finished day once. */
export const judgeFinishedDays = async ({ db, transaction, clock }) => {
    let athleteIds = [];
    do {
        athleteIds = await episodes.listCoachedAthleteIds(db, {
            after: athleteIds.at(-1),
            limit: BATCH_SIZE,
        });
        await transaction((locked) => judgeNightBatch(locked, athleteIds, clock()));
    } while (athleteIds.length === BATCH_SIZE);
};
