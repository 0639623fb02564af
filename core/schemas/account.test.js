import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codeRequestSchema, phoneField, profileSchema, signInSchema } from './account.js';

test('a phone number is read as people write it, but needs its country code', () => {
    for (const typed of [
        '+44 7700 900123',
        '0044 7700-900.123',
        '+44 (0)7700 900123',
        '\u202a+44 7700\u2011900123\u202c',
    ]) {
        assert.equal(phoneField.parse(typed), '+447700900123');
    }
    assert.match(phoneField.safeParse('07700 900123').error.message, /country code/);
});

test('a code goes to exactly one address', () => {
    assert.ok(codeRequestSchema.safeParse({}).error);
    assert.ok(
        codeRequestSchema.safeParse({ email: 'ada@example.com', phone: '+447700900123' }).error,
    );
});

test('a code may be typed in groups', () => {
    const requestId = '6ba7b810-9dad-11d1-80b4-00c04fd430c8';
    assert.equal(signInSchema.parse({ requestId, code: ' 012 345' }).code, '012345');
});

test('a profile is trimmed, and its roles have one order', () => {
    assert.deepEqual(
        profileSchema.parse({ displayName: ' Ada ', sport: 'Judo', roles: ['coach', 'athlete'] }),
        { displayName: 'Ada', sport: 'Judo', roles: ['athlete', 'coach'] },
    );
});
