import { addDays, daysBetween, startOfWeek, WELLNESS_ITEMS } from '@plimsoll/core';
import { TRAINING_WEEK } from './club.js';
import { randomFrom } from './random.js';
import { storyOn } from './stories.js';

const EVENTS = [
    { event: '60 m', unit: 's', betterIs: 'lower', usual: 7.6 },
    { event: '200 m', unit: 's', betterIs: 'lower', usual: 24.4 },
    { event: 'Long jump', unit: 'm', betterIs: 'higher', usual: 5.9 },
];

const JOURNAL = [
    [
        'Blocks felt right',
        'Moved the front pedal back one notch, and the first step finally landed under me.',
        ['technique', 'starts'],
    ],
    [
        'Heavy legs',
        'Cut the last 150. Slept badly after the late shift, so no surprise.',
        ['recovery'],
    ],
    ['Indoor goals', 'Under 7.70 over 60 m by March, and no missed strength sessions.', ['goals']],
    [
        'Race nerves',
        'Two long breaths behind the blocks helped. Keep that.',
        ['competition', 'starts'],
    ],
];

const block = (type, text, attrs) => ({ type, attrs, content: [{ type: 'text', text }] });

const sessionOn = (date) =>
    TRAINING_WEEK.find(({ weekday }) => weekday === daysBetween(startOfWeek(date), date));

function* days({ name, story }, today) {
    const nature = 4.05 + randomFrom(name).wobble(0.3);
    let lastLoad = 0;
    for (let ago = storyOn(story, 0).days; ago >= 0; ago -= 1) {
        const date = addDays(today, -ago);
        const random = randomFrom(`${name} ${ago}`);
        const { checksIn, trains, volume, feeling, checkIn, extra } = storyOn(story, ago);

        if (random.chance(checksIn)) {
            const level = nature + feeling + 0.2 - Math.min(lastLoad, 700) / 1500;
            const answers = WELLNESS_ITEMS.map((item) => [
                item,
                Math.min(5, Math.max(2, Math.round(level + random.wobble(0.9)))),
            ]);
            const hoursSlept = Math.round(2 * (7.7 + 1.3 * feeling + random.wobble(1.2))) / 2;
            yield [
                'check-ins',
                { date, kind: 'daily', ...Object.fromEntries(answers), hoursSlept, ...checkIn },
            ];
        }

        if (extra) yield ['logs', { date, type: 'training', ...extra }];
        const session = ago > 0 && random.chance(trains) && sessionOn(date);
        // Every fourth week is lighter.
        const wave = Math.floor(ago / 7) % 4 === 3 ? 0.8 : 1;
        const minutes = session
            ? 5 * Math.round((session.minutes * volume * wave + random.wobble(10)) / 5)
            : 0;
        const rpe = session ? Math.round(session.rpe + random.wobble(1.2)) : 0;
        lastLoad = minutes * rpe;
        if (lastLoad > 0)
            yield [
                'logs',
                {
                    date,
                    type: 'training',
                    minutes,
                    rpe,
                    exercises: ago < 21 ? session.exercises : null,
                },
            ];
        else if (ago > 1 && random.chance(0.8)) yield ['rest-days', { date }];
    }
}

function* results({ name, story }, today) {
    const random = randomFrom(`${name} results`);
    for (const { usual, ...event } of EVENTS) {
        const talent = random.wobble(0.06);
        for (let ago = 30; ago < storyOn(story, 0).days; ago += 56) {
            const ability = talent - ago / 12_000 + random.wobble(0.012);
            const value = Number(
                (usual * (event.betterIs === 'lower' ? 1 - ability : 1 + ability)).toFixed(2),
            );
            yield ['results', { ...event, date: addDays(today, -ago), value }];
        }
    }
}

const journal = (today) =>
    JOURNAL.map(([title, text, tags], index) => {
        const body = {
            type: 'doc',
            content: [block('heading', title, { level: 2 }), block('paragraph', text)],
        };
        return ['journal-entries', { date: addDays(today, -1 - 4 * index), body, tags }];
    });

/** `[collection, fields]` for all that one demo athlete has entered up to today. */
export const athleteRecords = (athlete, today) => [
    ...days(athlete, today),
    ...results(athlete, today),
    ...(athlete.story === 'veteran' ? journal(today) : []),
];
