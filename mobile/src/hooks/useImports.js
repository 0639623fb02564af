import { importTooLarge, LIMITS, Refusal } from '@plimsoll/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchImporters, fetchImports, sendImport, undoImport } from '../api/spreadsheets.js';
import { useServices } from '../context/appContexts.js';
import { useAction, useServerAction } from './useAction.js';
import { useSnapshot } from './useSnapshot.js';

export const usePastImports = () => useSnapshot('imports', fetchImports);

export const useImporters = (isWanted) =>
    useSnapshot(isWanted && 'importers', fetchImporters, { withProgress: true });

export const useUndoImport = (options) => useServerAction(undoImport, options);

/** Opens the file picker, and answers with `{ text, fileName }`, or with why the file is no use. */
export const useFileChoice = ({ onFile, onRefusal }) => {
    const { t } = useTranslation();
    const { filePicker } = useServices();
    return useAction(async () => {
        const picked = await filePicker.pick();
        if (!picked) return undefined;
        if (picked.size > LIMITS.importBytes) return onRefusal(importTooLarge());
        const text = await picked.readText().catch(() => null);
        if (text === null) return onRefusal(new Refusal('invalid', t('importing.notText')));
        // Not every source knows a file's size beforehand.
        if (text.length > LIMITS.importBytes) return onRefusal(importTooLarge());
        return onFile({ text, fileName: picked.name });
    });
};

/** `run(id, file)` imports. `sent` is the share of the file that has been uploaded. */
export const useSendImport = ({ onRefusal, ...options }) => {
    const [sent, setSent] = useState(0);
    const action = useServerAction((api, id, file) => {
        setSent(0);
        return sendImport(api, id, file, setSent).catch((failure) => {
            if (failure.isRefusal) onRefusal();
            throw failure;
        });
    }, options);
    return { ...action, sent };
};
