import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/assertRefused.js';

export const accountContract = ({ nobody, codeFor, signIn, signUp }) => {
    test('a code signs in once, to an account that has no role yet', async () => {
        assert.equal((await nobody('get', '/auth/methods')).body.email, true);
        const { requestId } = (await nobody('post', '/auth/code', { email: ' Ada@Example.com' }))
            .body;
        const code = codeFor('ada@example.com');
        const wrong = code === '000000' ? '000001' : '000000';
        await assertRefused(
            nobody('post', '/auth/sign-in', { requestId, code: wrong }),
            'invalid',
            'code',
        );
        const { user } = (await nobody('post', '/auth/sign-in', { requestId, code })).body;
        assert.deepEqual([user.email, user.displayName, user.roles], ['ada@example.com', '', []]);
        await assertRefused(
            nobody('post', '/auth/sign-in', { requestId, code }),
            'invalid',
            'code',
        );
    });

    test('a profile keeps what an edit leaves out, and refuses an empty name', async () => {
        const { call } = await signUp();
        await call('put', '/me', { notifications: { email: false } });
        await call('put', '/me', { timeZone: 'Europe/Oslo', notifications: { replies: false } });
        await assertRefused(call('put', '/me', { displayName: ' ' }), 'invalid', 'displayName');
        const {
            displayName,
            timeZone,
            notifications: { email, replies, sessions },
        } = (await call('get', '/me')).body;
        assert.deepEqual(
            [displayName, timeZone, email, replies, sessions],
            ['Ada', 'Europe/Oslo', false, false, true],
        );
    });

    test('signing out ends the session and keeps the account', async () => {
        const { call, email, id } = await signUp();
        assert.equal((await call('post', '/auth/sign-out')).status, 204);
        await assertRefused(call('get', '/me'), 'signed_out');
        assert.equal((await signIn(email)).id, id);
    });

    test('after deletion the address opens a new account', async () => {
        const { call, email, id } = await signUp();
        assert.equal((await call('delete', '/me')).status, 204);
        await assertRefused(call('get', '/me'), 'signed_out');
        assert.notEqual((await signIn(email)).id, id);
    });

    test('no token is 401, no coach role 403, and no such address 404', async () => {
        const { call } = await signUp();
        await assertRefused(nobody('get', '/logs'), 'signed_out');
        await assertRefused(call('get', '/teams'), 'forbidden');
        await assertRefused(call('get', '/nothing'), 'not_found');
    });
};
