import { randomUUID } from 'node:crypto';
import { isLive } from '@plimsoll/core';
import { TODAY } from '../support/testServer.js';

export const aLog = (fields) => ({
    id: randomUUID(),
    date: TODAY,
    type: 'training',
    minutes: 60,
    rpe: 5,
    ...fields,
});

export const aCheckIn = (fields) => ({
    date: TODAY,
    kind: 'daily',
    sleep: 4,
    energy: 4,
    soreness: 3,
    mood: 5,
    source: 'phone',
    ...fields,
});

export const anEntry = (text, fields) => ({
    id: randomUUID(),
    date: TODAY,
    tags: [],
    body: { type: 'doc', content: [{ type: 'paragraph', content: [{ type: 'text', text }] }] },
    ...fields,
});

export const textOf = ({ body }) => body.content[0].content[0].text;

export const onServer = async (person, collection) =>
    (await person.get(`/${collection}`)).items.filter(isLive);
