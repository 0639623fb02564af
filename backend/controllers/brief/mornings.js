import {
    addDays,
    attentionReasons,
    buildHistory,
    groupBy,
    isSeenIn,
    itemsAtWorst,
    painReasons,
    SPIKE_WINDOW_DAYS,
    usualOf,
} from '@plimsoll/core';
import { countKnownDays, readHistories } from '../../models/histories.js';
import {
    readDailyCheckIns,
    readEarlierAnswers,
    readReminded,
    readReports,
    readUnloggedSessions,
} from '../../models/mornings.js';

const withSeen = ({ isMarked, seenReport, ...checkIn }) => ({
    ...checkIn,
    seen: isMarked && isSeenIn({ report: seenReport }, checkIn),
});

// "Soreness 1, usually 4" takes every earlier answer, so those are read for the few who need them.
const readAnswersBehind = (db, date, checkIns) => {
    const ids = [...checkIns.keys()].filter((id) => itemsAtWorst(checkIns.get(id)[0]).length > 0);
    return ids.length > 0 ? readEarlierAnswers(db, { ids, date }) : new Map();
};

const addKnownDays = async (db, mornings, histories) => {
    const spikes = mornings.flatMap(({ id, yesterday, reasons }) =>
        reasons
            .filter(({ code }) => code === 'load_spike')
            .map((reason) => ({ athleteId: id, date: yesterday, reason })),
    );
    const known = await countKnownDays(db, histories, spikes);
    for (const [index, { reason }] of spikes.entries()) reason.knownDays = known[index];
};

const readOneDay = async (db, members, { coachId, date, withAttention }) => {
    const scope = { coachId, date, ids: members.map(({ id }) => id) };
    const daily = readDailyCheckIns(db, scope);
    const [checkIns, histories, answers, reports, unlogged, reminded] = await Promise.all([
        daily,
        withAttention &&
            readHistories(db, members, { loadDays: SPIKE_WINDOW_DAYS, checkInDays: 0 }),
        withAttention ? daily.then((read) => readAnswersBehind(db, date, read)) : new Map(),
        readReports(db, scope),
        readUnloggedSessions(db, scope),
        readReminded(db, scope),
    ]);
    for (const [id, earlier] of answers)
        histories.get(id).checkIns = buildHistory({ checkIns: earlier }).checkIns;

    const yesterday = addDays(date, -1);
    const mornings = members.map(({ id, displayName }) => {
        const checkIn = checkIns.get(id)?.[0] ?? null;
        const morning = {
            id,
            displayName,
            date,
            yesterday,
            reminded: reminded.has(id),
            checkIn,
            usual: checkIn && usualOf(checkIn.earlierScores),
            history: histories && histories.get(id),
            reports: reports.get(id)?.map(withSeen) ?? [],
            unlogged: unlogged.get(id)?.map(({ name }) => name) ?? [],
        };
        morning.reasons = withAttention ? attentionReasons(morning) : painReasons(morning);
        return morning;
    });
    await addKnownDays(db, mornings, histories);
    return mornings;
};

/**
 * Each member's morning on their own day, in the members' order. Without `withAttention`, the only
 * `reasons` are pain and illness.
 */
export const readMornings = async (db, members, options) => {
    const mornings = new Map();
    for (const [date, group] of groupBy(members, (member) => member.date)) {
        for (const morning of await readOneDay(db, group, { ...options, date }))
            mornings.set(morning.id, morning);
    }
    return members.map(({ id }) => mornings.get(id));
};

export const owesSomething = ({ checkIn, unlogged }) => !checkIn || unlogged.length > 0;
