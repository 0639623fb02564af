import { randomUUID } from 'node:crypto';
import { putRecord } from '@plimsoll/backend/controllers/records/write.js';
import { admit } from '@plimsoll/backend/controllers/signIn.js';
import { foldText, isoTime, writeSchema } from '@plimsoll/core';
import axios from 'axios';
import { demoAddress } from './logins.js';

/** Signs a demo user up. They then act through the API, so the club obeys every rule that users do. */
export const signUpActor = async ({ url, context }, { name, ...profile }) => {
    const email = demoAddress(foldText(name).split(' ')[0]);
    const { token, user } = await admit(context, { email });
    const api = axios.create({
        baseURL: `${url}/v1`,
        headers: { Authorization: `Bearer ${token}` },
        proxy: false,
    });
    api.interceptors.response.use(({ data }) => data);
    await api.put('/me', { displayName: name, sport: 'Athletics', ...profile });

    const { get, put, post } = api;
    // Thousands of records, so these skip the trip over HTTP.
    const write = (collection, { id = randomUUID(), ...fields }) => {
        const now = context.clock();
        const body = writeSchema(collection, now).parse({ ...fields, updatedAt: isoTime(now) });
        return putRecord(collection)(context, { user, params: { id }, body });
    };
    return { id: user.id, name, email, token, ...profile, get, put, post, write };
};
