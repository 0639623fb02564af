import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isLive } from '@plimsoll/core';
import { answerCheckIn, fillSession } from '../support/athleteSteps.js';
import { appForTests } from '../support/browserTests.js';
import { inDays } from '../support/planning.js';

const { server, open } = await appForTests();

const SQUAT = { name: 'Back squat', sets: 4, reps: '5', load: '80 kg', restSec: 180, notes: null };

/** What the server holds once the phone has nothing left to send. */
const stored = async (phone, athlete, collection) => {
    await phone.see('Everything is synced');
    return (await athlete.get(`/${collection}`)).items.filter(isLive);
};

test('a log for 12 June, saved in Los Angeles with four taps, is one log on 12 June', async () => {
    server.clock.set('2027-06-14T05:30:00Z');
    const athlete = await server.newAthlete({ timeZone: 'America/Los_Angeles' });
    const phone = await open(athlete);
    await phone.openTab('Training');
    await phone.see('Sunday 13 June, Today');
    await phone.tap('Log a session');
    await fillSession(phone, { date: '2027-06-12', minutes: 60, rpe: 5 });
    await phone.control('Save session').evaluate((button) => {
        for (let tap = 0; tap < 4; tap++) button.click();
    });

    await phone.tap('Saturday 12 June, 1 logged');
    await phone.see('60 min · RPE 5');
    const logs = await stored(phone, athlete, 'logs');
    assert.deepEqual(
        logs.map(({ date, load }) => [date, load]),
        [['2027-06-12', 300]],
    );
});

test('a value that is out of range or malformed is named at its field, and nothing is stored', async () => {
    const athlete = await server.newAthlete();
    const phone = await open(athlete);
    await phone.tap('Log a session');
    await phone.tap('Save session');
    await phone.see('Choose an effort from 1 to 10.');
    for (const minutes of [0, 601, '7,5', 'an hour']) {
        await fillSession(phone, { minutes: 60, rpe: 5 });
        await phone.seeNo('Enter a whole number from 1 to 600.');
        await phone.fill('Minutes', minutes);
        await phone.tap('Save session');
        await phone.see('Enter a whole number from 1 to 600.');
        await phone.within('Session load').see('—');
    }

    await phone.tap('Add exercise');
    await phone.fill('Sets', 101);
    await phone.tap('Add');
    await phone.sheet.see('Name the exercise.');
    await phone.sheet.see('Enter a whole number from 1 to 100.');
    await phone.tap('Close');
    await phone.tap('Keep editing');
    assert.equal(await phone.field('Sets').inputValue(), '101');

    for (const name of ['Close', 'Discard', 'Back', 'Discard']) await phone.tap(name);
    assert.deepEqual(await stored(phone, athlete, 'logs'), []);
});

test('exercises are suggested, shown beside last time, edited and removed', async () => {
    const athlete = await server.newAthlete();
    await athlete.log({ date: inDays(-14), exercises: [{ ...SQUAT, load: '70 kg' }] });
    await athlete.log({
        date: inDays(-7),
        exercises: [SQUAT, { name: 'Plank', notes: 'Sore wrist' }],
    });
    const phone = await open(athlete);
    await phone.tap('Log a session');
    await fillSession(phone, { minutes: 45, rpe: 7 });
    await phone.tap('Copy last session');
    await phone.tap(/^Back squat/);
    await phone.tap('Remove');
    await phone.within('Remove this exercise?').tap('Remove');

    await phone.tap('Add exercise');
    await phone.fill('Load', '82,5 kg');
    await phone.fill('Exercise', 'SQU');
    await phone.tap('Use Back squat');
    await phone.tap('Add');
    await phone.see('Last time: 4 × 5 · 80 kg · Tue 5 Jan');
    await phone.tap(/^Plank/);
    await phone.fill('Reps', '60 s');
    await phone.tap('Done');
    await phone.tap('Save session');

    await phone.see('45 min · RPE 7 · 2 exercises');
    assert.deepEqual((await stored(phone, athlete, 'logs')).at(-1).exercises, [
        { name: 'Plank', sets: null, reps: '60 s', load: null, restSec: null, notes: null },
        { ...SQUAT, load: '82,5 kg' },
    ]);
});

test("an earlier month's day takes a log and a check-in, an edit and a delete", async () => {
    const athlete = await server.newAthlete();
    await athlete.log({ date: '2026-12-31' });
    const phone = await open(athlete);
    await phone.openTab('Training');
    await phone.tap('Previous month');
    await phone.tap('Thursday 31 December, 1 logged');

    await phone.tap('Log a session');
    await phone.tap('Competition');
    await fillSession(phone, { minutes: 20, rpe: 9 });
    await phone.tap('Save session');
    await phone.see('2 sessions · load 480');
    await phone.tap(/20 min/);
    await phone.fill('Minutes', 30);
    await phone.tap('Save session');
    for (const name of [/60 min/, 'Delete session', 'Delete']) await phone.tap(name);
    await phone.see('1 session · load 270');

    await phone.tap('Check in after training');
    await answerCheckIn(phone, [4, 2, 2, 5]);
    await phone.tap('Save check-in');
    await phone.see('Readiness 56 of 100');
    const checkIns = await stored(phone, athlete, 'check-ins');
    const logs = await stored(phone, athlete, 'logs');
    assert.deepEqual(
        checkIns.map(({ date, kind }) => [date, kind]),
        [['2026-12-31', 'post']],
    );
    assert.deepEqual(
        logs.map(({ date, type, load }) => [date, type, load]),
        [['2026-12-31', 'competition', 270]],
    );
});

test('presets change offline and sync, and a rest outlasts leaving and a restart', async () => {
    const athlete = await server.newAthlete();
    const phone = await open(athlete);
    await phone.openTab('Training');
    await phone.tap('Rest timer');
    await phone.tap('Edit Short');
    await phone.goOffline();
    await phone.tap('Delete');
    await phone.within('Delete this preset?').tap('Delete');
    await phone.tap('Edit Long');
    await phone.fill('Seconds', 150);
    await phone.tap('Save');
    await phone.tap('New preset');
    await phone.fill('Name', 'Sprints');
    await phone.fill('Seconds', 601);
    await phone.tap('Save');
    await phone.sheet.see('Enter a whole number from 5 to 600.');
    await phone.fill('Seconds', 600);
    await phone.tap('Save');

    await phone.tap('Start Sprints, 10:00');
    await phone.travelTo(server.clock() + 301_000);
    await phone.openTab('Home');
    await phone.see(/^Rest timer: [34]:/);
    await phone.restart();
    for (let visit = 0; visit < 2; visit++) {
        await phone.tap(/^Rest timer: /);
        await phone.see(/^[34]:\d\d left$/);
        await phone.seeNo(/^Rest timer: /);
        await phone.tap('Back');
    }
    await phone.tap('End the rest');
    await phone.seeNo(/^Rest timer: /);

    await phone.goOnline();
    const presets = await stored(phone, athlete, 'timer-presets');
    assert.deepEqual(presets.map(({ label, seconds }) => `${label} ${seconds}`).sort(), [
        'Long 150',
        'Medium 90',
        'Sprints 600',
    ]);
});
