/**
 * What is typed in the journal is never lost. Every edit goes to disk as a draft, and a draft goes
 * only when its text is in the queue, or when the user deletes it.
 *
 * A draft is `{ id, date, body, tags, basedOn, replaces? }`. `basedOn` is the fingerprint of the
 * text that it grew from, and `replaces` names the refused write that it puts right.
 */
import { isBlankEntry, isLive, recordSchema, Refusal } from '@plimsoll/core';
import { v4 as newId, v5 as uuidV5 } from 'uuid';
import { nameOfEntry } from './queue.js';
import { valuesUnder } from './savedValues.js';
import { takeTurns } from './takeTurns.js';

export const JOURNAL = 'journal-entries';

const PREFIX = 'journalDraft/';
const BLANK = { body: { type: 'doc', content: [{ type: 'paragraph' }] }, tags: [] };

// One line of saves for each sign-in: the editor and the background work may ask at once.
const turns = new WeakMap();

const fingerprintOf = (entry) =>
    isLive(entry) ? uuidV5(JSON.stringify([entry.id, entry.body]), uuidV5.URL) : null;

const fieldsOf = ({ id, date, body, tags }) => ({ id, date, body, tags });

const draftOf = (entry, base) => ({ ...fieldsOf(entry), basedOn: fingerprintOf(base) });

export const draftsAmong = (values) => valuesUnder(PREFIX, values);

export const createJournalDrafts = ({ local, cache, view, queue, writer, clock, onCopied }) => {
    if (!turns.has(local)) turns.set(local, takeTurns());
    const inTurn = turns.get(local);
    const find = (id) => local.get(PREFIX + id);
    const keep = (draft) => local.set(PREFIX + draft.id, draft);
    const drop = (id) => local.set(PREFIX + id, undefined);
    const stored = (id) => view.versionOf(JOURNAL, id);
    const problemWith = (draft) =>
        recordSchema(JOURNAL, clock.now()).safeParse(draft).error?.issues[0].message;

    const reopen = (refused) => {
        const { write } = refused;
        const [draft, entry, replaces] = [find(write.id), stored(write.id), nameOfEntry(refused)];
        if (draft?.replaces === replaces) return draft;
        const isOvertaken = draft || entry?.updatedAt > write.updatedAt;
        return { ...draftOf(write, entry), replaces, ...(isOvertaken && { id: newId() }) };
    };

    // Text that another device wrote since the draft began has never been in this editor.
    const copyUnseenText = async (draft) => {
        const entry = stored(draft.id);
        const id = fingerprintOf(entry);
        if ([null, draft.basedOn, fingerprintOf(draft)].includes(id)) return;
        await writer.save(JOURNAL, { ...fieldsOf(entry), id });
        onCopied();
    };

    const save = async (id) => {
        await cache.loadAll();
        const draft = find(id);
        if (!draft || isBlankEntry(draft)) return drop(id);
        const problem = problemWith(draft);
        if (problem) throw new Refusal('invalid', problem);
        await copyUnseenText(draft);
        await writer.save(JOURNAL, fieldsOf(draft)).catch((failure) => {
            // With a full disk, the server is the only place where the text can outlast the app.
            writer.saveOnline(JOURNAL, fieldsOf(draft)).catch(() => {});
            throw failure;
        });
        await queue.dismiss(draft.replaces);
        const latest = find(id);
        return latest === draft ? drop(id) : keep({ ...latest, basedOn: fingerprintOf(draft) });
    };

    const saveInTurn = (id) => inTurn(() => save(id));

    return {
        keep,
        problemWith,

        /** Rejects, and leaves the draft, if it breaks a rule or the disk is full. */
        save: saveInTurn,

        saveAll: () =>
            Promise.allSettled(draftsAmong(local.store.getState()).map(({ id }) => saveInTurn(id))),

        /** What an editor starts from. Nothing is kept until it is edited. */
        open: ({ id = newId(), refused, date }) => {
            if (refused) return reopen(refused);
            const entry = stored(id);
            return find(id) ?? draftOf(isLive(entry) ? entry : { ...BLANK, id, date }, entry);
        },

        /** The draft that follows `before`, which may have been saved since the editor made it. */
        edit: (before, changes) => {
            const entry = stored(before.id);
            const rebased = () =>
                fingerprintOf(entry) === fingerprintOf(before) ? draftOf(entry, entry) : before;
            return { ...before, ...changes, basedOn: (find(before.id) ?? rebased()).basedOn };
        },

        remove: (draft) =>
            inTurn(async () => {
                if (isLive(stored(draft.id))) await writer.remove(JOURNAL, draft.id);
                await queue.dismiss(draft.replaces);
                await drop(draft.id);
            }),
    };
};
