import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays } from '@plimsoll/core';
import { assertRefused } from '../../../test/support/assertRefused.js';
import { times } from '../../../test/support/histories.js';
import { journalBodyOf, SAMPLES } from '../../../test/support/samples.js';
import { serverForTests, TODAY } from '../../../test/support/testServer.js';

const server = await serverForTests();

const long = (length) => 'a'.repeat(length);
const BAD_DATES = [
    undefined,
    '1949-12-31',
    addDays(TODAY, 2),
    '2026-02-29',
    '12/01/2027',
    20270112,
];

const BAD_VALUES = {
    'check-ins': {
        date: BAD_DATES,
        kind: ['weekly'],
        sleep: [0, 6, 3.5, '4', null, undefined],
        hoursSlept: [-0.5, 14.5],
        notes: [long(2001), 'a\0b', '\ud83c'],
        painArea: ['soul'],
    },
    logs: {
        date: BAD_DATES,
        type: ['nap'],
        minutes: [0, 601, 1.5],
        rpe: [0, 11],
        assignmentId: ['7'],
        exercises: ['squats', times(101, { name: 'Squat' })],
        updatedAt: [undefined, 'now', TODAY, 0, '0000-01-01T00:00:00Z'],
    },
    results: {
        date: BAD_DATES,
        event: [' ', long(61)],
        betterIs: ['faster'],
        value: [null, '11.2', 1e300],
        status: ['LATE'],
    },
    'journal-entries': {
        body: [undefined, null, '<p>Hi</p>', journalBodyOf(long(210_000))],
        tags: [undefined, times(21, 'speed')],
    },
    'timer-presets': { label: ['', 'two\nlines'], seconds: [4, 601] },
};

const AT_THE_LIMITS = {
    'check-ins': {
        date: addDays(TODAY, 1),
        sleep: 1,
        mood: 5,
        hoursSlept: 14,
        notes: `🏃'); --${long(1992)}`,
    },
    logs: { date: '1950-01-01', minutes: 600, rpe: 10, exercises: times(100, { name: long(60) }) },
    results: { event: long(60), value: 0 },
    'journal-entries': { body: journalBodyOf(long(200_000)), tags: [...'abcdefghijklmnopqrst'] },
    'timer-presets': { seconds: 5 },
};

const send = (user, collection, fields) =>
    user.call('put', `/${collection}/${randomUUID()}`, {
        ...SAMPLES[collection],
        updatedAt: user.stamp(),
        ...fields,
    });

for (const [collection, fields] of Object.entries(BAD_VALUES)) {
    test(`a bad value in ${collection} is 400 with a message at its field, and stores nothing`, async () => {
        const athlete = await server.newAthlete();
        const before = await athlete.get(`/${collection}`);
        for (const [field, values] of Object.entries(fields)) {
            for (const value of values)
                await assertRefused(
                    send(athlete, collection, { [field]: value }),
                    'invalid',
                    field,
                );
        }
        assert.deepEqual(await athlete.get(`/${collection}`), before);
    });

    test(`values at the limits of ${collection} come back as they were sent`, async () => {
        const athlete = await server.newAthlete();
        await send(athlete, collection, AT_THE_LIMITS[collection]);
        const stored = (await athlete.get(`/${collection}`)).items.at(-1);
        assert.deepEqual(stored, { ...stored, ...AT_THE_LIMITS[collection] });
    });
}

test('a list far over its limit is refused for its length, without reading its items', async () => {
    const answer = send(await server.newAthlete(), 'logs', { exercises: times(300_000, {}) });
    assert.deepEqual((await assertRefused(answer, 'invalid')).fields, {
        exercises: 'Use at most 100 exercises.',
    });
});

test('a delete needs a UUID, and a stamp that is not ahead', async () => {
    const { call, stamp } = await server.newAthlete();
    await assertRefused(call('delete', `/logs/7?updatedAt=${stamp()}`), 'invalid', 'id');
    await assertRefused(call('delete', `/logs/${randomUUID()}`), 'invalid', 'updatedAt');
    await assertRefused(
        call('delete', `/logs/${randomUUID()}?updatedAt=${TODAY}T23:00:00Z`),
        'clock_ahead',
    );
});
