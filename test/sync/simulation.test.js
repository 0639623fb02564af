// SCHEDULES sets how many run, and FIRST_SCHEDULE the first seed.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForTests } from '../support/testServer.js';
import { runSchedule } from './schedule.js';

const COUNT = Number(process.env.SCHEDULES ?? 100);
const FIRST = Number(process.env.FIRST_SCHEDULE ?? 1);
const AT_ONCE = 4;

const server = await serverForTests();

test(`three devices converge, with no saved write lost or doubled, in ${COUNT} schedules`, async (context) => {
    const seeds = Array.from({ length: COUNT }, (_, index) => FIRST + index).values();
    let writes = 0;
    const work = async () => {
        for (const seed of seeds) {
            const saved = await runSchedule(server, seed);
            writes += saved;
        }
    };
    await Promise.all(Array.from({ length: AT_ONCE }, work));
    assert.ok(writes > 5 * COUNT);
    context.diagnostic(`${writes} saved writes`);
});
