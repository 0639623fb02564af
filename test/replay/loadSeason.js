import { mapInParallel } from './mapInParallel.js';

// By date, as they happened. It also spreads parallel writes over the athletes' locks.
const byDate = (rows) => rows.toSorted((a, b) => a.date.localeCompare(b.date));

/** Puts the season's athletes on one Elite coach's team, and sends their rows through the API. */
export const loadSeason = async (server, season) => {
    const coach = await server.newCoach({ tier: 'elite' });
    const team = await coach.createTeam();
    const athletes = new Map();
    for (const name of new Set(
        Object.values(season)
            .flat()
            .map(({ athlete }) => athlete),
    )) {
        athletes.set(name, await server.newAthlete({ team, displayName: name }));
    }

    await mapInParallel(byDate(season.sessions), ({ athlete, date, rpe, minutes }) =>
        athletes.get(athlete).log({ date, rpe, minutes }),
    );
    await mapInParallel(
        byDate(season.wellness),
        ({ athlete, hours_slept: hoursSlept, ...answers }) =>
            athletes.get(athlete).checkIn({ ...answers, hoursSlept }),
    );
    return { coach, team, athletes };
};
