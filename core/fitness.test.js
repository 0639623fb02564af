import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, historyOf, times } from '../test/support/histories.js';
import { addDays, dayNumber } from './days.js';
import { fitnessForecast, fitnessOn, loadWeights } from './fitness.js';
import { sum } from './statistics.js';

const decayed = (loads, days) =>
    sum(loads.map((load, index) => load * Math.exp((index + 1 - loads.length) / days)));

const assertModels = (figures, loads, tolerance = 1e-6) => {
    const [fitness, fatigue] = [decayed(loads, 42), decayed(loads, 7)];
    for (const [name, expected] of Object.entries({
        fitness,
        fatigue,
        performance: fitness - 2 * fatigue,
    })) {
        assert.ok(
            Math.abs(figures[name] - expected) < tolerance,
            `${name} is ${figures[name]}, not ${expected}`,
        );
    }
};

test('both start at zero, and the first log counts in full', () => {
    const history = historyOf({ loads: [300] });
    assert.deepEqual(fitnessOn(history, addDays(DAY, -1)), {
        fitness: 0,
        fatigue: 0,
        performance: 0,
    });
    assert.deepEqual(fitnessOn(history, DAY), { fitness: 300, fatigue: 300, performance: -300 });
});

test('each load fades by calendar days, over 42 for fitness and 7 for fatigue', () => {
    const anyLoads = fc.array(fc.option(fc.integer({ min: 1, max: 6000 })), { size: 'medium' });
    fc.assert(
        fc.property(anyLoads, (loads) => assertModels(fitnessOn(historyOf({ loads }), DAY), loads)),
        { seed: 3 },
    );
});

test('leaving out loads over two years old moves a figure by under a thousandth', () => {
    const loads = times(3650, 600);
    assertModels(fitnessOn(historyOf({ loads }), DAY), loads, 0.001);
});

test('the forecast runs 14 days on what is still assigned from today on', () => {
    const assignments = [
        [-1, 'assigned'],
        [0, 'done'],
        [0, 'assigned'],
        [1, 'skipped'],
        [2, 'assigned'],
    ].map(([offset, status]) => ({
        date: addDays(DAY, offset),
        status,
        plannedRpe: 5,
        plannedMinutes: 100,
    }));
    const forecast = fitnessForecast(historyOf({ loads: [300] }), DAY, assignments);
    assert.deepEqual([forecast.length, forecast.at(-1).date], [14, addDays(DAY, 14)]);
    assertModels(forecast.at(-1), [800, 0, 500, ...times(12, 0)]);
});

test('old loads summed by their weights carry on as the loads themselves would', () => {
    const weights = loadWeights();
    const anyLoads = fc.array(fc.nat(6000), { minLength: 1, size: 'medium' });
    const carriesOn = (old, recent) => {
        const weighted = (figure) =>
            sum(old.map((load, index) => load * weights[old.length - 1 - index][figure]));
        const carried = {
            day: dayNumber(DAY) - recent.length,
            fitness: weighted('fitness'),
            fatigue: weighted('fatigue'),
        };
        assertModels(fitnessOn({ ...historyOf({ loads: recent }), carried }, DAY), [
            ...old,
            ...recent,
        ]);
    };
    fc.assert(fc.property(anyLoads, anyLoads, carriesOn), { seed: 3 });
});
