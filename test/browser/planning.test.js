import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appForTests } from '../support/browserTests.js';
import { inDays, newPlanningSquad, workoutDatesOf, workoutsOf } from '../support/planning.js';
import { trainSteadily } from '../support/training.js';
import { waitUntil } from '../support/waitUntil.js';

const { server, open } = await appForTests();

const openPlanner = async (coach) => {
    const phone = await open(coach);
    await phone.openTab('Sessions');
    return phone;
};

const setEffort = async (scope, rpe, minutes) => {
    await scope.fill('Planned minutes', minutes);
    await scope.tap(new RegExp(`^RPE ${rpe},`));
};

const askedOf = async (athlete) =>
    (await workoutsOf(athlete)).map((one) => [one.plannedRpe, one.plannedMinutes, one.note]);

test('a new template goes to an athlete, and the coach sees it done', async () => {
    const coach = await server.newCoach();
    const athlete = await server.newAthlete({ team: await coach.createTeam() });
    const phone = await openPlanner(coach);
    await phone.see('Nothing planned this week');
    await phone.tap('Assign');
    await phone.tap('New template');
    await phone.fill('Name', 'Hills');
    await phone.tap('Add exercise');
    await phone.sheet.fill('Exercise', 'Hill sprint');
    await phone.sheet.tap('Add');
    await phone.tap('Save and assign');
    await setEffort(phone, 7, 60);
    await phone.see('Load 420');
    await phone.tap('Assign to 1 athlete');
    await phone.within('Tue 12 Jan').see('0 of 1 done');

    const hers = await open(athlete);
    await hers.see('Hill sprint');
    await hers.tap('Log as done');
    await hers.fill('Minutes', 90);
    await hers.tap('Save session');
    await waitUntil(async () => (await workoutsOf(athlete))[0]?.status === 'done');

    await phone.bringToFront();
    await phone.see('1 of 1 done');
    await phone.see('Actual load 630, planned 420');
    await phone.tap(/^Hills 60 min/);
    await phone.see('Done · 50% over plan');
});

