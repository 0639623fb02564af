// A team's assignments, as the sessions and days that a coach thinks in.
import { addDays, dayRange } from './days.js';
import { plannedLoadOf } from './load.js';
import { groupBy, mean, sum } from './statistics.js';

const withStatus = (assignments, wanted) => assignments.filter(({ status }) => status === wanted);

const meanPerAthlete = (assignments, loadOf) =>
    mean(
        [...groupBy(assignments, ({ athleteId }) => athleteId).values()].map((own) =>
            sum(own.map(loadOf)),
        ),
    );

/** Loads are per athlete: planned over all who were asked, and actual over those who have logged. */
const outcomeOf = (assignments) => {
    const done = withStatus(assignments, 'done');
    return {
        total: assignments.length,
        done: done.length,
        skipped: withStatus(assignments, 'skipped').length,
        plannedLoad: meanPerAthlete(assignments, plannedLoadOf),
        actualLoad: meanPerAthlete(done, ({ actualLoad }) => actualLoad),
    };
};

/** Once some have done a session, its planned load is theirs, so that like is set beside like. */
const sessionOf = (batch, assignments) => {
    const [{ batchId, date, name, plannedRpe, plannedMinutes }] = assignments;
    const plan = { id: batchId, date, name, plannedRpe, plannedMinutes, ...batch };
    const outcome = outcomeOf(assignments);
    // Those who had done a session before it moved stay on its old day.
    const movedTo = plan.date === date ? null : plan.date;
    return {
        ...plan,
        ...outcome,
        plannedLoad:
            mean(withStatus(assignments, 'done').map(plannedLoadOf)) ?? plannedLoadOf(plan),
        date,
        movedTo,
        isOpen: !movedTo && outcome.done < outcome.total,
        assignments,
    };
};

/** What one athlete has in place of a session's RPE, minutes and note, or null if nothing. */
export const ownEffort = (theirs, session) => {
    const differing = ['plannedRpe', 'plannedMinutes', 'note'].filter(
        (field) => theirs[field] && theirs[field] !== session[field],
    );
    return differing.length > 0
        ? Object.fromEntries(differing.map((field) => [field, theirs[field]]))
        : null;
};

/** How far a done assignment's load lies above (or below) its plan. */
export const percentFromPlan = (assignment) =>
    Math.round((assignment.actualLoad / plannedLoadOf(assignment) - 1) * 100);

/** Seven days from `monday`, each with its outcome and its `sessions`. */
export const plannedWeek = ({ items, batches }, monday) => {
    const byDate = groupBy(items, ({ date }) => date);
    const batchesById = new Map(batches.map((batch) => [batch.id, batch]));
    return dayRange(monday, addDays(monday, 6)).map((date) => {
        const assignments = byDate.get(date) ?? [];
        const sessions = [...groupBy(assignments, ({ batchId }) => batchId)].map(([id, held]) =>
            sessionOf(batchesById.get(id), held),
        );
        return { date, sessions, ...outcomeOf(assignments) };
    });
};
