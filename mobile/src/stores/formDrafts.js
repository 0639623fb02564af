/**
 * A phone may end the app at any time that it is out of view, so a form with unsaved changes has a
 * draft on disk: `{ id, collection, fields, screen, params, keptAt }`.
 */
import { recordIdFor } from '@plimsoll/core';
import { valuesUnder } from './savedValues.js';

const PREFIX = 'formDraft/';

export const createFormDrafts = ({ userId, local, cache, view, clock }) => {
    // On a full disk the form still holds its fields, and its save reports the failure.
    const set = (id, draft) => local.set(PREFIX + id, draft).catch(() => {});
    const drop = (id) => set(id, undefined);
    const all = () => valuesUnder(PREFIX, local.store.getState());

    // The later edit wins, as between devices. This also covers a kill just after a save.
    const isOvertaken = ({ id, collection, fields, keptAt }) => {
        const recordId = recordIdFor(collection, userId, { ...fields, id });
        return Date.parse(view.versionOf(collection, recordId)?.updatedAt) >= keptAt;
    };

    return {
        keep: (draft) => set(draft.id, { ...draft, keptAt: clock.now() }),
        drop,
        dropAll: () => Promise.all(all().map(({ id }) => drop(id))),

        /** Oldest first. Ask before any form has opened. */
        leftBehind: async () => {
            const drafts = all().sort((a, b) => a.keptAt - b.keptAt);
            if (drafts.length > 0) await cache.loadAll();
            for (const { id } of drafts.filter(isOvertaken)) drop(id);
            return drafts.filter((draft) => !isOvertaken(draft));
        },
    };
};
