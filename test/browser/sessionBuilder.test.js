import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appForTests } from '../support/browserTests.js';
import { waitUntil } from '../support/waitUntil.js';

const { server, open } = await appForTests();

const named = (...names) => names.map((name) => ({ name }));
const numbered = (word, count) =>
    Array.from({ length: count }, (_, index) => ({ name: `${word} ${index + 1}` }));

const openTemplates = async (templates, { tier } = {}) => {
    const coach = await server.newCoach({ tier });
    for (const template of templates)
        await coach.write('templates', { exercises: [], ...template });
    const phone = await open(coach);
    await phone.openTab('Sessions');
    await phone.tap('Templates');
    const stored = async () => (await coach.get('/templates')).items;
    return { coach, phone, stored };
};

/** Saves the coach's only template, and answers the order that reaches the server. */
const saveOrder = async ({ phone, stored }) => {
    const [before] = await stored();
    await phone.tap('Save');
    await waitUntil(async () => (await stored())[0]?.updatedAt > before.updatedAt);
    return (await stored())[0].exercises.map(({ name }) => name);
};

const centreOf = async (locator) => {
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
};

/** Real touches, for which the page's scrolling competes as it does on a phone. */
const fingerOn = async ({ page }) => {
    const devTools = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
        devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
    return {
        slide: async ({ x, y }, toY) => {
            await touch('touchStart', { x, y });
            for (let step = 1; step <= 10; step += 1)
                await touch('touchMove', { x, y: y + ((toY - y) * step) / 10 });
        },
        lift: () => touch('touchEnd'),
    };
};

test('acceptance check 7: a sixth template is blocked, and saves after an upgrade to Pro', async () => {
    const { phone, stored } = await openTemplates(numbered('Session', 5));
    await phone.see('5 of 5 templates');
    await phone.tap('New template');
    await phone.sheet.see('The Free plan has room for 5 templates.');
    await phone.sheet.tap('Close');

    await phone.fill('Name', 'Hills');
    await phone.tap('Save');
    await phone.sheet.see('The Free plan has room for 5 templates.');
    assert.equal((await stored()).length, 5);

    await phone.sheet.tap('Upgrade to Pro');
    await phone.see("You're on Pro.");
    await phone.tap('Save');
    await phone.see('6 of 100 templates');
    assert.equal((await stored()).at(-1).name, 'Hills');
});

test('a finger drags an exercise past rows of other heights, and arrows move one too', async () => {
    const tall = { name: 'Lunge', sets: 3, notes: 'Keep the front knee over the foot. '.repeat(3) };
    const app = await openTemplates([
        { name: 'Legs', exercises: [...named('Squat'), tall, ...named('Curl', 'Hop')] },
    ]);
    const { phone } = app;
    await phone.tap(/^Legs/);
    const handles = phone.page.getByTestId('drag-handle');
    const finger = await fingerOn(phone);
    const third = await centreOf(handles.nth(2));
    await finger.slide(await centreOf(handles.first()), third.y);
    await finger.lift();

    await phone.tap('Reorder');
    assert.ok(await phone.control('Move Lunge up').isDisabled());
    await phone.tap('Move Hop up');
    assert.deepEqual(await saveOrder(app), ['Lunge', 'Curl', 'Hop', 'Squat']);
});

test('a long session scrolls under a held exercise, and a swipe beside the handle only scrolls', async () => {
    const exercises = numbered('Drill', 16);
    const app = await openTemplates([{ name: 'Circuit', exercises }]);
    const { phone } = app;
    await phone.tap(/^Circuit/);
    const topOf = async (name) => (await phone.control(name).boundingBox()).y;
    const finger = await fingerOn(phone);

    const first = await centreOf(phone.page.getByTestId('drag-handle').first());
    const pageEnd = await topOf('Save');
    assert.ok((await topOf('Add exercise')) > pageEnd);
    await finger.slide(first, pageEnd);
    await waitUntil(async () => (await topOf('Add exercise')) < pageEnd - 50);
    await finger.lift();

    await finger.slide({ x: 150, y: 200 }, 600);
    await waitUntil(async () => (await topOf('Add exercise')) > pageEnd);
    await finger.lift();
    const [moved, ...rest] = exercises.map(({ name }) => name);
    assert.deepEqual(await saveOrder(app), [...rest, moved]);
});

test('a duplicate takes a suggested exercise, and the original is deleted after a question', async () => {
    const squat = { name: 'Back squat', sets: 4, reps: '5', load: '80 kg', restSec: 180 };
    const longest = 'Maximum velocity mechanics with wickets and flying sprints 2';
    const { phone, stored } = await openTemplates([
        { name: 'Gym', exercises: [squat] },
        { name: longest, exercises: named('Wickets') },
    ]);
    await phone.tap(/^Maximum/);
    await phone.tap('Template options');
    await phone.sheet.tap('Duplicate');
    await phone.tap('Add exercise');
    await phone.sheet.fill('Exercise', 'squ');
    await phone.sheet.tap('Use Back squat');
    await phone.sheet.tap('Add');
    await phone.tap('Back');
    await phone.sheet.tap('Keep editing');
    await phone.tap('Save');

    await phone.tap(new RegExp(`^${longest}`));
    await phone.tap('Template options');
    await phone.sheet.tap('Delete template');
    await phone.sheet.tap('Delete');
    await phone.see('2 of 5 templates');
    await waitUntil(async () => (await stored()).length === 2);
    const copy = (await stored()).at(-1);
    assert.equal(copy.name, `${longest.slice(0, 53)} (copy)`);
    assert.deepEqual(copy.exercises, [{ name: 'Wickets' }, { ...squat, notes: null }]);
});

test('an offline edit that a downgrade refuses is kept, and saves after an upgrade', async () => {
    const { coach, phone, stored } = await openTemplates(numbered('Session', 6), { tier: 'pro' });
    await phone.see('6 of 100 templates');
    await phone.goOffline();
    await phone.tap(/^Session 6/);
    await phone.fill('Name', 'Stadium steps');
    await phone.tap('Save');
    await phone.see('Not sent yet');

    await server.setTier(coach, 'free');
    await phone.goOnline();
    await phone.sheet.tap('Upgrade to Pro');
    await phone.see("You're on Pro.");
    await phone.tap(/^1 change/);
    await phone.tap('Edit');
    assert.equal(await phone.field('Name').inputValue(), 'Stadium steps');
    await phone.tap('Save');
    await phone.see('Everything is synced');
    assert.deepEqual(
        (await stored()).slice(4).map(({ name }) => name),
        ['Session 5', 'Stadium steps'],
    );
});
