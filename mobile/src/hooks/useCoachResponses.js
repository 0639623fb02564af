import { dayOnDevice, repliesToShow } from '@plimsoll/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { fetchReplies } from '../api/brief.js';
import { useStores } from '../context/appContexts.js';
import { useForeground } from './useForeground.js';
import { useLocalValue } from './useSavedValue.js';
import { useSnapshot } from './useSnapshot.js';

const NO_RESPONSES = [];
const NONE_SHOWN = {};

/** What the athlete's coaches have seen lately, and the `replies` among that which are current. */
export const useCoachResponses = (today) => {
    const responses = useSnapshot('replies', fetchReplies).data?.items ?? NO_RESPONSES;
    const [firstShownOn, remember] = useLocalValue('repliesShownOn', NONE_SHOWN);
    const { clock } = useStores();
    const isFocused = useIsFocused();

    const noteShown = () => {
        // Android goes on fetching in a pocket, where nobody reads the reply.
        if (!isFocused || AppState.currentState !== 'active') return;
        const times = responses.map(({ repliedAt }) => repliedAt).filter(Boolean);
        if (times.every((time) => time in firstShownOn)) return;
        // Not `today`, which is still yesterday as the app wakes.
        const day = dayOnDevice(clock.now());
        const days = times.map((time) => [time, firstShownOn[time] ?? day]);
        // With a full disk the reply merely stays a day longer.
        remember(Object.fromEntries(days)).catch(() => {});
    };
    const handleChange = useEffectEvent(noteShown);
    useEffect(() => handleChange(), [responses, isFocused]);
    useForeground(noteShown);

    return { responses, replies: repliesToShow(responses, firstShownOn, today) };
};
