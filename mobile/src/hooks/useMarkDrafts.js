/**
 * What a coach has typed on a meet's sheet and not yet saved, by entry. It is kept outside the rows,
 * which a long list unmounts. A readable mark is queued when its box, the screen or the app is
 * left; an unreadable one stays, and leaving asks first.
 */
import { formatMark, markText, parseMark } from '@plimsoll/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { createStore, useStore } from 'zustand';
import { usePrompts, useWorkspace } from '../context/appContexts.js';
import { useReportFailure } from './useAction.js';
import { competitionKey } from './useCompetitions.js';
import { useLeaveGuard } from './useLeaveGuard.js';

/** Why a draft can't be read, if it can't. Its event's unit may have changed since it was typed. */
export const faultIn = (draft, { unit }) =>
    draft?.text.trim() ? parseMark(draft.text, unit).error : undefined;

export const useMarkDrafts = (competitionId, lines) => {
    const { t } = useTranslation();
    const { writer } = useWorkspace();
    const { confirm } = usePrompts();
    const reportFailure = useReportFailure();
    const [store] = useState(() => createStore(() => ({})));
    useLeaveGuard(
        useStore(store, (drafts) => lines.some((line) => faultIn(drafts[line.id], line))),
    );

    const queueDraft = async (line, { text, label }) => {
        const { id, date, unit, displayName: name } = line;
        const mark = parseMark(text, unit);
        if (markText({ ...mark, unit }) === markText(line)) return;
        const options = {
            snapshot: competitionKey(competitionId),
            version: line.updatedAt && line,
        };
        if (!mark.error) {
            // The label and date are for the Sync screen, should the server refuse the mark.
            const shown = t('competitions.sheet.queued', {
                label,
                mark: formatMark({ ...mark, unit }),
            });
            await writer.save('entry-results', { ...mark, id, unit, date, label: shown }, options);
        } else if (
            await confirm(t('competitions.sheet.clearQuestion', { returnObjects: true, name }))
        ) {
            await writer.remove('entry-results', id, options);
        }
    };

    const commit = async (line) => {
        const typed = store.getState()[line.id];
        if (!typed || typed.isSaving) return;
        const put = (draft) => store.setState({ [line.id]: draft });
        if (faultIn(typed, line)) return put({ ...typed, wasLeft: true });

        const saving = { ...typed, isSaving: true };
        put(saving);
        const left = await queueDraft(line, typed).catch((failure) => {
            reportFailure(failure);
            return typed;
        });
        if (store.getState()[line.id] === saving) put(left);
    };

    const commitReadable = useEffectEvent(() => {
        for (const line of lines) {
            const draft = store.getState()[line.id];
            if (draft && !parseMark(draft.text, line.unit).error) commit(line);
        }
    });
    useEffect(() => {
        // A box keeps its focus in a pocketed phone, where the system may end the app.
        const subscription = AppState.addEventListener(
            'change',
            (state) => state === 'background' && commitReadable(),
        );
        return () => {
            subscription.remove();
            commitReadable();
        };
    }, []);

    return {
        store,
        commit,
        type: ({ id }, label, text) => store.setState({ [id]: { text, label } }),
    };
};
