import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertRightRecords, resultEdits } from '../../../test/support/resultEdits.js';
import { SAMPLES } from '../../../test/support/samples.js';
import { serverForTests } from '../../../test/support/testServer.js';

const server = await serverForTests();

const mark = (athlete, fields) => athlete.write('results', { ...SAMPLES.results, ...fields });

test('deleting a mistyped 1.09 gives the PR back to 11.0, on a device that lists by cursor too', async () => {
    const athlete = await server.newAthlete();
    await mark(athlete, { value: 11.2 });
    const best = await mark(athlete, { value: 11 });
    const typo = await mark(athlete, { value: 1.09 });
    const { cursor } = await athlete.get('/results');
    const tombstone = await athlete.erase('results', typo.id);
    const { items } = await athlete.get(`/results?cursor=${cursor}`);
    assert.deepEqual(new Set(items), new Set([{ ...best, isPr: true }, tombstone]));
});

test('a value and a status clear each other', async () => {
    const athlete = await server.newAthlete();
    const { id } = await mark(athlete);
    const standing = ({ value, status, isPr }) => [value, status, isPr];
    assert.deepEqual(
        standing(await mark(athlete, { id, value: undefined, status: 'DQ', isPr: true })),
        [null, 'DQ', false],
    );
    assert.deepEqual(standing(await mark(athlete, { id })), [11.2, null, true]);
});

test('after any adds, edits and deletes each event has exactly one PR: the earliest of its best', async () => {
    const property = fc.asyncProperty(fc.array(resultEdits, { minLength: 6 }), async (edits) => {
        const athlete = await server.newAthlete();
        for (const { id, fields } of edits) {
            if (fields)
                assert.equal((await mark(athlete, { id, ...fields })).betterIs, fields.betterIs);
            else await athlete.erase('results', id);
        }
        assertRightRecords((await athlete.get('/results')).items);
    });
    await fc.assert(property, { seed: 8, numRuns: 25 });
});
