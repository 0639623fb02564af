import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asked, daily, pick, pluck, readOwn } from '../test/reading.js';

const ITEMS = 'sleep,energy,soreness,mood';
const allEnds = (answer) =>
    Object.fromEntries([...'BCDE'].map((letter) => [`best:${letter}`, answer]));
const withSoreness = (header, ...cells) =>
    readOwn(daily(`sleep,energy,"${header}",mood`, ...cells.map((cell) => `3,3,${cell},3`)));

test('a seven-point form is asked for its scale and best ends, then rescaled', () => {
    const text = daily(ITEMS, '1,1,1,1', '2,3,5,6', '7,7,7,7');
    assert.deepEqual(asked(readOwn(text)), ['scale:B,C,D,E', ...Object.keys(allEnds())]);
    const read = readOwn(text, { 'scale:B,C,D,E': '1–7', ...allEnds('Lowest is best') });
    assert.deepEqual([pluck(read.checkIns, 'readiness'), asked(read)], [[100, 50, 0], []]);
    assert.deepEqual(pick(read.checkIns, 'sleep', 'energy', 'soreness', 'mood')[1], [4, 4, 2, 2]);
});

test('a header that says 1–10 is believed though no answer passes 5', () => {
    const header = 'Sleep (1-10),energy_1_10,Soreness from 1 to 10,Mood (1 = awful; 10 = great)';
    const { checkIns } = readOwn(daily(header, '5,5,5,5'), allEnds('Highest is best'));
    assert.deepEqual(pick(checkIns, 'sleep', 'energy', 'soreness', 'mood'), [[3, 3, 3, 3]]);
});

test('any sign of another scale puts low answers in doubt', () => {
    const files = [
        daily('sleep /10,energy,soreness,mood', '4,4,4,4'),
        daily('sleep (10 = best),energy,soreness,mood', '4,4,4,4'),
        daily('sleep,energy,soreness (0-10),mood', '4,4,4,4'),
        daily(ITEMS, '4/10,4,4,4'),
        daily(ITEMS, '4,4,4,8'),
        daily(ITEMS, '4,4,0,4'),
        `Rate each from 1 to 10\n${daily(ITEMS, '4,4,4,4')}`,
    ];
    for (const text of files)
        assert.ok(
            asked(readOwn(text)).some((key) => key.startsWith('scale:B')),
            text,
        );
});

test('columns that share a question can be given a scale each', () => {
    const read = readOwn(daily(ITEMS, '6,6,6,6'), {
        'scale:B,C,D,E': 'They have different scales',
    });
    assert.deepEqual(asked(read).slice(0, 4), ['scale:B', 'scale:C', 'scale:D', 'scale:E']);
});

test('a slip on a stated scale skips only its line', () => {
    const { skipped, questions } = withSoreness('Soreness (1-5, 5 = none)', 4, 44);
    assert.deepEqual(
        [skipped, questions],
        [[{ line: 3, reason: 'Soreness "44" is out of range (1–5).' }], []],
    );
});

test("the header or the answers' words settle which end is best", () => {
    const cases = [
        ['Soreness (1 = none)', 2, 4],
        ['Soreness: 1 (very sore) to 5 (not sore)', 2, 2],
        ['Soreness (5 = very high)', 2, 4],
        ['Soreness (1-5, low is good)', 2, 4],
        ['Rate each (1 = best) [Soreness]', 2, 4],
        ['Soreness, higher is better', 2, 2],
        ['Soreness in the last 24 hours (5 is worst)', 2, 4],
        ['Soreness', '5 - Very sore', 1],
        ['Soreness', '2 - Slightly sore', 4],
        ['Soreness', 'No soreness (5)', 5],
    ];
    for (const [header, cell, soreness] of cases) {
        const read = withSoreness(header, cell);
        assert.deepEqual(
            [read.checkIns[0].soreness, asked(read)],
            [soreness, []],
            `${header} ${cell}`,
        );
    }
});

test("a plain 1–5 column is asked about once the form's other items put 1 best", () => {
    const hooper = daily('sleep,fatigue,soreness,stress', '1,1,1,1');
    const { options } = readOwn(hooper).questions.find(({ key }) => key === 'column:mood');
    const { 'best:B': lowest, ...symptoms } = allEnds('Lowest is best');
    const choices = { 'column:mood': options[0], ...symptoms };
    assert.deepEqual(asked(readOwn(hooper, choices)), ['best:B']);
    assert.equal(readOwn(hooper, { ...choices, 'best:B': lowest }).checkIns[0].readiness, 100);

    const oneLegend = daily('Sleep (1 = great; 5 = awful),energy,soreness,mood', '1,2,2,5');
    assert.deepEqual(asked(readOwn(oneLegend)).sort(), ['best:C', 'best:D', 'best:E']);
    assert.deepEqual(asked(readOwn(daily(ITEMS, '4,4,1,4'), { 'best:D': lowest })), []);
});

test('the best end is asked for when the file is silent or contradicts itself', () => {
    const cases = [
        ['Soreness', 2],
        ['Item 4 soreness', 2],
        ['4. Muscle soreness', 2],
        ['Soreness (none = 1, severe = 5)', 2],
        ['Soreness', '3 - Some'],
        ['Soreness (5 = none)', '5 - Severe'],
    ];
    for (const [header, cell] of cases)
        assert.deepEqual(asked(withSoreness(header, cell)), ['best:D'], header);
});

test('sleep, energy and mood run downwards when the file says so', () => {
    const header = 'sleep (1 = no problems),fatigue (1 = fresh),soreness (5 = none),mood';
    const read = readOwn(daily(header, '1,1,5,1 - Great'));
    assert.deepEqual([read.checkIns[0].readiness, asked(read)], [100, []]);
});

test('a legend that is not understood is asked about, not passed over', () => {
    for (const header of ['Sleep (best = 1; worst = 5)', 'Schlaf (1 = sehr gut)']) {
        const text = daily(`${header},energy,soreness (5 = none),mood`, '2,3,3,3');
        assert.deepEqual(asked(readOwn(text)), ['best:B'], header);
    }
    assert.equal(asked(readOwn(`Wellness (1 = best)\n${daily(ITEMS, '2,2,2,2')}`)).length, 4);
});

test('a bare word is rated by its neighbours, and asked about when they leave it open', () => {
    const moods = (...words) =>
        daily('sleep,energy,soreness (5 = none),mood', ...words.map((word) => `3,3,3,${word}`));
    assert.deepEqual(pluck(readOwn(moods('Good', 'Great')).checkIns, 'mood'), [4, 5]);
    assert.deepEqual(
        pluck(readOwn(moods('Good', 'Very good', 'Excellent')).checkIns, 'mood'),
        [3, 4, 5],
    );
    assert.deepEqual(asked(readOwn(moods('Good', 'Meh'))), ['word:E:good', 'word:E:meh']);
    assert.equal(readOwn(moods('Meh'), { 'word:E:meh': '2' }).checkIns[0].mood, 2);
});
