/**
 * Whole answers of the server, such as a team's matrix, kept so that they can be read offline. Each
 * key holds `{ data, fetchedAt, isFetching, error }`. They can hold other people's health data, so
 * one goes after 7 days, or as soon as the server refuses it. One under `own/` is about the user
 * alone, and has no time limit.
 */
import { MS_PER_DAY } from '@plimsoll/core';
import { createStore } from 'zustand/vanilla';
import { isSameJson } from './isSameJson.js';

const KEEP_MS = 7 * MS_PER_DAY;

const withRecord = (value, record) => {
    if (Array.isArray(value)) return value.map((item) => withRecord(item, record));
    if (typeof value !== 'object' || value === null) return value;
    if (value.id === record.id) return { ...value, ...record };
    return Object.fromEntries(
        Object.entries(value).map(([key, inner]) => [key, withRecord(inner, record)]),
    );
};

export const createSnapshots = ({ folder, api, clock }) => {
    // Whatever is on screen fetches again when `revision` moves.
    const store = createStore(() => ({ entries: {}, revision: 0 }));
    const latestRequests = new Map();
    const heardAt = new Map();
    const entries = () => store.getState().entries;
    const update = (key, change) =>
        store.setState({ entries: { ...entries(), [key]: { ...entries()[key], ...change } } });

    const keep = async (key, { data, fetchedAt }) => {
        const held = entries()[key]?.data;
        const saved = { data: isSameJson(held, data) ? held : data, fetchedAt };
        update(key, saved);
        // The answer is on screen; a full disk only means that it won't be there offline.
        await folder.write({ [key]: saved }).catch(() => {});
    };

    const forget = async (isDoomed) => {
        const keys = Object.keys(entries()).filter(
            (key) => entries()[key].data && isDoomed(key, entries()[key]),
        );
        for (const key of keys) update(key, { data: undefined, fetchedAt: undefined });
        await folder.remove(keys).catch(() => {});
    };

    const hasExpired = (key, { fetchedAt }) =>
        !key.startsWith('own/') && clock.now() - fetchedAt > KEEP_MS;

    const loaded = folder
        .read()
        .then(async (saved) => {
            const isFresh = (entry) => !hasExpired(...entry);
            store.setState({ entries: Object.fromEntries(saved.filter(isFresh)) });
            await folder.remove(saved.filter((entry) => !isFresh(entry)).map(([key]) => key));
        })
        .catch(() => {});

    const invalidate = () => {
        forget(hasExpired);
        store.setState(({ revision }) => ({ revision: revision + 1 }));
    };

    const hear = (key, revision, data, fetchedAt = clock.now()) => {
        heardAt.set(key, revision);
        return data ? keep(key, { data, fetchedAt }) : forget((other) => other === key);
    };

    const fetchInto = async (key, fetch, request) => {
        await loaded;
        update(key, { isFetching: true });
        const askedAt = clock.mark();
        const { data, error } = await fetch(api).then(
            (answer) => ({ data: answer }),
            (failure) => ({ error: failure }),
        );
        const isLatest = latestRequests.get(key) === request && latestRequests.delete(key);
        // An overtaken answer still counts while nothing newer has come: the signal may have gone.
        const isNewest = isLatest || request.revision > (heardAt.get(key) ?? -1);
        const saving =
            isNewest && (!error || error.isRefusal) && hear(key, request.revision, data, askedAt());
        if (isLatest) update(key, { isFetching: false, error });
        await saving;
    };

    return {
        store,
        invalidate,

        /** Calls for one key share a request, unless something has changed since it went out. */
        refresh: (key, fetch) => {
            const { revision } = store.getState();
            if (latestRequests.get(key)?.revision !== revision) {
                const request = { revision };
                latestRequests.set(key, request);
                request.done = fetchInto(key, fetch, request);
            }
            return latestRequests.get(key).done;
        },

        /** Puts the server's answer to a queued write in place of the record with its id. */
        patch: async (key, record) => {
            await loaded;
            const { data, fetchedAt } = entries()[key] ?? {};
            if (latestRequests.delete(key)) update(key, { isFetching: false });
            await hear(key, store.getState().revision, withRecord(data, record), fetchedAt);
            invalidate();
        },

        /** For athletes and teams that the coach no longer has. */
        forgetMentionsOf: async (ids) => {
            await forget((key, { data }) => {
                const text = key + JSON.stringify(data);
                return ids.some((id) => text.includes(id));
            });
            invalidate();
        },
    };
};
