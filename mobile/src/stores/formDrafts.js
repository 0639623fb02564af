/**
 * A phone may end the app at any time that it is out of view, so a form with unsaved changes has a
 * draft on disk: `{ id, collection, fields, screen, params, keptAt }`.
 */
import { PHONE_ONLY_FIELDS, recordIdFor } from '@plimsoll/core';
import { valuesUnder } from './savedValues.js';

const PREFIX = 'formDraft/';

export const createFormDrafts = ({ userId, local, cache, view, sync, clock }) => {
    // On a full disk the form still holds its fields, and its save reports the failure.
    const set = (id, draft) => local.set(PREFIX + id, draft).catch(() => {});
    const drop = (id) => set(id, undefined);
    const all = () => valuesUnder(PREFIX, local.store.getState());

    // The later edit wins, as between devices. This also covers a kill just after a save.
    const isOvertaken = ({ id, collection, fields, keptAt }) => {
        const recordId = recordIdFor(collection, userId, { ...fields, id });
        const { source, updatedAt } = view.versionOf(collection, recordId) ?? {};
        if (source === 'watch' && PHONE_ONLY_FIELDS.some((field) => fields[field] != null))
            return false;
        return Date.parse(updatedAt) >= keptAt;
    };

    return {
        keep: (draft) => set(draft.id, { ...draft, keptAt: clock.now() }),
        drop,
        dropAll: () => Promise.all(all().map(({ id }) => drop(id))),

        /** Oldest first. Ask before any form has opened. */
        leftBehind: async () => {
            const drafts = all().sort((a, b) => a.keptAt - b.keptAt);
            if (drafts.length === 0) return [];
            // A new sign-in starts with no records, and an edit needs its own.
            if (!cache.store.getState().cursors.all) await sync.run();
            await cache.loadAll();
            for (const { id } of drafts.filter(isOvertaken)) drop(id);
            return drafts.filter((draft) => !isOvertaken(draft));
        },
    };
};
