import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distinctExercises, exerciseKey, suggestExercises } from './exercises.js';

const named = (...names) => names.map((name) => ({ name }));

test('names match whatever their case, accents, spaces and hyphens', () => {
    assert.equal(exerciseKey(' PULL UP'), exerciseKey('Pull-up'));
    assert.equal(exerciseKey('developpe couche'), exerciseKey('Développé couché'));
    assert.notEqual(exerciseKey('Sprint 30 m'), exerciseKey('Sprint 300 m'));
});

test('an exercise is suggested once, as it was last done', () => {
    const latest = { name: 'Back squat', load: '85 kg' };
    const distinct = distinctExercises([
        latest,
        { name: 'back squat', load: '80 kg' },
        { name: 'Back squat' },
    ]);
    assert.deepEqual(suggestExercises(distinct, ''), [latest]);
});

test('names that start with the typed text come before those that only hold it', () => {
    const distinct = distinctExercises(named('Back squat', 'Deadlift', 'Squat jump'));
    assert.deepEqual(suggestExercises(distinct, 'SQU'), named('Squat jump', 'Back squat'));
    assert.deepEqual(suggestExercises(distinct, 'row'), []);
});
