import { recordSchema } from '@plimsoll/core';
import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePrompts, useStores, useWorkspace } from '../context/appContexts.js';
import { nameOfEntry } from '../stores/queue.js';
import { useQuickAction } from './useAction.js';
import { useKeptForm } from './useKeptForm.js';

/**
 * A screen's form for one queued record. It starts from `blank`, then the `record` being edited,
 * then the route's `values` param; the route's `refused` param is a queue entry to put right.
 * `toWrite(fields)` may change what is saved.
 * `handleSave` and `handleDelete(question)` go back once the write is on disk.
 */
export const useRecordForm = (collection, { blank, record, schema, toWrite, onSaved }) => {
    const { t } = useTranslation();
    const { values, refused } = useRoute().params ?? {};
    const { clock } = useStores();
    const { writer, queue } = useWorkspace();
    const { confirm, notify } = usePrompts();

    const start = { ...blank, ...record, ...values, ...refused?.write };
    const { id, form, hasChanges, leave } = useKeptForm(
        collection,
        schema ?? recordSchema(collection, clock.now()),
        Object.fromEntries(['id', ...Object.keys(blank)].map((name) => [name, start[name]])),
    );

    const save = useQuickAction(async (fields) => {
        const saved = await writer.save(collection, {
            ...(toWrite ? toWrite(fields) : fields),
            id,
        });
        leave();
        onSaved?.(saved);
        if (refused) await queue.dismiss(nameOfEntry(refused));
    });
    const remove = useQuickAction(() => writer.remove(collection, id), { onDone: () => leave() });

    return {
        form,
        hasChanges,
        handleSave: form.handleSubmit(
            (fields) => save(fields),
            () => notify(t('common.checkFields'), 'bad'),
        ),
        handleDelete: async (question) =>
            (await confirm({ action: t('common.delete'), ...question })) && remove(),
    };
};
