import {
    addDays,
    CHRONIC_DAYS,
    dayInZone,
    expectedLoads,
    impactOf,
    mostLoadedFirst,
} from '@plimsoll/core';
import { readPlannedLoads } from '../../models/assignments.js';
import { readHistories } from '../../models/histories.js';
import { idsOf, requireRecipients, sharesOfDraft } from './recipients.js';

/** With each athlete's `loads`, a client follows changes of RPE and minutes without asking again. */
export const getImpact = async ({ db, clock }, { user, body }) => {
    const { date } = body;
    const athletes = await requireRecipients(db, user, body);
    const ids = idsOf(athletes);
    const shares = sharesOfDraft(body, ids);
    const [histories, planned] = await Promise.all([
        readHistories(
            db,
            ids.map((id) => ({ id, date })),
            { loadDays: CHRONIC_DAYS, checkInDays: 0 },
        ),
        readPlannedLoads(db, ids, addDays(date, 1 - CHRONIC_DAYS), date),
    ]);
    const now = clock();
    const impacts = athletes.map(({ id, displayName, timeZone }, index) => {
        const today = dayInZone(now, timeZone);
        const loads = expectedLoads(histories.get(id), planned.get(id), { today, date });
        return { id, displayName, loads, ...impactOf(loads, shares[index]) };
    });
    return { athletes: impacts.sort(mostLoadedFirst) };
};