test('a weekly draft spares who is out, waits out a lost signal, and carries an unsent edit', async () => {
    const { coach, team, athletes } = await newPlanningSquad(server, {
        names: ['Ada', 'Bo', 'Cy'],
    });
    const [ada, bo, cy] = athletes;
    await coach.put(`/teams/${team.id}/members/${cy.id}`, { availability: 'out' });
    const phone = await openPlanner(coach);
    await phone.tap('Assign');
    await phone.within('Cy').see('Out');
    await phone.tap('Back');

    await phone.goOffline();
    await phone.tap('Templates');
    await phone.tap(/^Acceleration/);
    await phone.fill('Name', 'Starts');
    await phone.tap('Save and assign');
    await phone.see(/^Offline\. Last updated/);
    await setEffort(phone, 7, 60);
    await phone.tap('Repeat weekly');
    await phone.tap('2 weeks');
    await phone.tap('Adjust for Bo');
    await phone.sheet.tap(/^RPE 4,/);
    await phone.sheet.fill('Note', 'In flats');
    await phone.sheet.tap('Done');
    await phone.within('Bo').see('RPE 4 · In flats');
    await phone.tap('Assign to 2 athletes');
    await phone.see(/^Can't reach Plimsoll/);

    await phone.goOnline();
    await phone.tap('Assign to 2 athletes');
    await phone.see('Starts is assigned for Tue 12 Jan.');
    assert.deepEqual(await workoutDatesOf(ada), [0, 7].map(inDays));
    assert.deepEqual(await askedOf(bo), Array(2).fill([4, 60, 'In flats']));
    assert.deepEqual(await askedOf(cy), []);
});

test('session impact follows the draft, and one tap lightens or leaves out', async () => {
    const { coach, athletes } = await newPlanningSquad(server, { names: ['Ada', 'Bo', 'Cy'] });
    const [ada, bo, cy] = athletes;
    await Promise.all([bo, cy].map((athlete) => trainSteadily(athlete)));
    await cy.log({ date: inDays(-1), rpe: 10, minutes: 60 });
    const phone = await openPlanner(coach);
    await phone.tap('Assign');
    await setEffort(phone, 5, 60);
    await phone.see('Load 300 · Nobody in caution or high risk');
    await phone.within('Bo').see('1.00 Optimal');

    await setEffort(phone, 10, 150);
    await phone.see('Load 1,500 · 2 in caution or high risk');
    const rows = await phone.page.getByRole('checkbox').allTextContents();
    assert.match(
        rows.join(),
        /Cy1.10 Optimal → 1.53 High risk.*Bo0.89 Optimal → 1.38 Caution.*AdaNo ACWR yet/,
    );

    await phone.tap('Leave out Cy');
    await phone.tap('Lighten for Bo');
    await phone.within('Bo').see('120 min · RPE 10');
    await phone.fill('Planned minutes', 30);
    await phone.within('Bo').see('1.00 Optimal');
    await phone.fill('Planned minutes', 150);
    await phone.within('Bo').see('1.29 Optimal');
    await phone.tap('Assign to 2 athletes');
    await phone.see('0 of 2 done');
    assert.deepEqual(await Promise.all([ada, bo, cy].map(askedOf)), [
        [[10, 150, null]],
        [[10, 120, null]],
        [],
    ]);
});

test('last week is copied once, then a session is trimmed and moved, and another cancelled', async () => {
    const { coach, athletes, assign } = await newPlanningSquad(server);
    for (const days of [-6, -4]) await assign({ date: inDays(days) });
    const phone = await openPlanner(coach);
    for (const notice of ['Copied 2 sessions.', /^The week before has nothing/]) {
        await phone.tap('Copy last week');
        await phone.sheet.tap('Copy sessions');
        await phone.see(notice);
    }

    await phone.within('Wed 13 Jan').tap(/^Acceleration/);
    await phone.tap(/^Bo To do/);
    await phone.sheet.tap('Take off this session');
    await phone.sheet.tap('Take off');
    await phone.see('Done: 0/1');
    await phone.tap(/^Ada To do/);
    await phone.sheet.fill('Planned minutes', 30);
    await phone.sheet.tap('Done');
    await phone.see('To do · 30 min');
    await phone.tap('Move');
    await phone.sheet.tap(/^New date/);
    await phone.pick(inDays(2));
    await phone.sheet.tap('Move session');
    await phone.within('Thu 14 Jan').see('1 athlete');

    await phone.within('Fri 15 Jan').tap(/^Acceleration/);
    await phone.tap('Cancel session');
    await phone.sheet.tap('Cancel session');
    await phone.within('Fri 15 Jan').see('Nothing planned');
    assert.deepEqual(await Promise.all(athletes.map(workoutDatesOf)), [
        [-6, -4, 2].map(inDays),
        [-6, -4].map(inDays),
    ]);

    await phone.goOffline();
    await phone.within('Thu 14 Jan').tap(/^Acceleration/);
    await phone.see('To do · 30 min');
    await phone.see(/^Offline\. Last updated/);
    await phone.seeNo('Move');
});

test('a draft keeps its team through a look at another, and closes once sent even from afar', async () => {
    const { coach, athletes } = await newPlanningSquad(server);
    await coach.createTeam('Juniors');
    const phone = await openPlanner(coach);
    await phone.tap('Assign');
    await setEffort(phone, 7, 60);
    await phone.openTab('Squad');
    await phone.tap(/Switch team$/);
    await phone.sheet.tap(/^Juniors/);
    await phone.openTab('Sessions');
    await phone.see('Load 420');

    const slowRequest = new Promise((hold) => phone.page.route('**/v1/assignments', hold));
    await phone.tap('Assign to 2 athletes');
    await phone.openTab('Squad');
    await (await slowRequest).continue();
    await phone.page.getByRole('alert').waitFor();
    assert.deepEqual(await askedOf(athletes[0]), [[7, 60, null]]);
    await phone.openTab('Sessions');
    await phone.see('Nothing planned this week');
});
