import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkIn, fillSession } from '../support/athleteSteps.js';
import { appForTests } from '../support/browserTests.js';
import { inDays, newPlanningSquad, workoutsOf } from '../support/planning.js';
import { waitUntil } from '../support/waitUntil.js';

const { server, open } = await appForTests();

const SQUAT = {
    name: 'Back squat',
    sets: 4,
    reps: '5',
    load: '80 kg',
    restSec: 180,
    notes: 'Pause low.',
};

/** An athlete with "Strength" assigned: 60 minutes at RPE 7. */
const newAssignee = async (fields) => {
    const squad = await newPlanningSquad(server, { names: ['Ingrid'] });
    const [athlete] = squad.athletes;
    const template = await squad.coach.write('templates', { name: 'Strength', exercises: [SQUAT] });
    await squad.assign({ templateId: template.id, ...fields });
    const [workout] = await workoutsOf(athlete);
    return {
        ...squad,
        athlete,
        workout,
        firstLog: () => waitUntil(async () => (await athlete.get('/logs')).items[0]),
        statusBecomes: (status) =>
            waitUntil(async () => (await workoutsOf(athlete))[0]?.status === status),
    };
};

test("today's workout is read, timed and logged offline, across a restart", async () => {
    const { athlete, workout, assign, firstLog, statusBecomes } = await newAssignee({
        note: 'Stay fresh.',
    });
    await assign({ date: inDays(2) });
    const phone = await open(athlete);
    await phone.see('1 exercise · 60 min · RPE 7');
    await phone.goOffline();
    await phone.restart();

    await phone.tap(/^Strength/);
    for (const text of [
        '4 × 5 · 80 kg · rest 3:00',
        'Pause low.',
        'Stay fresh.',
        'Planned load: 420',
    ])
        await phone.see(text);
    await phone.tap('Rest 3:00: Back squat');
    await phone.see(/^[23]:\d\d left$/);
    await phone.tap('Back');
    await phone.tap('Log as done');
    await phone.within('Session load').see('420');
    await phone.fill('Minutes', 50);
    await phone.tap('Save session');
    await phone.see('Done');

    await phone.restart();
    for (const text of ['Done', 'Not sent yet', 'Next workout · Thu 14 Jan']) await phone.see(text);
    assert.deepEqual((await athlete.get('/logs')).items, []);
    await phone.goOnline();
    const { assignmentId, load, exercises } = await firstLog();
    assert.deepEqual([assignmentId, load, exercises], [workout.id, 350, [SQUAT]]);
    await statusBecomes('done');
});

test("logged on the 18th, the 16th's workout is saved under the date that the form shows", async () => {
    const { athlete, firstLog } = await newAssignee({ date: '2027-01-16' });
    server.clock.set('2027-01-18T09:00:00Z');
    const phone = await open(athlete);
    await phone.openTab('Training');
    await phone.tap('Saturday 16 January, 1 planned');
    await phone.see('Not logged');
    await phone.tap('Log as done');
    await phone.see('Date: Sat 16 Jan');
    await phone.tap('Save session');
    assert.equal((await firstLog()).date, '2027-01-16');

    await phone.tap(/^What you did/);
    await fillSession(phone, { date: '2027-01-18', minutes: 60, rpe: 7 });
    await phone.see('Date: Today');
    await phone.tap('Save session');
    await phone.see('Monday 18 January, Today, 1 logged');
    await phone.see('Saturday 16 January');
    await waitUntil(async () => (await firstLog()).date === '2027-01-18');
});

test('a workout is skipped, taken back, claimed by a plain log, and open again once that is deleted', async () => {
    const { athlete, firstLog, statusBecomes } = await newAssignee();
    const phone = await open(athlete);
    await phone.tap(/^Strength/);
    await phone.goOffline();
    await phone.tap('Skip');
    await phone.see('Skipped');
    await phone.goOnline();
    await statusBecomes('skipped');
    await phone.tap('Undo skip');
    await statusBecomes('assigned');

    await phone.tap('Back');
    await phone.tap('Log a session');
    await phone.fill('Minutes', 40);
    await phone.tap('Yes, it was Strength');
    await phone.tap('Save session');
    await statusBecomes('done');
    assert.equal((await firstLog()).load, 280);

    for (const name of [/^What you did/, 'Delete session', 'Delete']) await phone.tap(name);
    await phone.see('Log as done');
    await statusBecomes('assigned');
});

test('a workout that is cancelled while open says so, and its log is still saved', async () => {
    const { athlete, coach, workout, firstLog } = await newAssignee();
    const phone = await open(athlete);
    await phone.tap(/^Strength/);
    await phone.see('Planned load: 420');
    await phone.tap('Log as done');
    await coach.delete(`/assignment-batches/${workout.batchId}`);
    await phone.bringToFront();
    await phone.see(/you can still save the session/);
    await phone.tap('Save session');

    await phone.see('This workout was cancelled');
    await phone.tap('Go back');
    await phone.see('60 min · RPE 7 · 1 exercise');
    const { assignmentId, load } = await firstLog();
    assert.deepEqual([assignmentId, load], [null, 420]);
});

test('"Rested" skips the workout that was planned for yesterday', async () => {
    const { athlete, statusBecomes } = await newAssignee();
    const phone = await open(athlete);
    await phone.travelTo(`${inDays(1)}T07:00Z`);
    await checkIn(phone, [4, 4, 4, 4]);
    await phone.tap('No reminder');
    await phone.see('Strength was planned, and nothing is logged.');
    await phone.tap('Rested');
    await statusBecomes('skipped');
});
