import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { comingReminders } from './reminders.js';

const ZONES = ['Europe/London', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kolkata'];

test('in any zone and season, every reminder is at 07:00 on its own day, and none is past', () => {
    const moments = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });
    for (const timeZone of ZONES) {
        process.env.TZ = timeZone;
        const wallClock = new Intl.DateTimeFormat('sv', {
            timeZone,
            dateStyle: 'short',
            timeStyle: 'short',
        });
        const holds = (now) => {
            const reminders = comingReminders([], '07:00', now);
            assert.equal(reminders.length, wallClock.format(now).slice(-5) < '07:00' ? 28 : 27);
            for (const { date, at } of reminders) {
                assert.equal(wallClock.format(at), `${date} 07:00`);
                assert.ok(at > now);
            }
        };
        fc.assert(fc.property(moments, holds), { seed: 7 });
    }
});

test('only a daily check-in takes its day off the list', () => {
    process.env.TZ = 'UTC';
    const firstAfter = (kind) =>
        comingReminders([{ kind, date: '2027-01-12' }], '07:00', Date.parse('2027-01-12T06:30Z'))[0]
            .date;
    assert.deepEqual(['daily', 'pre'].map(firstAfter), ['2027-01-13', '2027-01-12']);
});
