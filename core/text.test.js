import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foldText, isStorableText, parseDecimal } from './text.js';

test('folding drops case and accents, also those that are part of a letter', () => {
    assert.equal(foldText('Zoë MÜLLER, Bjørn, Łukasz, İrem'), 'zoe muller, bjorn, lukasz, irem');
});

test('an emoji can be stored, but not half of one, or a NUL', () => {
    assert.deepEqual(['Ran 🏃', '🏃'[0], 'a\0b'].map(isStorableText), [true, false, false]);
});

test('a decimal takes a point or a comma, and nothing else', () => {
    assert.deepEqual(['7.5', ' 7,5 ', ',5', '8'].map(parseDecimal), [7.5, 7.5, 0.5, 8]);
    assert.deepEqual(['', '1.2.3', '1e3', '7h'].map(parseDecimal), [null, null, null, null]);
});
