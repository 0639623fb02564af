import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../../limits.js';
import { daily, pick, pluck, readOwn } from '../test/reading.js';

test('mixed line ends and empty rows leave line numbers as an editor shows them', () => {
    const { logs } = readOwn(
        '\nLog\r\ndate,rpe,minutes\r\n2026-03-16,5,"60"\r\n\n,,\n2026-03-17,5,70\n',
    );
    assert.deepEqual(pick(logs, 'line', 'minutes'), [
        [4, 60],
        [7, 70],
    ]);
});

test('a header may spill into the row above, and take its units from the row below', () => {
    const { logs, skipped, questions } = readOwn(
        'Date,Session,\n,RPE,Duration\n,(6-20),h\n2026-03-16,20,2',
    );
    assert.deepEqual([pick(logs, 'rpe', 'minutes'), skipped, questions], [[[10, 120]], [], []]);
});

test('a space after each comma is harmless, whether or not quoted cells have it', () => {
    for (const gap of ['', ' ']) {
        const text = daily(
            ' sleep, energy, soreness, mood, notes',
            ` 3, 3, 3, 3,${gap}"sore, ""a bit"""`,
        );
        assert.equal(readOwn(text).checkIns[0].notes, 'sore, "a bit"');
    }
});

test('an unquoted decimal comma skips its line, and never shifts the cells', () => {
    const { logs, skipped } = readOwn(daily('hours,rpe,notes', '1,6,', '1,5,6,', '1,5,6,hills'));
    assert.deepEqual([pluck(logs, 'line'), pluck(skipped, 'line')], [[2], [3, 4]]);
    assert.match(skipped[0].reason, /more cells than the header/);
});

test('rows go on under a repeated header, and stop under a different one', () => {
    const { logs, skipped } = readOwn(
        'date,rpe,minutes\n2026-03-16,5,60\nDate,RPE,Minutes\n2026-03-17,5,70\ndate,minutes,rpe\n2026-03-18,10,9',
    );
    assert.deepEqual(pluck(logs, 'minutes'), [60, 70]);
    assert.match(skipped.at(-1).reason, /other columns starts on line 5/);
});

test('a stray quote that would swallow later lines is refused by its line', () => {
    const text = daily('rpe,minutes,notes', '5,60,', '5,60,"Big day', '6,60,');
    assert.throws(() => readOwn(text), { code: 'invalid', message: /quotation mark on line 3/ });
});

test('a workbook is refused with the way to save it', () => {
    assert.throws(() => readOwn('PK\x03\x04\x14\0[Content_Types].xml'), /Save it as "CSV UTF-8"/);
});

test('the last row within the limit is read, and the next is refused', () => {
    const text = `date,rpe,minutes\n${'2026-03-16,5,60\n'.repeat(LIMITS.importRows)}`;
    assert.equal(readOwn(text).logs.length, LIMITS.importRows);
    assert.throws(() => readOwn(`${text}2026-03-16,5,60`), {
        code: 'too_large',
        message: /100,000 rows/,
    });
});

test('size is counted in bytes, and width has a limit too', () => {
    assert.throws(() => readOwn('é'.repeat(LIMITS.importBytes / 2 + 1)), {
        code: 'too_large',
        message: /10 MB/,
    });
    assert.throws(() => readOwn('a,'.repeat(501)), { code: 'too_large', message: /500 columns/ });
});
