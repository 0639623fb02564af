import assert from 'node:assert/strict';
import { test } from 'node:test';
import { byName, searchAthletes } from './search.js';

const SQUAD = ['Zoë Müller', 'Søren O’Brien', 'Zoe Adams'].map((displayName) => ({ displayName }));

const found = (query) => searchAthletes(SQUAD, query).map(({ displayName }) => displayName);

test('a name is found whatever its case, accents, punctuation or word order', () => {
    assert.deepEqual(found(' MULLER, zoe '), ['Zoë Müller']);
    assert.deepEqual(found("soren o'brien"), ['Søren O’Brien']);
    assert.deepEqual(found('zoë'), ['Zoë Müller', 'Zoe Adams']);
    assert.equal(found('').length, 3);
});

test('accents and lower case do not send a name to the end of a list', () => {
    const squad = ['Zoë', 'bo', 'Émil', 'Ada'].map((displayName) => ({ displayName }));
    assert.deepEqual(
        byName(squad).map(({ displayName }) => displayName),
        ['Ada', 'bo', 'Émil', 'Zoë'],
    );
});
