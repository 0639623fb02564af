import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signInByEmail } from '../support/athleteSteps.js';
import { appForTests } from '../support/browserTests.js';

const { server, open } = await appForTests();

test('acceptance check 1: a new athlete is asked to check in, and ACWR shows a dash', async () => {
    const phone = await open();
    await signInByEmail(phone, server, 'new@example.com');
    await phone.tap('Continue');
    for (const message of ['Choose a role.', 'Enter your name.', 'Enter your sport.'])
        await phone.see(message);
    await phone.tap(/^Athlete/);
    await phone.fill('Display name', 'Ada Lindqvist');
    await phone.fill('Sport', 'Rowing');
    await phone.tap('Continue');
    await phone.tap('Skip for now');

    await phone.see('Morning, Ada');
    await phone.see('Check in to see readiness.');
    await phone.within('Workload ratio (ACWR)').see('—');
});

test('a bad address, a wrong code and a used code are each explained, and stay as typed', async () => {
    const { email } = await server.newAthlete({ email: 'ingrid@example.com' });
    const phone = await open();
    await phone.tap('Continue with email');
    await phone.fill('Email address', 'ingrid@example');
    await phone.tap('Send code');
    await phone.see(/^Enter an email address/);

    await phone.fill('Email address', ' Ingrid@Example.com ');
    const answer = phone.page.waitForResponse('**/v1/auth/code');
    await phone.tap('Send code');
    const { requestId } = await (await answer).json();
    const code = server.smtp.lastCodeFor(email);
    await phone.fill('6-digit code', code === '000000' ? '000001' : '000000');
    await phone.see(/^That code isn't right/);

    await server.nobody.post('/auth/sign-in', { requestId, code });
    await phone.fill('6-digit code', code);
    await phone.see(/^That code no longer works/);
    assert.equal(await phone.field('6-digit code').inputValue(), code);

    await phone.tap('Send a new code');
    await phone.see('A new code is on its way.');
    await phone.fill('6-digit code', server.smtp.lastCodeFor(email));
    await phone.see('Morning, Ingrid');
});

test('a phone number signs in with a texted code, and a sender that is down says so', async () => {
    const phone = await open();
    await phone.tap('Continue with phone number');
    await phone.fill('Phone number', '+47 912 34 567');
    server.smsOutbox.isDown = true;
    await phone.tap('Send code');
    await phone.see(/^We couldn't send the text message/);

    server.smsOutbox.isDown = false;
    await phone.tap('Send code');
    await phone.see('Enter your code');
    const [{ to, text }] = server.smsOutbox.sent;
    assert.equal(to, '+4791234567');
    await phone.fill('6-digit code', text.match(/\d{6}/)[0]);
    await phone.see('Set up your profile');
});

test('platform sign-in refuses an expired or forged token, and opens the account of its address', async () => {
    const { email } = await server.newAthlete({ displayName: 'Sam Reyes' });
    const phone = await open(null, { controls: { platformAccount: email } });
    const expired = await server.issuer.issueToken({ sub: 'sam', exp: 1 });
    const forged = `${expired.slice(0, expired.lastIndexOf('.'))}.${'A'.repeat(86)}`;
    for (const [token, message] of [
        [expired, /has expired/],
        [forged, /couldn't be verified/],
    ]) {
        await phone.page.route('**/dev/id-token', (route) => route.fulfill({ body: token }), {
            times: 1,
        });
        await phone.tap('Continue with Apple');
        await phone.see(message);
    }
    await phone.tap('Continue with Apple');
    await phone.see('Morning, Sam');
});

test('only the ways to sign in that are set up are offered', async () => {
    const phone = await open(null, { controls: { without: ['platformSignIn'] } });
    await phone.see('Continue with phone number');
    assert.equal(await phone.control(/^Continue with/).count(), 2);
});
