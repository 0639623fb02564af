import { dayInZone, FITNESS_MEMORY_DAYS, summariseDay } from '@plimsoll/core';
import { readHistories } from '../models/histories.js';
import { collections } from '../models/records.js';

export const getToday = async ({ db, clock }, { user, query }) => {
    const date = query.date ?? dayInZone(clock(), user.timeZone);
    const [histories, assignments] = await Promise.all([
        readHistories(db, [{ id: user.id, date }], {
            loadDays: FITNESS_MEMORY_DAYS + 1,
            checkInDays: 1,
        }),
        collections.assignments.listBetween(db, user.id, date, date),
    ]);
    return summariseDay(histories.get(user.id), date, assignments);
};
