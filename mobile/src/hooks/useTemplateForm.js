import { LIMITS, recordSchema } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePrompts, useStores, useWorkspace } from '../context/appContexts.js';
import { nameOfEntry } from '../stores/queue.js';
import { useAction } from './useAction.js';
import { useKeptForm } from './useKeptForm.js';
import { useTemplates } from './useTemplates.js';

/** Drops whole characters from the end of `name` until `word(name)` is short enough. */
const fittingName = (name, word) =>
    word(name).length <= LIMITS.name
        ? word(name)
        : fittingName([...name].slice(0, -1).join(''), word);

/** The session builder's form. Edits are queued; what the plan may refuse waits for the server. */
export const useTemplateForm = ({ id: givenId, values, refused }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { clock } = useStores();
    const { writer, queue } = useWorkspace();
    const { confirm, notify } = usePrompts();
    const { templates, isFull } = useTemplates();
    const storedAs = (wanted) => templates.find((template) => template.id === wanted);

    const startId = givenId ?? refused?.write.id;
    const { name = '', exercises = [] } = { ...storedAs(startId), ...values, ...refused?.write };
    const { id, form, hasChanges, leave } = useKeptForm(
        'templates',
        recordSchema('templates', clock.now()),
        { id: startId, name, exercises },
    );
    const stored = storedAs(id);

    const save = useAction(async (fields, goOn) => {
        const write = stored && !stored.readOnly ? writer.save : writer.saveOnline;
        await write('templates', { ...fields, id });
        notify(t('builder.saved'));
        leave(() => goOn(id));
        if (refused) await queue.dismiss(nameOfEntry(refused));
    });

    const remove = useAction(async () => {
        if (!(await confirm(t('builder.deleteQuestion', { returnObjects: true })))) return;
        await writer.remove('templates', id);
        notify(t('builder.deleted'));
        leave();
    });

    const handleDuplicate = () => {
        const original = form.getValues();
        const copyName = fittingName(original.name, (kept) => t('builder.copyOf', { name: kept }));
        // Unsaved changes stay open beneath the copy.
        const open = hasChanges ? navigation.push : navigation.replace;
        open('SessionBuilder', { values: { ...original, name: copyName } });
    };

    return {
        form,
        isStored: Boolean(stored),
        isBeyondPlan: stored ? stored.readOnly : isFull,
        isSaving: save.isBusy,
        /** A handler that saves, and then calls `goOn(id)`. */
        saveThen: (goOn) =>
            form.handleSubmit(
                (fields) => save.run(fields, goOn),
                () => notify(t('common.checkFields'), 'bad'),
            ),
        handleDelete: remove.run,
        handleDuplicate,
    };
};
