import assert from 'node:assert/strict';
import { test } from 'node:test';
import { guidanceFor, itemsAtWorst, readinessOf } from './readiness.js';

const answers = ([sleep, energy, soreness, mood]) => ({ sleep, energy, soreness, mood });

for (const [items, score] of [
    [[1, 1, 1, 1], 0],
    [[2, 2, 1, 1], 13],
    [[3, 3, 3, 3], 50],
    [[4, 4, 3, 5], 75],
    [[5, 5, 5, 5], 100],
]) {
    test(`answers of ${items.join(', ')} give ${score}`, () => {
        assert.equal(readinessOf(answers(items)), score);
    });
}

test('guidance changes at 75 and at 50, and there is none without a score', () => {
    assert.deepEqual([75, 74, 50, 49, 0, null].map(guidanceFor), [
        'train as planned',
        'reduce intensity',
        'reduce intensity',
        'recovery focus',
        'recovery focus',
        null,
    ]);
});

test('only an answer of 1 is at its worst', () => {
    assert.deepEqual(itemsAtWorst(answers([1, 2, 1, 5])), ['sleep', 'soreness']);
});
