import { useCallback, useRef, useState } from 'react';
import { usePrompts, useWorkspace } from '../context/appContexts.js';
import { failureText } from '../i18n/format.js';
import { useRefreshAll } from './useSync.js';

const PLAN_CODES = ['plan_limit', 'plan_required'];

/** Shows a failure where it belongs: the upgrade sheet, a field of `form`, or else a notice. */
export const useReportFailure = (form) => {
    const { notify, offerUpgrade } = usePrompts();
    return useCallback(
        (failure) => {
            const { code, fields = {}, limit, feature } = failure;
            const onForm = Object.keys(fields).filter(
                (name) => form?.getValues(name) !== undefined,
            );
            for (const name of onForm) form.setError(name, { message: fields[name] });
            if (PLAN_CODES.includes(code)) offerUpgrade({ limit, feature });
            else if (onForm.length === 0 && code !== 'signed_out')
                notify(failureText(failure), 'bad');
        },
        [form, notify, offerUpgrade],
    );
};

/**
 * Wraps what a button does. The answer ignores taps while it is busy, reports any failure to the
 * user, and resolves with whether it worked; `onDone` gets the result.
 */
export const useQuickAction = (perform, { form, onDone, onBusy } = {}) => {
    const reportFailure = useReportFailure(form);
    // State would still be stale on a second tap in the same frame.
    const running = useRef(false);

    return async (...values) => {
        if (running.current) return false;
        running.current = true;
        onBusy?.(true);
        try {
            const result = await perform(...values);
            await onDone?.(result, ...values);
            return true;
        } catch (failure) {
            reportFailure(failure);
            return false;
        } finally {
            running.current = false;
            onBusy?.(false);
        }
    };
};

/** The same as `run`, for a button that shows when it `isBusy`. */
export const useAction = (perform, options) => {
    const [isBusy, onBusy] = useState(false);
    return { run: useQuickAction(perform, { ...options, onBusy }), isBusy };
};

/** An action that needs the server: `call(api, ...values)`. What is on screen refreshes after it. */
export const useServerAction = (call, options) => {
    const { api } = useWorkspace();
    const refreshAll = useRefreshAll();
    return useAction(async (...values) => {
        const answer = await call(api, ...values);
        refreshAll();
        return answer;
    }, options);
};
