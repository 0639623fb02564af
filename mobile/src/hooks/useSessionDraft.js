import { effortSchema, sessionDraftSchema } from '@plimsoll/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../api/http.js';
import { sendBatch } from '../api/planning.js';
import { usePrompts, useWorkspace } from '../context/appContexts.js';
import { formatDate } from '../i18n/format.js';
import { useServerAction } from './useAction.js';
import { useLeaveGuard } from './useLeaveGuard.js';
import { useExpectedLoads, useRecipients } from './useRecipients.js';
import { useLocalValue } from './useSavedValue.js';
import { useFormId, useSchemaForm } from './useSchemaForm.js';

const EFFORT_FIELDS = ['plannedRpe', 'plannedMinutes'];
const BLANK = { plannedRpe: null, plannedMinutes: null, note: null, weeks: 1 };

// The server copies its own version of the template, so an edit must get there first.
const useSendBatch = (options) => {
    const { queue, sync } = useWorkspace();
    const isUnsent = (id) => queue.store.getState().waiting.some(({ write }) => write.id === id);
    return useServerAction(async (api, batch) => {
        if (isUnsent(batch.templateId)) await sync.run();
        if (isUnsent(batch.templateId)) throw new ApiError();
        return sendBatch(api, batch);
    }, options);
};

/** An assignment in the making. A template starts at the RPE and minutes that it last had. */
export const useSessionDraft = ({ teamId, members, start }) => {
    const { t } = useTranslation();
    const { notify } = usePrompts();
    const id = useFormId();
    const [lastEfforts, setLastEfforts] = useLocalValue('lastEfforts', {});
    const form = useSchemaForm(sessionDraftSchema, {
        ...BLANK,
        ...lastEfforts[start.templateId],
        ...start,
    });
    const [date, plannedRpe, plannedMinutes] = useWatch({
        control: form.control,
        name: ['date', ...EFFORT_FIELDS],
    });
    const effort = effortSchema.safeParse({ plannedRpe, plannedMinutes }).data;
    const loads = useExpectedLoads(teamId, date);
    const { chosen, hasChanges, ...people } = useRecipients(members, {
        effort,
        loadsById: loads.data,
    });
    const leave = useLeaveGuard(form.formState.isDirty || hasChanges);

    const handleSent = (stored, sent) => {
        const details = { name: stored.name, day: formatDate(stored.date, 'weekday') };
        // They differ if an earlier try reached the server and only its answer was lost.
        const isAsSent = ['templateId', 'date', ...EFFORT_FIELDS].every(
            (field) => stored[field] === sent[field],
        );
        if (isAsSent) notify(t('planner.assign.done', details));
        else notify(t('planner.assign.already', details), 'caution');
        leave();
        return setLastEfforts({ ...lastEfforts, [sent.templateId]: effort });
    };
    const send = useSendBatch({ form, onDone: handleSent });

    const handleValid = (fields) => {
        if (chosen.length === 0) return notify(t('planner.assign.nobody'), 'bad');
        if (chosen.some(({ isLightened, impact }) => isLightened && !impact))
            return notify(t('impact.neededToLighten'), 'bad');
        const athleteIds = chosen.length < members.length ? chosen.map((one) => one.id) : null;
        const adjustments = chosen
            .filter(({ own }) => own)
            .map((one) => ({ ...one.own, athleteId: one.id }));
        return send.run({ ...fields, id, teamId, athleteIds, adjustments });
    };

    return {
        ...people,
        form,
        date,
        effort,
        loads,
        chosen,
        isSending: send.isBusy,
        handleAssign: form.handleSubmit(handleValid, () => notify(t('common.checkFields'), 'bad')),
        /** Figures that the coach has typed stay. */
        recallEffort: (templateId, formerId) => {
            for (const field of EFFORT_FIELDS) {
                if (form.getValues(field) === (lastEfforts[formerId]?.[field] ?? null))
                    form.setValue(field, lastEfforts[templateId]?.[field] ?? null, {
                        shouldValidate: form.formState.isSubmitted,
                    });
            }
        },
    };
};
