import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importSchema } from './spreadsheets.js';

test('too many answers are refused by their number, before any is checked', () => {
    const { error } = importSchema.safeParse({ text: '', choices: { ...Array(10_001).fill(0) } });
    assert.deepEqual(
        error.issues.map(({ message }) => message),
        ['Give at most 10,000 answers.'],
    );
});
