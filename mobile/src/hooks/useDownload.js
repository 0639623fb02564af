import { REFUSAL_STATUS } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../api/http.js';
import { useServices, useWorkspace } from '../context/appContexts.js';
import { useAction } from './useAction.js';
import { useRefreshAll } from './useSync.js';

// A download's answer goes to a file, so its status is all that there is to go by.
const codeOf = (status, feature) => {
    if (status === REFUSAL_STATUS.signed_out) return 'signed_out';
    if (status === REFUSAL_STATUS.not_found) return 'not_found';
    return feature && status === REFUSAL_STATUS.plan_required ? 'plan_required' : 'internal';
};

/**
 * An action that downloads a file and opens the share sheet. `describe(api, ...values)` gives
 * `{ url, headers, name, mimeType }`. `feature` is the paid feature that a 403 should offer.
 */
export const useDownload = (describe, { feature, ...options } = {}) => {
    const { t } = useTranslation();
    const { sharing } = useServices();
    const { api } = useWorkspace();
    const refreshAll = useRefreshAll();
    const failure = (code, cause) =>
        new ApiError({ data: { code, feature, message: t(`settings.download.${cause}`) } });

    return useAction(async (...values) => {
        const { status } = await sharing.shareDownload(describe(api, ...values)).catch(() => {
            throw failure('unavailable', 'interrupted');
        });
        if (status === 200) return;
        // The app's own calls then meet the same 401, or find the plan or the team that changed.
        refreshAll();
        const code = codeOf(status, feature);
        throw failure(code, code === 'not_found' ? 'gone' : 'failed');
    }, options);
};
