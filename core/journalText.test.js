import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isBlankEntry, journalSearchOver, previewOfEntry, searchTermsIn } from './journalText.js';

const node = (type, ...parts) => ({
    type,
    content: parts.map((part) => (part.type ? part : { type: 'text', text: part })),
});
const line = (...parts) => node('paragraph', ...parts);
const entryOf = (...blocks) => ({ body: node('doc', ...blocks), tags: [] });
const finds = (entry, query) => journalSearchOver([entry])(searchTermsIn(query)).length === 1;
const marked = (runs) => runs.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join(' ');

test('search ignores case, accents and the kind of quote, on either side', () => {
    const spellings = [
        ['Café', 'CAFE'],
        ['Cafe\u0301', 'café'],
        ['Tromsø', 'tromso'],
        ['Straße', 'strasse'],
        ['İzmir', 'izmir'],
        ['didn’t', "didn't"],
    ];
    for (const [one, other] of spellings)
        assert.ok(finds(entryOf(line(one)), other) && finds(entryOf(line(other)), one), one);
    assert.ok(finds(entryOf(line('προπόνηση')), 'ΠΡΟΠΟΝΗΣ'));
});

test('every word must be in the text or the tags, in any order, and signs are plain text', () => {
    const entry = { ...entryOf(line('Hill reps (8×30 s)')), tags: ['Speed'] };
    for (const query of ['', ' reps  hill ', '#speed hill', '(8×30'])
        assert.ok(finds(entry, query), query);
    for (const query of ['hill track', '.*', 'paragraph']) assert.ok(!finds(entry, query), query);
});

test('formatting never splits a word, and blocks and breaks never join two', () => {
    const entry = entryOf(
        line('ham', 'string', { type: 'hardBreak' }, 'tight'),
        node('bulletList', node('listItem', line('ice'))),
    );
    assert.deepEqual(
        ['hamstring ice', 'stringtight', 'tightice'].map((query) => finds(entry, query)),
        [true, false, false],
    );
});

test('any part of an entry finds it', () => {
    const letters = fc.array(fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }));
    fc.assert(
        fc.property(letters, letters, letters, (before, part, after) =>
            finds(entryOf(line(...before, ...part, ...after)), part.join('')),
        ),
        { seed: 3 },
    );
});

test('a short first line is the title, and the excerpt moves to the match', () => {
    const words = Array.from({ length: 60 }, (_, index) => `w${index}`).join(' ');
    const entry = entryOf(line(), line('Café run'), line(`${words} near the cafés`));
    const { title, excerpt } = previewOfEntry(entry, ['cafe']);

    assert.equal(marked(title), '[Café] run');
    assert.equal(marked(excerpt), '… w59 near the [cafés]');
    assert.match(marked(previewOfEntry(entry).excerpt), /^w0 .* w29 …$/);
    assert.deepEqual(previewOfEntry(entryOf(line(words))).title, []);
});

test('an entry is blank when it has neither a word nor a tag', () => {
    const spaces = entryOf(line(' \u00a0'), node('blockquote', line()));
    assert.deepEqual(
        [spaces, { ...spaces, tags: ['rest'] }, entryOf(line('0'))].map(isBlankEntry),
        [true, false, false],
    );
});
