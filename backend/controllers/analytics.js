import {
    addDays,
    fitnessOn,
    FORECAST_DAYS,
    forecastSeries,
    lastDays,
    nextDayCorrelations,
    teamTrend,
} from '@plimsoll/core';
import { readAnswers, readCarriedFitness } from '../models/analytics.js';
import { readPlannedLoads } from '../models/assignments.js';
import { listComingCompetitions } from '../models/competitions.js';
import { readHistories } from '../models/histories.js';
import { openTeamView } from './teams.js';

const forecastFor = ({ id, displayName, date, history, planned }) => {
    if (history.firstLogDay === null)
        return { id, displayName, date, performance: null, forecast: null };
    return {
        id,
        displayName,
        date,
        performance: fitnessOn(history, date).performance,
        forecast: forecastSeries(history, date, planned).map(({ performance }) => performance),
    };
};

const studyWindow = async (db, { ids, members, days, earliest, latest }) => {
    const [answers, histories, planned] = await Promise.all([
        readAnswers(db, ids, days[0], latest),
        // An athlete's today can be two dates ahead of the coach's.
        readHistories(db, members, { loadDays: days.length + 2, checkInDays: 0 }),
        readPlannedLoads(db, ids, earliest, addDays(latest, FORECAST_DAYS)),
    ]);
    const athletes = members.map(({ id, displayName, date }) => ({
        id,
        displayName,
        date,
        planned: planned.get(id),
        history: Object.assign(histories.get(id), { checkIns: answers.get(id) }),
    }));
    return {
        athletes,
        trend: { days, ...teamTrend(athletes, days.at(-1), days.length) },
        correlations: nextDayCorrelations(athletes, days[0]),
    };
};

export const getAnalytics = async (context, request) => {
    const { db } = context;
    const { team, date, members } = await openTeamView(context, request);
    const days = lastDays(date, request.query.days);
    const ids = members.map(({ id }) => id);
    const todays = [...new Set([date, ...members.map((member) => member.date)])].sort();
    const [earliest, latest] = [todays[0], todays.at(-1)];

    // Summing two years of load is the slowest part, so the rest is done while it runs.
    const [carried, { athletes, ...figures }, competitions] = await Promise.all([
        readCarriedFitness(db, ids, addDays(earliest, -1)),
        studyWindow(db, { ids, members, days, earliest, latest }),
        listComingCompetitions(db, team.id, earliest, addDays(latest, FORECAST_DAYS)),
    ]);
    for (const { id, history } of athletes) history.carried = carried.get(id);
    return {
        date,
        ...figures,
        competitions,
        athletes: athletes.map(forecastFor),
    };
};
