import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../test/reading.js';
import { parseAnswer } from './answer.js';
import { parseNumber } from './number.js';

test('any number reads back with a point, a comma or an exponent', () => {
    const property = fc.property(fc.integer({ min: -99999, max: 99999 }), (hundredths) => {
        const number = hundredths / 100;
        for (const text of [
            ` ${number}\u00a0`,
            number.toFixed(2).replace('.', ','),
            number.toExponential().toUpperCase(),
        ]) {
            assert.equal(parseNumber(text), number, text);
        }
    });
    fc.assert(property, SEEDED);
});

test('any jumble of number parts gives the whole of its number or nothing', () => {
    const unit = fc.constantFrom(...'0179.,-+e x', 'Infinity');
    const property = fc.property(fc.string({ unit, maxLength: 6 }), (text) => {
        const number = parseNumber(text);
        assert.ok(
            number === null ||
                (Number.isFinite(number) && number === Number(text.replace(',', '.'))),
        );
    });
    fc.assert(property, { ...SEEDED, numRuns: 3000 });
});

test("an answer's number is found beside its label", () => {
    for (const text of [
        '4',
        '４',
        '4,0',
        '4 - Good',
        '4 – Good',
        '4. Good',
        '4=Good',
        'Good (4)',
        'Good - 4',
        '4/5',
        '4 🙂',
        '4 - Good (7-8 hours)',
    ]) {
        assert.equal(parseAnswer(text)?.number, 4, text);
    }
});

test('an answer with two numbers, or a spreadsheet error, is no rating', () => {
    for (const text of [
        '3-4',
        '3 or 4',
        '3.5.1',
        '2026-03-04',
        '<3',
        '#DIV/0!',
        '#REF!',
        '3-Apr',
        '4 - Good;5 - Great',
    ]) {
        assert.equal(parseAnswer(text), null, text);
    }
});
