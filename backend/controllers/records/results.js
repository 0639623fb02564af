import { settlePersonalRecords } from '@plimsoll/core';
import { collections } from '../../models/records.js';
import { amendStanding } from '../../models/results.js';

export const resultConsequences = {
    isAlone: () => false,

    after: async (db, { ownerId, record }) => {
        const changed = settlePersonalRecords(await collections.results.listAll(db, ownerId));
        for (const result of changed) await amendStanding(db, result);
        return changed.find(({ id }) => id === record.id);
    },
};
