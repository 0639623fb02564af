import { latestOfTrends } from '@plimsoll/core';
import { fetchAnalytics, fetchAthlete } from '../api/insights.js';
import { useSnapshot } from './useSnapshot.js';

export const useAthlete = (athleteId) =>
    useSnapshot(`athlete/${athleteId}`, (api) => fetchAthlete(api, athleteId));

const onlyItsDay = ({ checkIns, logs, results: _results, trends, ...figures }) => {
    const isThatDay = ({ date }) => date === figures.date;
    return {
        ...figures,
        trends: latestOfTrends(trends, 1),
        checkIns: checkIns.filter(isThatDay).reverse(),
        logs: logs.filter(isThatDay).reverse(),
    };
};

/** One day of an athlete. Each that the coach steps through is cached, so the rest is dropped. */
export const useAthleteDay = (athleteId, date) =>
    useSnapshot(`athlete/${athleteId}/${date}`, (api) =>
        fetchAthlete(api, athleteId, date).then(onlyItsDay),
    );

export const useAnalytics = (teamId, days) =>
    useSnapshot(teamId && `analytics/${teamId}/${days}`, (api) =>
        fetchAnalytics(api, teamId, days),
    );
