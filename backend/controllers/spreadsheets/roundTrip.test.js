import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BODY_AREAS, BODY_SIDES, CHECK_IN_KINDS, SESSION_TYPES } from '@plimsoll/core';
import { exportPath, importFile } from '@plimsoll/test/support/spreadsheets.js';
import { serverForTests, TODAY } from '@plimsoll/test/support/testServer.js';
import fc from 'fast-check';

const server = await serverForTests();

const NAMES = ['Zoë Müller', 'Zoe Muller', '=1+1', 'Berg, Tom', `O'Neil "Jo"`, '李娜', '007'];
const AWKWARD = [...`,;"'=-@ \t\r\né🏃a1`, '\r\n', 'n/a'];

const oneOf = (values) => fc.constantFrom(...values);
const upTo = (max) => fc.integer({ min: 1, max });
const some = (fields) => fc.array(fc.record(fields), { minLength: 1, maxLength: 5 });
const date = oneOf(['1950-01-01', '2024-02-29', '2026-03-04', TODAY]);

const history = fc.record({
    displayName: oneOf(NAMES),
    timeZone: oneOf(['America/Los_Angeles', 'Pacific/Auckland']),
    checkIns: some({
        date,
        kind: oneOf(CHECK_IN_KINDS),
        sleep: upTo(5),
        energy: upTo(5),
        soreness: upTo(5),
        mood: upTo(5),
        hoursSlept: fc.option(fc.nat(14 * 60).map((minutes) => minutes / 60)),
        notes: fc.option(fc.string({ unit: oneOf(AWKWARD) })),
        ill: fc.option(fc.boolean()),
        painArea: fc.option(oneOf(BODY_AREAS)),
        painSide: fc.option(oneOf(BODY_SIDES)),
    }),
    logs: some({ date, type: oneOf(SESSION_TYPES), minutes: upTo(600), rpe: upTo(10) }),
});

const histories = fc.uniqueArray(history, {
    minLength: 1,
    maxLength: 3,
    selector: ({ displayName }) => displayName,
});

const exportsTheSameAgain = async (squad) => {
    const coach = await server.newCoach({ tier: 'pro' });
    const [first, second] = [await coach.createTeam(), await coach.createTeam()];
    for (const { checkIns, logs, ...profile } of squad) {
        const athlete = await server.newAthlete({ team: first, ...profile });
        await server.newAthlete({ team: second, ...profile });
        for (const checkIn of checkIns) await athlete.checkIn(checkIn);
        for (const log of [...logs, logs[0]]) await athlete.log(log);
    }
    for (const kind of ['wellness', 'load']) {
        const csv = await coach.get(exportPath(first, kind));
        await importFile(coach, csv, { team: second });
        assert.equal(await coach.get(exportPath(second, kind)), csv);
        assert.equal((await importFile(coach, csv, { team: first })).counts.added, 0);
    }
};

test('an export imported into an empty team exports the same, and adds nothing to its own', () =>
    fc.assert(fc.asyncProperty(histories, exportsTheSameAgain), {
        seed: 20270112,
        numRuns: 10,
        endOnFailure: true,
    }));
