import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newFullClub } from '@plimsoll/test/support/fullClub.js';
import { inDays } from '@plimsoll/test/support/planning.js';
import { atOnce, journalBodyOf, SAMPLES } from '@plimsoll/test/support/samples.js';
import { readEveryTable, tracesIn } from '@plimsoll/test/support/tables.js';
import { serverForTests, TODAY } from '@plimsoll/test/support/testServer.js';
import { downloadAccountData } from './accountData.js';

const server = await serverForTests();
const [club, otherClub] = await atOnce(2, () => newFullClub(server));
const { athlete, coach } = club;

const fileOf = async (person) => JSON.stringify(await person.get('/me/data'));

const strangers = [...otherClub.athlete.traces(), ...otherClub.coach.traces()];
const secrets = [athlete.token, coach.token, club.receipt, club.team.inviteCode, 'hash', 'push-'];

// Each table's list in the file. Null is the server's bookkeeping, or a coach's view of an athlete.
const LISTS = {
    alerts: null,
    assignment_batches: 'plannedSessions',
    assignments: 'assignments',
    check_ins: 'checkIns',
    coach_plans: 'plans',
    coachings: null,
    competition_events: 'competitionEvents',
    competitions: 'competitions',
    entries: 'entries',
    episodes: null,
    identities: 'signIns',
    import_athletes: null,
    imports: 'imports',
    journal_entries: 'journalEntries',
    logs: 'logs',
    memberships: 'memberships',
    push_tokens: 'devices',
    rate_limits: null,
    reminders: null,
    removals: null,
    responses: 'replies',
    rest_days: 'restDays',
    restores: null,
    results: 'results',
    sessions: 'devices',
    sign_in_codes: null,
    teams: 'teams',
    templates: 'templates',
    timer_presets: 'timerPresets',
    unjudged_writes: null,
    users: 'account',
};

test("every table is in somebody's download, or is known to be nobody's own", async () => {
    const files = [await athlete.get('/me/data'), await coach.get('/me/data')];
    const tables = Object.keys(await readEveryTable(server)).filter((name) =>
        name.startsWith('public.'),
    );
    const isCovered = (list) =>
        list === null || files.some((file) => Object.keys(file[list] ?? {}).length > 0);

    assert.deepEqual(
        tables.filter((name) => !isCovered(LISTS[name.split('.')[1]])),
        [],
    );
});

test("an athlete's file has all that is theirs, and of the coach only what they were given", async () => {
    const file = await fileOf(athlete);

    assert.deepEqual(tracesIn(file, athlete.traces()), athlete.traces());
    assert.deepEqual(JSON.parse(file).checkIns.at(-1), club.checkIn);
    assert.deepEqual(
        tracesIn(file, [...coach.traces(), ...strangers, ...secrets]),
        ['Team', 'Template', 'Drill', 'Instruction', 'Meet', 'Stadium', 'Round'].map(coach.says),
    );
});

test("a coach's file has all that is theirs, and nothing of an athlete", async () => {
    const file = await fileOf(coach);
    const health = [club.checkIn.id, 'knee', 'modified', '"value"'];

    assert.deepEqual(tracesIn(file, coach.traces()), coach.traces());
    assert.deepEqual(
        tracesIn(file, [...athlete.traces(), ...health, ...strangers, ...secrets]),
        [],
    );
});

test('the file holds both roles, whichever the user has now, keeps any text, and skips the deleted', async () => {
    const person = await server.newCoach({ roles: ['athlete', 'coach'] });
    const body = journalBodyOf('"Zoë" \\ ],\n\u2028 🏃');
    await person.write('templates', SAMPLES.templates);
    await person.write('journal-entries', { ...SAMPLES['journal-entries'], body });
    await person.erase('logs', (await person.log()).id);
    await person.put('/me', { roles: ['athlete'] });
    const { headers, body: file } = await person.call('get', '/me/data');

    assert.match(
        headers.get('content-disposition'),
        /^attachment;.*plimsoll-data-2027-01-12\.json/,
    );
    assert.deepEqual(
        [file.templates[0].name, file.journalEntries[0].body, file.logs],
        ['Acceleration', body, []],
    );
});

test('records are read as they are sent, and one that moves meanwhile still comes once', async () => {
    const person = await server.newAthlete();
    await server.query(
        `insert into logs (owner_id, id, change_number, updated_at, date, minutes, rpe, load, type)
         select $1, gen_random_uuid(), 0, '2020-01-01', $2::date - day, 60, 5, 300, 'training'
         from generate_series(0, 999) day`,
        [person.id, TODAY],
    );
    const last = (await person.get('/me/data')).logs.at(-1);
    const { stream } = await downloadAccountData(server.context, { user: person });
    let text = '';
    let moved;
    for await (const chunk of stream) {
        text += chunk;
        if (text.includes('"load"'))
            moved ??= await person.log({ id: last.id, date: inDays(-2000) });
    }

    const { logs } = JSON.parse(text);
    assert.deepEqual([logs.length, new Set(logs.map(({ id }) => id)).size], [1000, 1000]);
    assert.deepEqual([last.date, logs.find(({ id }) => id === last.id).date], [TODAY, moved.date]);
});

test('a former member learns nothing of what the team has done since', async () => {
    const { athlete: former, coach: formerCoach, team } = otherClub;
    await former.put(`/teams/${team.id}/members/${former.id}`, { status: 'removed' });
    await formerCoach.put(`/teams/${team.id}`, { name: 'Renamed' });
    const { memberships, entries } = await former.get('/me/data');

    assert.deepEqual([memberships[0].status, memberships[0].team, entries], ['removed', null, []]);
});
