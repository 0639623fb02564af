import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asked, daily, member, pluck, readOwn, readTeam } from '../test/reading.js';

const sessionsOf = (...names) =>
    ['date,athlete,rpe,minutes', ...names.map((name) => `2026-03-16,"${name}",5,60`)].join('\n');
const owners = (read) => [pluck(read.logs, 'athleteId'), asked(read)];

test('names match whatever their case, accents, spaces and order', () => {
    const text = sessionsOf(
        'ASE  BJORNSTAD',
        'Bjørnstad, Åse',
        'tomberg',
        'Maya\u00a0Okafor\u200b',
    );
    assert.deepEqual(owners(readTeam(text)), [['ase', 'ase', 'tom', 'maya'], []]);
});

test('the coach maps or skips each unknown name, and can overrule a match', () => {
    const text = sessionsOf('Tommy', 'tommy', 'Guest', 'Maya Okafor');
    assert.deepEqual(owners(readTeam(text)), [
        [null, null, null, 'maya'],
        ['athlete:tommy', 'athlete:guest'],
    ]);
    const read = readTeam(text, {
        'athlete:tommy': 'Tom Berg',
        'athlete:guest': 'Skip these rows',
        'athlete:mayaokafor': 'Åse Bjørnstad',
    });
    assert.deepEqual(
        [owners(read), pluck(read.skipped, 'line')],
        [[['tom', 'tom', 'ase'], []], [4]],
    );
});

test('a name that two members share is never given to either unasked', () => {
    const members = [member('id-aaaaaa', 'Sam Lee'), member('id-bbbbbb', 'Sam Lee')];
    const [{ key, options }] = readTeam(sessionsOf('Sam Lee'), {}, members).questions;
    assert.deepEqual(options, ['Sam Lee (aaaaaa)', 'Sam Lee (bbbbbb)', 'Skip these rows']);
    assert.deepEqual(owners(readTeam(sessionsOf('Sam Lee'), { [key]: options[1] }, members)), [
        ['id-bbbbbb'],
        [],
    ]);
});

test("a team's file with no names is asked whose it is, and a nameless row is skipped", () => {
    const text = daily('rpe,minutes', '5,60');
    assert.deepEqual(owners(readTeam(text)), [[null], ['owner']]);
    assert.deepEqual(owners(readTeam(text, { owner: 'Tom Berg' })), [['tom'], []]);
    assert.deepEqual(readTeam(sessionsOf('Tom Berg', '')).skipped, [
        { line: 3, reason: 'Name is missing.' },
    ]);
    assert.throws(() => readTeam(text, {}, []), /no athletes yet/);
});

test("an athlete's own file with several names is asked which is theirs", () => {
    const text = sessionsOf('Maya O', 'Tom Berg');
    assert.deepEqual(owners(readOwn(sessionsOf('Maya O', 'maya o.'))), [['maya', 'maya'], []]);
    assert.deepEqual(owners(readOwn(text)), [[null, null], ['self:B']]);
    assert.deepEqual(owners(readOwn(text, { 'self:B': 'Maya O' })), [['maya'], []]);
    assert.deepEqual(owners(readOwn(text, { 'self:B': 'All of these are me' })), [
        ['maya', 'maya'],
        [],
    ]);
});

test('questions come 300 at a time, and the rest follow', () => {
    const text = sessionsOf(...Array.from({ length: 320 }, (_, index) => `Guest ${index}`));
    const first = asked(readTeam(text));
    const answers = Object.fromEntries(first.map((key) => [key, 'Skip these rows']));
    assert.deepEqual([first.length, asked(readTeam(text, answers)).length], [300, 20]);
});
