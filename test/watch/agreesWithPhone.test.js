import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { LIMITS, RANGES } from '@plimsoll/core';
import terms from '@plimsoll/mobile/src/i18n/en/terms.js';
import { swiftFilesIn } from './sources.js';

const swift = swiftFilesIn('PlimsollKit/Sources')
    .map((path) => readFileSync(path, 'utf8'))
    .join('');

const quoted = (text) => `"${text}"`;
const missingFromWatch = (snippets) => snippets.filter((snippet) => !swift.includes(snippet));

test("the watch's sliders have the phone's words, so that a 3 means the same on both", () => {
    const cases = Object.entries(terms.answers).flatMap(([item, words]) => [
        `case .${item}: ${quoted(terms.items[item])}`,
        `case .${item}: [${words.map(quoted).join(', ')}]`,
    ]);
    assert.deepEqual(missingFromWatch(cases), []);
});

test('the watch names guidance, zones and kinds of check-in as the phone does', () => {
    const names = [terms.guidance, terms.zones, terms.checkInKinds].flatMap(Object.values);
    assert.deepEqual(missingFromWatch(names.map(quoted)), []);
});

test("the watch's preset form has the server's limits", () => {
    const { min, max } = RANGES.timerSeconds;
    const limits = [`range = ${min}...${max}\n`, `labelLimit = ${LIMITS.name}\n`];
    assert.deepEqual(missingFromWatch(limits), []);
});
