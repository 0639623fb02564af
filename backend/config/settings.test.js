import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from './settings.js';

const REQUIRED = {
    DATABASE_URL: 'postgres://127.0.0.1/plimsoll',
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'plimsoll@example.com',
};

test('by default the server stays on loopback, and trusts no proxy and no issuer', () => {
    const { host, port, proxyHops, issuers } = readSettings({ ...REQUIRED, PORT: '' });
    assert.deepEqual([host, port, proxyHops, issuers], ['127.0.0.1', 3000, 0, []]);
});

test('spaces and line ends around a value are not part of it', () => {
    const { port, smtpUrl } = readSettings({
        ...REQUIRED,
        SMTP_URL: `${REQUIRED.SMTP_URL}\r`,
        PORT: ' ',
    });
    assert.deepEqual([port, smtpUrl], [3000, REQUIRED.SMTP_URL]);
});

test('client ids turn on their platform alone', () => {
    const { issuers } = readSettings({ ...REQUIRED, GOOGLE_CLIENT_IDS: 'one, two' });
    assert.deepEqual(
        issuers.map(({ platform, audience }) => [platform, audience]),
        [['google', ['one', 'two']]],
    );
});

for (const name of [
    ...Object.keys(REQUIRED),
    'PORT',
    'PROXY_HOPS',
    'DATABASE_CONNECTIONS',
    'LOG_LEVEL',
    'OPERATOR_EMAIL',
]) {
    test(`a malformed ${name} is named, and its value is not repeated`, () => {
        assert.throws(
            () => readSettings({ ...REQUIRED, [name]: 'hunter2' }),
            ({ message }) => message.startsWith(`${name} must`) && !message.includes('hunter2'),
        );
    });
}
