import { dayOnDevice, daysBetween } from '@plimsoll/core';
import { useToday } from './useToday.js';

/** The midnights since a stale snapshot was fetched. Its "today" lies that many days back. */
export const useDaysOld = ({ fetchedAt }) => {
    const today = useToday();
    return fetchedAt ? Math.max(0, daysBetween(dayOnDevice(fetchedAt), today)) : 0;
};
