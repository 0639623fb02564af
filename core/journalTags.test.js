import assert from 'node:assert/strict';
import { test } from 'node:test';
import { suggestTags, tagsInUse, withTypedTags } from './journalTags.js';

test('tags give the same result however they are separated', () => {
    for (const typed of [
        'speed, race day',
        '#speed #race  day',
        'speed;race day;',
        ' #speed,#race day,,',
    ])
        assert.deepEqual(withTypedTags([], typed, []), ['speed', 'race day'], typed);
    assert.deepEqual(withTypedTags([], 'lane#4, #', []), ['lane#4']);
});

test('a tag takes the spelling that it already has, and is never there twice', () => {
    assert.deepEqual(withTypedTags(['Hills'], 'hills, LOP, løp', ['Løp']), ['Hills', 'Løp']);
});

test('spellings count as one tag, and the most used comes first', () => {
    const entries = [{ tags: ['zen', 'Løp', 'lop'] }, { tags: ['løp', 'abs'] }];
    assert.deepEqual(
        tagsInUse(entries).map(({ name, entries: { size } }) => `${name} ${size}`),
        ['Løp 2', 'abs 1', 'zen 1'],
    );
});

test('suggestions leave out what is chosen, and put a match at the start first', () => {
    const known = ['pre-race', 'Racing', 'racing', 'rain', 'goals'];
    assert.deepEqual(suggestTags(['RAIN'], '#ra', known), ['Racing', 'pre-race']);
    assert.deepEqual(suggestTags(['rain'], '', known), ['pre-race', 'Racing', 'goals']);
});
