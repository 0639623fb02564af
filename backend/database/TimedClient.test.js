import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createScratchDatabase } from '@plimsoll/dev/postgres.js';
import { atOnce } from '../../test/support/samples.js';
import { createLogger } from '../config/logger.js';
import { createPool } from './pools.js';

test('the limit is for one query, however long the connection stays busy', async (context) => {
    const { url, drop } = await createScratchDatabase();
    const pool = createPool(url, { max: 1, timeoutMs: 2000, log: createLogger('silent') });
    context.after(() => pool.end().finally(drop));

    await assert.doesNotReject(atOnce(50, () => pool.query('select pg_sleep(0.05)')));
    await assert.rejects(pool.query('select pg_sleep(60)'), /Connection terminated/);
    assert.equal((await pool.query('select 1')).rowCount, 1);
});
