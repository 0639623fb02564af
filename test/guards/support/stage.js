import { randomUUID } from 'node:crypto';
import { isoTime } from '@plimsoll/core';
import { newFullClub } from '../../support/fullClub.js';
import { serverForTests } from '../../support/testServer.js';
import { changedRows, rowsOf } from './database.js';

const PLACEHOLDER = /\$([a-zA-Z]+)/g;
const NO_FLUSH = 'synchronous_commit = off';
const IN_A_CENTURY = 5e9;

/** What each `$name` of a request stands for in this club. */
export const idsOf = (club) => ({
    ...Object.fromEntries(Object.entries(club).map(([name, thing]) => [name, thing.id])),
    competition: club.competitionId,
    event: club.eventId,
    import: club.importId,
    receipt: club.receipt,
    athleteName: club.athlete.displayName,
});

export const placeholdersIn = (request) => [
    ...new Set([...JSON.stringify(request).matchAll(PLACEHOLDER)].map(([, name]) => name)),
];

// What belongs to no club: ways to sign in, and the code of a team that anyone may join.
const commonIds = async (server) => {
    const email = 'newcomer@example.com';
    const { requestId } = await server.nobody.post('/auth/code', { email });
    const host = await server.newCoach();
    return {
        codeRequest: requestId,
        code: server.smtp.lastCodeFor(email),
        idToken: await server.issuer.issueToken({ sub: 'newcomer', exp: IN_A_CENTURY }),
        invite: (await host.createTeam()).inviteCode,
    };
};

/** A server with one full club, whose rows and clock can be put back between requests. */
export const stageForTests = async () => {
    const server = await serverForTests();
    // Judging would change rows at a moment of its own.
    server.context.judgeSoon = () => {};
    // Thousands of commits, of which none has to survive a crash.
    const name = new URL(server.databaseUrl).pathname.slice(1);
    await server.query(`alter database ${name} set ${NO_FLUSH}; set ${NO_FLUSH}`);
    const [club, common] = await Promise.all([newFullClub(server), commonIds(server)]);
    common.takenId = club.batch.id;
    const rows = await rowsOf(server);

    /** `{ method, path, body }`, with the placeholders filled in. */
    const fill = ({ line, body }, ids = idsOf(club)) => {
        const values = { ...common, ...ids, new: randomUUID(), now: isoTime(server.clock()) };
        const text = JSON.stringify({ line, body }).replace(PLACEHOLDER, (_, name) => values[name]);
        const filled = JSON.parse(text);
        const [method, path] = filled.line.split(' ');
        return { method, path: path === '/health' ? path : `/v1${path}`, body: filled.body };
    };

    /** `undo()` goes back to this moment, and answers the rows as it found them. */
    const remember = async () => {
        const [before, time] = [await rows.read(), server.clock() + 1000];
        const undo = async () => {
            const after = await rows.read();
            if (changedRows(before, after).length > 0) await rows.restore(before);
            server.clock.set(time);
            return after;
        };
        return { before, undo };
    };

    const tokenOf = ({ caller }) => club[caller]?.token;
    return { server, club, rows, fill, remember, tokenOf };
};
