import { repliesToShow } from '@plimsoll/core';
import { useEffect } from 'react';
import { fetchReplies } from '../api/brief.js';
import { useLocalValue } from './useSavedValue.js';
import { useSnapshot } from './useSnapshot.js';

const NO_RESPONSES = [];
const NONE_SHOWN = {};

/** What the athlete's coaches have seen lately, and the `replies` among that which are current. */
export const useCoachResponses = (today) => {
    const responses = useSnapshot('replies', fetchReplies).data?.items ?? NO_RESPONSES;
    const [firstShownOn, remember] = useLocalValue('repliesShownOn', NONE_SHOWN);

    useEffect(() => {
        const times = responses.map(({ repliedAt }) => repliedAt).filter(Boolean);
        if (times.every((time) => time in firstShownOn)) return;
        const days = times.map((time) => [time, firstShownOn[time] ?? today]);
        // With a full disk the reply merely stays a day longer.
        remember(Object.fromEntries(days)).catch(() => {});
    }, [responses, firstShownOn, remember, today]);

    return { responses, replies: repliesToShow(responses, firstShownOn, today) };
};
