import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { routes } from '@plimsoll/backend/routes/index.js';
import { sendRequest } from '../support/apiClient.js';
import { newFullClub } from '../support/fullClub.js';
import { tracesIn } from '../support/tables.js';
import { changedRowsAbout } from './support/database.js';
import { outsidersOf } from './support/outsiders.js';
import { REQUESTS } from './support/requests.js';
import { idsOf, placeholdersIn, stageForTests } from './support/stage.js';

const { server, club, fill, remember, tokenOf } = await stageForTests();
const otherClub = await newFullClub(server);
const owners = idsOf(club);
const start = await remember();
afterEach(start.undo);

const routeOf = ({ line }) => line.split('?')[0].replace(/\$\w+/g, ':');

/** Each route that answered none of the `statuses`, with what it answered. */
const routesNotAnswering = async (statuses, tokenFor) => {
    const others = {};
    for (const request of REQUESTS) {
        const { status, text } = await sendRequest(server.url, tokenFor(request), fill(request));
        if (!statuses.includes(status)) others[routeOf(request)] = text;
        if (status < 300) await start.undo();
    }
    return others;
};

/** The owners' ids, and every way to swap some or all of them for the caller's own. */
const mixturesFor = (request, own) => {
    const names = own ? placeholdersIn(request).filter((name) => name in owners) : [];
    return names.reduce(
        (earlier, name) => earlier.flatMap((ids) => [ids, { ...ids, [name]: own[name] }]),
        [owners],
    );
};

test('every route is in the table of requests', () => {
    const served = routes.map(
        ({ method, path }) => `${method} ${path.replace('/v1', '').replace(/:\w+/g, ':')}`,
    );
    assert.deepEqual([...new Set(REQUESTS.map(routeOf))].sort(), served.sort());
});

test('every request in the table succeeds for its rightful caller', async () => {
    assert.deepEqual(await routesNotAnswering([200, 204], tokenOf), {});
});

test('without a token, only signing in and the health check answer', async () => {
    assert.deepEqual(Object.keys(await routesNotAnswering([401], () => null)), [
        'get /health',
        'get /auth/methods',
        'post /auth/code',
        'post /auth/sign-in',
    ]);
});

test("a watch's token, a coach's too, opens only today, writing check-ins and timer presets", async () => {
    const { token } = await club.coach.post('/auth/watch-token');
    const open = Object.keys(await routesNotAnswering([403], () => token));
    const forAnyone = REQUESTS.filter(({ caller }) => caller === 'nobody').map(routeOf);

    assert.deepEqual(
        open.filter((route) => !forAnyone.includes(route)),
        [
            'put /check-ins/:',
            'put /timer-presets/:',
            'get /timer-presets',
            'delete /timer-presets/:',
            'get /today',
        ],
    );
});

for (const [who, setScene] of Object.entries(outsidersOf(club, otherClub))) {
    test(`on every route, ${who} reads and changes nothing that isn't theirs to`, async (t) => {
        const { token, own, hidden, guarded, closed, leavingChanges } = await setScene();
        const { before, undo } = await remember();
        const attempts = REQUESTS.flatMap((request) =>
            mixturesFor(request, own).map((ids) => fill(request, ids)),
        );
        const faults = [];

        for (const sent of attempts) {
            const { status, text } = await sendRequest(server.url, token, sent);
            const given = tracesIn(JSON.stringify(sent), hidden);
            const read = tracesIn(text, hidden).filter((trace) => !given.includes(trace));
            const isLeaving = leavingChanges && sent.method === 'delete' && sent.path === '/v1/me';
            const changed = changedRowsAbout(guarded, before, await undo()).filter(
                (row) => !(isLeaving && row.includes(leavingChanges)),
            );
            const isClosed = tracesIn(`${sent.path} ${sent.body?.teamId}`, closed).length > 0;

            if (status >= 500 || (isClosed && status < 400) || read.length + changed.length > 0)
                faults.push(JSON.stringify({ status, read, changed, sent }));
        }
        assert.deepEqual(faults, []);
        t.diagnostic(`${attempts.length} requests`);
    });
}
