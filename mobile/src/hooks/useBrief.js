import { reportIn, startOfMonth } from '@plimsoll/core';
import {
    fetchBrief,
    fetchRecentCheckIns,
    fetchResponses,
    markAllSeen,
    saveResponse,
    sendReminders,
} from '../api/brief.js';
import { useServerAction } from './useAction.js';
import { useSnapshot } from './useSnapshot.js';

export const useBrief = (teamId) =>
    useSnapshot(teamId && `brief/${teamId}`, (api) => fetchBrief(api, teamId));

export const useRecentCheckIns = (athleteId) =>
    useSnapshot(`check-ins/${athleteId}`, (api) => fetchRecentCheckIns(api, athleteId));

/** The coach's own response to a check-in. A month's check-ins share one request. */
export const useResponse = (athleteId, checkIn) => {
    const month = startOfMonth(checkIn.date);
    const { data, error } = useSnapshot(`responses/${athleteId}/${month}`, (api) =>
        fetchResponses(api, athleteId, month),
    );
    return {
        response: data?.items.find(({ checkInId }) => checkInId === checkIn.id),
        canRespond: Boolean(data) && !error,
    };
};

/** `run()` marks the check-in seen as it is on screen, and `run(reply)` also replies. */
export const useRespond = (athleteId, checkIn, options) =>
    useServerAction(
        (api, reply) =>
            saveResponse(api, athleteId, checkIn.id, { report: reportIn(checkIn), reply }),
        options,
    );

export const useRemind = (teamId, options) =>
    useServerAction((api) => sendReminders(api, teamId), options);

export const useMarkAllSeen = (teamId, options) =>
    useServerAction((api, unseen) => markAllSeen(api, teamId, unseen), options);
