import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { RANGES } from './limits.js';
import { countdownAt, extendRest, restCuesAfter, startRest } from './restTimer.js';

const restOf = (seconds) => startRest({ label: 'Squats', seconds }, 0);

test('60 s into a 90 s rest, 30 s remain and the cues are at 80 s and 90 s', () => {
    assert.deepEqual(countdownAt(restOf(90), 60_000), {
        secondsLeft: 30,
        fraction: 1 / 3,
        phase: 'resting',
    });
    assert.deepEqual(restCuesAfter(restOf(90), 60_000), [
        { kind: 'warning', at: 80_000 },
        { kind: 'over', at: 90_000 },
    ]);
});

test('a cue is not owed again from its own moment on', () => {
    assert.deepEqual(restCuesAfter(restOf(90), 80_000), [{ kind: 'over', at: 90_000 }]);
    assert.deepEqual(restCuesAfter(restOf(90), 90_000), []);
});

test('a rest of 10 s or less has no warning, even when the clock is put back', () => {
    assert.deepEqual(restCuesAfter(restOf(10), 0), [{ kind: 'over', at: 10_000 }]);
    assert.deepEqual(restCuesAfter(restOf(5), -60_000), [{ kind: 'over', at: 5000 }]);
    assert.equal(restCuesAfter(restOf(11), 0).length, 2);
});

test('extending after the warning warns again, and a repeat has the length first chosen', () => {
    const longer = extendRest(restOf(60), 15);
    assert.deepEqual(
        restCuesAfter(longer, 55_000).map(({ at }) => at),
        [65_000, 75_000],
    );
    assert.equal(startRest(longer, 100_000).endsAt, 160_000);
});

test('a finished rest shows for five minutes, and then no more', () => {
    assert.deepEqual(countdownAt(restOf(60), 359_999), {
        secondsLeft: 0,
        fraction: 0,
        phase: 'over',
    });
    assert.equal(countdownAt(restOf(60), 360_000), null);
    assert.equal(countdownAt(undefined, 0), null);
});

test('at any moment the screen and the cues still owed agree', () => {
    const owedIn = { resting: ['warning', 'over'], warning: ['over'], over: [] };
    const moments = fc.integer({ min: -700_000, max: 20_000 });
    fc.assert(
        fc.property(fc.integer(RANGES.timerSeconds), moments, (seconds, afterEnd) => {
            const rest = restOf(seconds);
            const now = rest.endsAt + afterEnd;
            const { phase, secondsLeft, fraction } = countdownAt(rest, now);
            assert.deepEqual(
                restCuesAfter(rest, now).map(({ kind }) => kind),
                owedIn[phase],
            );
            assert.ok(secondsLeft <= seconds && fraction >= 0 && fraction <= 1);
        }),
        { seed: 1, numRuns: 1000 },
    );
});
