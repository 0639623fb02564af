import { recordIdFor, stampAfter } from '@plimsoll/core';
import { sendWrite } from '../api/records.js';
import { takeTurns } from './takeTurns.js';

export const createWriter = ({ userId, api, clock, cache, queue, view, sync }) => {
    const inTurn = takeTurns();

    const stamped = (collection, change, version) => {
        const id = recordIdFor(collection, userId, change);
        const updatedAt = stampAfter(view.versionOf(collection, id) ?? version, clock.now());
        // Through JSON, so that the screen shows what the disk and the server will get.
        return JSON.parse(JSON.stringify({ ...change, id, updatedAt }));
    };

    const enqueue = async (collection, change, { snapshot, version } = {}) => {
        await cache.loadAll();
        const write = stamped(collection, change, version);
        await queue.add({ collection, write, snapshot, clockOffset: clock.offset() });
        // Not at once, so that the screen is drawn before the request is made.
        setTimeout(sync.run);
        return view.versionOf(collection, write.id) ?? write;
    };

    return {
        /**
         * Resolves with the record once the write is on disk. For a record that lives in a snapshot,
         * give that snapshot's key and the version being edited.
         */
        save: (collection, fields, options) => inTurn(() => enqueue(collection, fields, options)),

        remove: (collection, id, options) =>
            inTurn(() => enqueue(collection, { id, deleted: true }, options)),

        /** For a new record that counts against a limit: resolves only if the server takes it. */
        saveOnline: (collection, fields) =>
            sync.between(async () => {
                const stored = await sendWrite(api, collection, stamped(collection, fields));
                await cache.keep(collection, [stored]);
                return stored;
            }),
    };
};
