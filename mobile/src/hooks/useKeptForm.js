import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts, useWorkspace } from '../context/appContexts.js';
import { useLeaveGuard } from './useLeaveGuard.js';
import { useFormId, useSchemaForm } from './useSchemaForm.js';

/** A screen's form whose changes last until they are saved or discarded, even if the app is ended. */
export const useKeptForm = (collection, schema, { id: givenId, ...start }) => {
    const { name: screen, params: { draft, ...params } = {} } = useRoute();
    const { formDrafts } = useWorkspace();
    const id = useFormId(draft?.id ?? givenId);
    const form = useSchemaForm(schema, { ...start, ...draft?.fields });
    const hasChanges = form.formState.isDirty || Boolean(draft);

    const keep = useEffectEvent(() =>
        formDrafts.keep({ id, collection, fields: form.getValues(), screen, params }),
    );
    const { subscribe } = form;
    useEffect(() => {
        if (!hasChanges) return undefined;
        keep();
        const stop = subscribe({ formState: { values: true }, callback: () => keep() });
        return () => {
            stop();
            formDrafts.drop(id);
        };
    }, [hasChanges, subscribe, formDrafts, id]);

    return { id, form, hasChanges, leave: useLeaveGuard(hasChanges) };
};

/** Opens the forms that had unsaved changes when the app was ended, or its session was. */
export const useReopenForms = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formDrafts } = useWorkspace();
    const { notify } = usePrompts();

    const reopen = useEffectEvent((drafts) => {
        for (const { screen, params, id, fields } of drafts)
            navigation.dispatch(StackActions.push(screen, { ...params, draft: { id, fields } }));
        if (drafts.length > 0) notify(t('common.changesKept'));
    });
    useEffect(() => {
        // If the disk can't be read, they wait for the next start.
        formDrafts.leftBehind().then(
            (drafts) => reopen(drafts),
            () => {},
        );
    }, [formDrafts]);
};
