import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startOpenIdIssuer } from '@plimsoll/dev/server/openIdIssuer.js';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { assertRefused } from '../../test/support/assertRefused.js';
import { serverForTests } from '../../test/support/testServer.js';
import { createIdTokenVerifier } from './idTokens.js';

const server = await serverForTests();
const forger = await startOpenIdIssuer();
after(forger.close);

const issue = (claims) => server.issuer.issueToken({ sub: randomUUID(), ...claims });
const present = async (idToken, platform = 'apple') =>
    server.nobody.call('post', '/auth/sign-in', { platform, idToken: await idToken });
const userFor = async (claims, platform) => (await present(issue(claims), platform)).body.user;

test('a subject returns to its account, on its own platform only', async () => {
    const { id } = await userFor({ sub: '001' });
    assert.equal((await userFor({ sub: '001' })).id, id);
    assert.notEqual((await userFor({ sub: '001' }, 'google')).id, id);
});

test('a verified address links to its account, and the link outlives the address', async () => {
    const { id, email } = await server.newAthlete();
    assert.equal((await userFor({ email, email_verified: true }, 'google')).id, id);
    assert.equal(
        (await userFor({ sub: '002', email: email.toUpperCase(), email_verified: 'true' })).id,
        id,
    );
    assert.equal((await userFor({ sub: '002' })).id, id);
});

test("an unverified address neither opens its owner's account nor is kept", async () => {
    const { id, email } = await server.newAthlete();
    for (const flag of [false, 'false', undefined]) {
        const user = await userFor({ email, email_verified: flag });
        assert.notEqual(user.id, id);
        assert.equal(user.email, null);
    }
});

const BAD_TOKENS = {
    'signed with another key': async () => forger.issueToken(decodeJwt(await issue())),
    'with no signature': async () => new UnsecuredJWT(decodeJwt(await issue())).encode(),
    'that has expired': () => issue({ exp: 1 }),
    'that never expires': () => issue({ exp: undefined }),
    'for another app': () => issue({ aud: 'another.app' }),
    'from another issuer': () => issue({ iss: 'another issuer' }),
    'with no subject': () => issue({ sub: undefined }),
    'that is plain text': () => 'hello',
};

for (const [kind, make] of Object.entries(BAD_TOKENS)) {
    test(`a token ${kind} is refused`, () => assertRefused(present(make()), 'invalid', 'idToken'));
}

test("when the issuer's keys can't be fetched, the user is not blamed", async () => {
    const verify = createIdTokenVerifier(
        forger.issuers.map((issuer) => ({ ...issuer, keysUrl: `${issuer.keysUrl}/gone` })),
    );
    await assert.rejects(
        verify({ platform: 'apple', idToken: await forger.issueToken({ sub: '003' }) }),
        { code: 'unavailable' },
    );
});
