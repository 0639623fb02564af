import assert from 'node:assert/strict';
import { test } from 'node:test';
import axios from 'axios';
import { createMemoryApi } from './index.js';

const connect = () => {
    const api = createMemoryApi({ clock: () => Date.parse('2027-01-12T09:00:00Z') });
    const headers = { Authorization: `Bearer ${api.signUp().token}` };
    return { api, http: axios.create({ adapter: api.adapter, headers }) };
};

test("it carries the token and the query, and answers with the clock's date", async () => {
    const { http } = connect();
    const { data, headers } = await http.get('/timer-presets', { params: { cursor: null } });
    assert.deepEqual([data.items.length, headers.date], [3, 'Tue, 12 Jan 2027 09:00:00 GMT']);
    const later = await http.get('/timer-presets', { params: { cursor: data.cursor } });
    assert.deepEqual(later.data.items, []);
});

test('a refusal has a response, and a dead network has none', async () => {
    const { api, http } = connect();
    await assert.rejects(
        http.put('/me', { roles: [] }),
        ({ response }) => response.data.code === 'invalid',
    );
    api.offline = true;
    await assert.rejects(
        http.get('/me'),
        ({ code, response }) => code === 'ERR_NETWORK' && !response,
    );
});
