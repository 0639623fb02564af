import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasFeature, hasRoom, overLimit, PLAN_STATUSES, tierAt, TIERS } from './plans.js';

test('a plan that has not expired keeps its tier until its period ends', () => {
    const currentPeriodEnd = '2027-02-01T00:00:00.000Z';
    const tiers = (offset) =>
        PLAN_STATUSES.map((status) =>
            tierAt(
                { tier: 'pro', status, currentPeriodEnd },
                Date.parse(currentPeriodEnd) + offset,
            ),
        );
    assert.deepEqual(tiers(-1), ['pro', 'pro', 'pro', 'free']);
    assert.deepEqual(tiers(0), ['free', 'free', 'free', 'free']);
    assert.equal(tierAt(null, 0), 'free');
});

test('each tier has room up to its limits, and Elite for any number of templates', () => {
    const fullAt = (tier) =>
        ['teams', 'athletes', 'templates'].map((limit) =>
            [...Array(5000).keys()].find((count) => !hasRoom(tier, limit, count)),
        );
    assert.deepEqual(TIERS.map(fullAt), [
        [1, 8, 5],
        [5, 60, 100],
        [20, 300, undefined],
    ]);
});

test('the matrix starts at Pro, and analytics at Elite', () => {
    const tiersWith = (feature) => TIERS.filter((tier) => hasFeature(tier, feature));
    assert.deepEqual(['matrix', 'analytics'].map(tiersWith), [['pro', 'elite'], ['elite']]);
});

test('a refusal names the limit', () => {
    assert.equal(overLimit('free', 'teams').message, 'The Free plan has room for 1 team.');
    assert.equal(overLimit('pro', 'athletes').toJSON().limit, 'athletes');
});
