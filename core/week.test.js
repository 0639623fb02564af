import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, historyOf, times } from '../test/support/histories.js';
import { weekFigures } from './week.js';

const figuresOf = (loads) => weekFigures(historyOf({ loads }), DAY);

test("Foster's worked week has monotony 1.449 and strain 5,397", () => {
    const { total, monotony, strain } = figuresOf([900, 840, 40, 540, 525, 40, 840]);
    assert.deepEqual([total, monotony.toFixed(3), Math.round(strain)], [3725, '1.449', 5397]);
});

test('seven equal days have no monotony, and a first week no change', () => {
    assert.deepEqual(figuresOf(times(7, 333)), {
        total: 2331,
        change: null,
        monotony: null,
        strain: null,
    });
});

test('the change is a fraction of the seven days before', () => {
    assert.equal(figuresOf([900, ...times(7, 200), ...times(7, 300)]).change, 0.5);
});
