import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { describeApi, OPEN_API_FILE } from './describe.js';

test('docs/openapi.json is current: `npm run openapi` writes it', () => {
    assert.deepEqual(JSON.parse(readFileSync(OPEN_API_FILE)), describeApi());
});

test("an operation carries its route's own limits", () => {
    const { parameters, requestBody } = describeApi().paths['/v1/logs/{id}'].put;
    const { properties, required } = requestBody.content['application/json'].schema;
    assert.deepEqual(
        parameters.map(({ name }) => name),
        ['id'],
    );
    assert.deepEqual(properties.rpe, { type: 'integer', minimum: 1, maximum: 10 });
    assert.deepEqual(required, ['date', 'type', 'minutes', 'rpe', 'updatedAt']);
});
