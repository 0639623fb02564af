import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ownEffort, percentFromPlan, plannedWeek } from './plannedWeek.js';

const [MONDAY, THURSDAY] = ['2027-01-11', '2027-01-14'];
const HILLS = { name: 'Hills', date: MONDAY, plannedRpe: 7, plannedMinutes: 60, note: null };

const held = (athleteId, fields) => ({
    ...HILLS,
    batchId: 'hills',
    athleteId,
    status: 'assigned',
    actualLoad: null,
    ...fields,
});
const done = (actualLoad) => ({ status: 'done', actualLoad });

test("a session's planned and actual load are those of the athletes who did it", () => {
    const items = [
        held('a', done(400)),
        held('b', done(500)),
        held('c', { status: 'skipped' }),
        held('d', { plannedRpe: 3 }),
    ];
    const [monday, tuesday] = plannedWeek({ items, batches: [{ ...HILLS, id: 'hills' }] }, MONDAY);
    const [session] = monday.sessions;
    assert.deepEqual([session.total, session.done, session.skipped], [4, 2, 1]);
    assert.deepEqual([session.plannedLoad, session.actualLoad], [420, 450]);
    assert.deepEqual([tuesday.sessions, tuesday.plannedLoad, tuesday.actualLoad], [[], null, null]);
});

test("a day's load adds one athlete's sessions, and averages over athletes", () => {
    const items = [held('a'), held('b'), held('a', { batchId: 'gym', plannedRpe: 2 })];
    const [monday] = plannedWeek({ items, batches: [] }, MONDAY);
    assert.deepEqual([monday.sessions.length, monday.plannedLoad], [2, 480]);
});

test('a session that moved after some did it shows on both days, and is open on the new one', () => {
    const items = [held('a', done(400)), held('b', { date: THURSDAY })];
    const days = plannedWeek(
        { items, batches: [{ ...HILLS, id: 'hills', date: THURSDAY }] },
        MONDAY,
    );
    assert.deepEqual(
        days
            .flatMap(({ sessions }) => sessions)
            .map(({ date, movedTo, isOpen }) => [date, movedTo, isOpen]),
        [
            [MONDAY, THURSDAY, false],
            [THURSDAY, null, true],
        ],
    );
});

test("an athlete's part is told by how it differs from the session", () => {
    assert.equal(ownEffort(held('a'), HILLS), null);
    assert.deepEqual(ownEffort(held('a', { plannedRpe: 3, note: 'Flats' }), HILLS), {
        plannedRpe: 3,
        note: 'Flats',
    });
    assert.equal(percentFromPlan(held('a', done(630))), 50);
});
