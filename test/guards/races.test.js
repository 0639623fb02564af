// Each request is held up after its first statement, then its second and so on, while what it is
// about comes to an end. That covers the writes that an ending touches, until they hold their locks.
// RACES=all covers every request to its last statement.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sendRequest } from '../support/apiClient.js';
import { inDays } from '../support/planning.js';
import { TODAY } from '../support/testServer.js';
import { changedRowsAbout } from './support/database.js';
import { startPausingServer } from './support/pausingServer.js';
import { REQUESTS } from './support/requests.js';
import { stageForTests } from './support/stage.js';

const IS_THOROUGH = process.env.RACES === 'all';
const ASSIGNING = REQUESTS.find(({ line }) => line === 'post /assignments');
const SHARED = /\$(team|athlete|batch|assignment|competition|entry|alert|import)\b/;

const { server, club, rows, fill, remember, tokenOf } = await stageForTests();
const { athlete, coach, team } = club;
const pausing = await startPausingServer(server);

// The athlete owes yesterday's log, so that there is somebody to remind.
await athlete.erase('rest-days', club.restDay.id);
await server.query('delete from reminders');
await coach.post('/assignments', { ...fill(ASSIGNING).body, date: inDays(-1) });
await server.settle();
const { undo } = await remember();

const remove = () =>
    coach.call('put', `/teams/${team.id}/members/${athlete.id}`, { status: 'removed' });

const ENDINGS = {
    "the athlete's account is deleted": { end: () => athlete.call('delete', '/me'), gone: athlete },
    "the coach's account is deleted": { end: () => coach.call('delete', '/me'), gone: coach },
    'the team is deleted': { end: () => coach.call('delete', `/teams/${team.id}`) },
    'the athlete is removed': { end: remove },
};

const LEFTOVERS = `
    select 'a coaching' as left from coachings where coach_id = $1 union all
    select 'a coming session' from assignments where date > '${TODAY}' and not logged`;

/** Answers false as soon as `work` has to wait for a lock that the connection holds. */
const endsUnblocked = async (work, processId) => {
    const blocked = 'select from pg_locks where not granted and $1 = any(pg_blocking_pids(pid))';
    while (!(await Promise.race([work, sleep(10)])))
        if ((await server.query(blocked, [processId])).length > 0) return false;
    return true;
};

/** `ended` is missing if the request had no more statements; `between`, if the ending had to wait. */
const race = async (token, sent, statements, end) => {
    let [ending, between] = [];
    pausing.pauseAfter(statements, async (processId) => {
        ending = end();
        if (await endsUnblocked(ending, processId)) between = await rows.read();
    });
    const answer = await sendRequest(pausing.url, token, sent);
    return { answer, ended: await ending, between };
};

for (const [what, { end, gone }] of Object.entries(ENDINGS)) {
    test(`if ${what} during a request, the answer is clean and nothing is left over`, async (t) => {
        const faults = [];
        let count = 0;

        for (const request of REQUESTS.filter(tokenOf)) {
            const isTouched = club[request.caller] === gone || SHARED.test(JSON.stringify(request));
            if (!IS_THOROUGH && (!isTouched || request.line.startsWith('get'))) continue;
            const successes = new Set();
            for (let statements = 1; ; statements += 1) {
                const { answer, ended, between } = await race(
                    tokenOf(request),
                    fill(request),
                    statements,
                    end,
                );
                const leftovers = await server.query(LEFTOVERS, [coach.id]);
                const after = await undo();
                if (answer.status < 400) successes.add(answer.status);
                if (!ended) break;

                if (gone) leftovers.push(...changedRowsAbout([gone.id, gone.email], [], after));
                if (between && request.caller === 'coach' && /^(put|post)/.test(request.line))
                    leftovers.push(...changedRowsAbout([athlete.id], between, after));
                const statuses = [answer.status, ended.status];
                if (Math.max(...statuses) >= 500 || leftovers.length > 0)
                    faults.push(
                        `${request.line} after ${statements}: ${statuses} ${JSON.stringify(leftovers)}`,
                    );
                count += 1;
                if (!between && !IS_THOROUGH) break;
            }
            if (successes.size > 1) faults.push(`${request.line} succeeded without its answer`);
        }
        assert.deepEqual(faults, []);
        t.diagnostic(`${count} races`);
    });
}

test('signing in while the account is deleted ends in that account or in a new one', async () => {
    const claims = { sub: 'ingrid', email: athlete.email, email_verified: true };
    const body = { platform: 'apple', idToken: await server.issuer.issueToken(claims) };
    const { end } = ENDINGS["the athlete's account is deleted"];

    for (let statements = 1, isRacing = true; isRacing; statements += 1) {
        const sent = fill({ line: 'post /auth/sign-in', body });
        const { answer, ended } = await race(null, sent, statements, end);
        await undo();
        assert.deepEqual([answer.status, ended?.status ?? 204], [200, 204]);
        isRacing = Boolean(ended);
    }
});

test('an athlete who joins just before the team or its coach goes keeps no coming session', async () => {
    const joinAndGetSession = async () => {
        await server.newAthlete({ team });
        return coach.post('/assignments', fill(ASSIGNING).body);
    };
    // The statement after which each has listed whom to lock.
    for (const [line, statements] of Object.entries({
        'delete /me': 2,
        'delete /teams/$team': 3,
    })) {
        const { answer } = await race(coach.token, fill({ line }), statements, joinAndGetSession);
        assert.deepEqual([answer.status, await server.query(LEFTOVERS, [coach.id])], [204, []]);
        await undo();
    }
});

test('a cancellation that overtakes its assigning leaves the session with nobody', async () => {
    const { body } = fill(ASSIGNING);
    const cancelling = { method: 'delete', path: `/v1/assignment-batches/${body.id}` };
    // The statement after which it has listed whom to lock.
    const { answer } = await race(coach.token, cancelling, 2, () =>
        coach.post('/assignments', body),
    );
    const held = (await athlete.get('/assignments')).items.filter(
        ({ batchId }) => batchId === body.id,
    );
    await undo();
    assert.deepEqual([answer.status, held], [204, []]);
});
