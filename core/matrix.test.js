import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, historyOf, loadsAt, times } from '@plimsoll/test/support/histories.js';
import fc from 'fast-check';
import { MATRIX_WINDOW, matrixGroups, matrixOf } from './matrix.js';

const matrixFor = (stories) =>
    matrixOf(
        Object.entries(stories).map(([id, story]) => ({
            id,
            date: DAY,
            history: historyOf(story),
        })),
        DAY,
    );

test('the most urgent come first, and silence stands apart only where the risk is low', () => {
    const { athletes } = matrixFor({
        fresh: { readiness: [88] },
        quiet: {},
        flat: { readiness: [63] },
        drained: { readiness: [44] },
        quietAndOverloaded: { loads: loadsAt(1501) },
    });
    assert.deepEqual(
        athletes.map(({ id }) => id),
        ['drained', 'quietAndOverloaded', 'flat', 'quiet', 'fresh'],
    );
    assert.deepEqual(
        matrixGroups(athletes).map((one) => `${one.group} ${one.athletes.length}`),
        ['high 2', 'moderate 1', 'silent 1', 'low 1'],
    );
});

test('the trend is the mean of those who checked in, and a gap where nobody did', () => {
    const { trend } = matrixFor({ a: { readiness: [50, null, 0] }, b: { readiness: [75] }, c: {} });
    assert.deepEqual(trend, [...times(4, null), 50, null, 37.5]);
});

test("the matrix's window gives the same rows as a whole history", () => {
    const days = (max) =>
        fc.array(fc.option(fc.integer({ min: 1, max }), { freq: 2 }), {
            minLength: 40,
            maxLength: 40,
        });
    fc.assert(
        fc.property(days(900), days(100), (loads, readiness) => {
            const whole = historyOf({ loads, readiness });
            const recent = historyOf({
                loads: loads.slice(-MATRIX_WINDOW.loadDays),
                readiness: readiness.slice(-MATRIX_WINDOW.checkInDays),
            });
            const matrixFrom = (history) => matrixOf([{ date: DAY, history }], DAY);
            assert.deepEqual(
                matrixFrom({ ...recent, firstLogDay: whole.firstLogDay }),
                matrixFrom(whole),
            );
        }),
        { seed: 1 },
    );
});
