import { fitnessOn } from './fitness.js';
import { readinessOn } from './history.js';
import { guidanceFor } from './readiness.js';
import { workloadOn } from './workload.js';

/** The answer of `GET /today`, which the phone also computes for the watch. */
export const summariseDay = (history, date, assignments) => {
    const readiness = readinessOn(history, date);
    return {
        date,
        readiness,
        guidance: guidanceFor(readiness),
        ...workloadOn(history, date),
        ...fitnessOn(history, date),
        assignments: assignments.filter((assignment) => assignment.date === date),
    };
};
