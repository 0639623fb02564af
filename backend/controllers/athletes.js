import {
    addDays,
    buildHistory,
    dayInZone,
    FITNESS_MEMORY_DAYS,
    FORECAST_DAYS,
    hasFeature,
    overviewOn,
    PROFILE_RANGES,
    PROFILE_RECORD_DAYS,
    riskOn,
} from '@plimsoll/core';
import { readPlannedLoads } from '../models/assignments.js';
import { listNotableResults } from '../models/athletes.js';
import { readHistories } from '../models/histories.js';
import { collections } from '../models/records.js';
import { requireAthlete } from './coachings.js';

const TREND_DAYS = Math.max(...PROFILE_RANGES);

/** What the coach's tier lacks is never computed. The journal is never read. */
export const getAthlete = async ({ db, clock }, { user, params: { id }, query }) => {
    const { timeZone, ...identity } = await requireAthlete(db, user, id);
    const today = dayInZone(clock(), timeZone);
    const date = query.date ?? today;
    const withWorkload = hasFeature(user.tier, 'matrix');
    const withModel = hasFeature(user.tier, 'analytics');

    const since = (days) => addDays(date, 1 - days);
    const list = (collection, days) =>
        collections[collection].listBetween(db, id, since(days), date);
    const [histories, checkIns, logs, restDays, results, planned] = await Promise.all([
        readHistories(db, [{ id, date }], {
            loadDays: TREND_DAYS + FITNESS_MEMORY_DAYS,
            checkInDays: 0,
        }),
        list('check-ins', TREND_DAYS),
        list('logs', PROFILE_RECORD_DAYS),
        list('rest-days', TREND_DAYS),
        listNotableResults(db, id, date),
        withModel ? readPlannedLoads(db, [id], date, addDays(date, FORECAST_DAYS)) : null,
    ]);

    const { loads, firstLogDay } = histories.get(id);
    const history = { ...buildHistory({ checkIns, restDays }), loads, firstLogDay };
    const firstListed = since(PROFILE_RECORD_DAYS);
    return {
        ...identity,
        today,
        ...overviewOn(history, date, {
            dayCount: TREND_DAYS,
            withWorkload,
            assignments: planned?.get(id),
        }),
        ...(withWorkload && riskOn(history, date)),
        checkIns: checkIns.filter((checkIn) => checkIn.date >= firstListed).reverse(),
        logs: logs.reverse(),
        results,
    };
};
