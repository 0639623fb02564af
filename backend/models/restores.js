import { desc } from 'drizzle-orm';
import { prepared } from '../database/prepared.js';
import { restores } from '../database/schema/records.js';

const selectLatest = prepared('latest restore', (db) =>
    db.select({ id: restores.id }).from(restores).orderBy(desc(restores.createdAt)).limit(1),
);

export const readEpoch = async (db) => (await selectLatest(db))[0]?.id.slice(0, 8) ?? '0';

export const startEpoch = (db) => db.insert(restores).values({});
