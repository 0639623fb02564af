/**
 * Gives each of a rest's cues once. They belong to the app's own timers while it is in front, and to
 * the system's notifications while it isn't, never to both. A cue whose moment has passed is dropped.
 */
import { REST_WARNING_SECONDS, restCuesAfter } from '@plimsoll/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, AppState, Vibration } from 'react-native';
import { useServices } from '../context/appContexts.js';
import { useRestTimer } from './useRestTimer.js';

// One buzz, then several. Android reads the pattern as pause and buzz in turn; iOS has one length of
// buzz, 400 ms, and reads every number as the time from one to the next.
const VIBRATIONS = { warning: 400, over: [0, 600, 600, 600] };

const AWAY_STATES = ['background', 'inactive'];

const notificationId = (kind) => `restTimer-${kind}`;

export const useRestTimerCues = () => {
    const { t } = useTranslation();
    const { notifications } = useServices();
    const { rest } = useRestTimer();

    useEffect(() => {
        let timers = [];
        const wordsFor = (kind) => t(`restTimer.cues.${kind}`, { seconds: REST_WARNING_SECONDS });

        const cueHere = ({ kind, at }) =>
            setTimeout(() => {
                Vibration.vibrate(VIBRATIONS[kind]);
                AccessibilityInfo.announceForAccessibility(wordsFor(kind));
            }, at - Date.now());

        const cueAway = ({ kind, at }) => {
            const message = { id: notificationId(kind), title: wordsFor(kind), body: rest.label };
            return notifications.schedule({ ...message, data: { type: 'restTimer' } }, at);
        };

        const handOver = (appState) => {
            const isAway = AWAY_STATES.includes(appState);
            const cues = rest ? restCuesAfter(rest, Date.now()) : [];
            for (const timer of timers) clearTimeout(timer);
            timers = isAway ? [] : cues.map(cueHere);
            const handing =
                rest && isAway
                    ? Promise.all(cues.map(cueAway))
                    : notifications.cancel(Object.keys(VIBRATIONS).map(notificationId));
            // If the system refuses, nobody is looking, and the countdown is still right on return.
            handing.catch(() => {});
        };

        handOver(AppState.currentState);
        const subscription = AppState.addEventListener('change', handOver);
        // Notifications stay scheduled: Android unmounts the app when it is closed mid-rest.
        return () => {
            subscription.remove();
            for (const timer of timers) clearTimeout(timer);
        };
    }, [rest, notifications, t]);
};
