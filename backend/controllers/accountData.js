import { Readable } from 'node:stream';
import { dayInZone, isoTime, SYNCED_COLLECTIONS } from '@plimsoll/core';
import { OWN_LISTS } from '../models/accountData.js';
import { pagesOfRecords } from '../models/recordPages.js';
import { getAccount } from './account.js';

const camelCase = (name) => name.replace(/-(.)/g, (_, letter) => letter.toUpperCase());

// An athlete's copy of a workout names its coach, who is someone else.
const lineOf = ({ coachId: _coachId, ...item }) => `\n  ${JSON.stringify(item)}`;

async function* listText(name, pages) {
    let separator = '';
    yield `,\n"${name}": [`;
    for await (const page of pages) {
        if (page.length === 0) continue;
        yield separator + page.map(lineOf).join(',');
        separator = ',';
    }
    yield ']';
}

async function* dataText(db, account, now) {
    yield `{\n"exportedAt": "${isoTime(now)}",\n"account": ${JSON.stringify(account)}`;
    for (const collection of SYNCED_COLLECTIONS)
        yield* listText(camelCase(collection), pagesOfRecords(db, collection, account.id));
    for (const [name, list] of Object.entries(OWN_LISTS))
        yield* listText(name, [await list(db, account.id)]);
    yield '\n}\n';
}

/** One JSON object, with a record on each line. It is read from the database as it is sent. */
export const downloadAccountData = async (context, request) => {
    const account = await getAccount(context, request);
    const now = context.clock();
    return {
        fileName: `plimsoll-data-${dayInZone(now, account.timeZone)}.json`,
        stream: Readable.from(dataText(context.db, account, now), { objectMode: false }),
    };
};
