import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isoTime } from './days.js';
import { applyWrite, checkStamp, dailyCheckInId, recordIdFor } from './records.js';

const USER = '6ba7b810-9dad-11d1-80b4-00c04fd430c8';
const DAILY = { date: '2027-01-12', kind: 'daily', sleep: 4, energy: 4, soreness: 4, mood: 4 };

const at = (time, fields) => ({ id: 'a', updatedAt: isoTime(time), ...fields });
const after = (collection, writes, stored) =>
    writes.reduce((record, write) => applyWrite(collection, record, write), stored);

test("a daily check-in takes its date's UUIDv5, whatever id it is sent under", () => {
    // The example of RFC 9562, appendix A.4.
    assert.equal(dailyCheckInId(USER, 'www.example.com'), '2ed6657d-e927-568b-95e1-2665a8aea6a2');
    assert.equal(recordIdFor('check-ins', USER, at(1, DAILY)), dailyCheckInId(USER, DAILY.date));
    assert.equal(recordIdFor('check-ins', USER, at(1, { ...DAILY, kind: 'pre' })), 'a');
});

test('in any order and however often they are repeated, the latest of the writes stands', () => {
    const write = fc.tuple(fc.nat(50), fc.option(fc.integer({ min: 1, max: 10 })));
    fc.assert(
        fc.property(
            fc.uniqueArray(write, { minLength: 1, selector: ([time]) => time }),
            (drawn) => {
                const writes = drawn.map(([time, rpe]) =>
                    at(time, rpe ? { rpe, minutes: 10 } : { deleted: true }),
                );
                const [time, rpe] = drawn.toSorted(([a], [b]) => a - b).at(-1);
                const record = after('logs', writes);
                assert.deepEqual(
                    [record.updatedAt, record.load ?? record.deleted],
                    [isoTime(time), rpe ? rpe * 10 : true],
                );
                assert.equal(after('logs', writes, record), record);
            },
        ),
        { seed: 6 },
    );
});

test("the phone's note survives a later check-in from the watch, whichever arrives first", () => {
    const phone = at(1, { ...DAILY, notes: 'Late bus', hoursSlept: 0 });
    const watch = at(2, { ...DAILY, sleep: 2, source: 'watch' });
    for (const writes of [
        [phone, watch],
        [watch, phone],
    ]) {
        const { sleep, notes, hoursSlept, updatedAt } = after('check-ins', writes);
        assert.deepEqual([sleep, notes, hoursSlept, updatedAt], [2, 'Late bus', 0, isoTime(2)]);
    }
});

test("one pain's side is never put on another's area", () => {
    const { painArea, painSide } = after('check-ins', [
        at(2, { ...DAILY, painArea: 'back' }),
        at(3, { ...DAILY, source: 'watch' }),
        at(1, { ...DAILY, painArea: 'knee', painSide: 'left' }),
    ]);
    assert.deepEqual([painArea, painSide], ['back', null]);
});

test('a record that comes back after a delete holds nothing from before it', () => {
    const writes = [at(1, { ...DAILY, notes: 'Private' }), at(2, { deleted: true }), at(3, DAILY)];
    assert.equal(after('check-ins', writes).notes, null);
});

test("a skip competes only with the athlete's own stamps, and a log outranks it", () => {
    const assigned = at(9, { createdAt: isoTime(9), skipped: false, logged: false });
    const skip = at(5, { status: 'skipped' });
    assert.equal(
        after('assignments', [skip, at(4, { status: 'assigned' })], assigned).status,
        'skipped',
    );
    assert.equal(
        after('assignments', [skip, at(6, { status: 'assigned' })], assigned).status,
        'assigned',
    );
    assert.equal(after('assignments', [skip], { ...assigned, logged: true }).status, 'done');
});

test('a stamp may be five minutes ahead, and no more', () => {
    assert.doesNotThrow(() => checkStamp(isoTime(300_000), 0));
    assert.throws(() => checkStamp(isoTime(300_001), 0), { code: 'clock_ahead' });
});
