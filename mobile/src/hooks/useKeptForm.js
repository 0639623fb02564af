import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useWorkspace } from '../context/appContexts.js';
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
