// What an athlete did and has planned, day by day.
import { addDays, addMonths, dayRange, startOfMonth, startOfWeek } from './days.js';
import { earliestFirst } from './personalRecords.js';
import { sum } from './statistics.js';

/** The month around `date` as weeks from Monday to Sunday, with null for other months' days. */
export const monthGrid = (date) => {
    const first = startOfMonth(date);
    const last = addDays(addMonths(first, 1), -1);
    return dayRange(startOfWeek(first), last)
        .filter((_, index) => index % 7 === 0)
        .map((monday) =>
            dayRange(monday, addDays(monday, 6)).map((day) =>
                day >= first && day <= last ? day : null,
            ),
        );
};

/** In the order in which they were made. */
export const recordsOn = (records, date) =>
    records.filter((record) => record.date === date).sort(earliestFirst);

/**
 * The month's totals, and its grid with each day's counts. A workout that is done counts through its
 * log, on the day that it was done.
 */
export const monthDiary = ({ logs, assignments }, date) => {
    const month = date.slice(0, 7);
    const [logged, assigned] = [logs, assignments].map((records) =>
        records.filter((record) => record.date.startsWith(month)),
    );
    const countsOn = (day) => {
        const workouts = recordsOn(assigned, day);
        return {
            date: day,
            logged: recordsOn(logged, day).length,
            planned: workouts.filter(({ status }) => status === 'assigned').length,
            skipped: workouts.filter(({ status }) => status === 'skipped').length,
        };
    };
    return {
        sessions: logged.length,
        load: sum(logged.map(({ load }) => load)),
        weeks: monthGrid(date).map((week) => week.map((day) => day && countsOn(day))),
    };
};

/** The log of a workout that went as planned. One that is done early is dated today. */
export const logOfWorkout = ({ id, date, plannedMinutes, plannedRpe, exercises }, today) => ({
    assignmentId: id,
    type: 'training',
    date: date < today ? date : today,
    minutes: plannedMinutes,
    rpe: plannedRpe,
    exercises: exercises.length > 0 ? exercises : null,
});

/** The logs with exercises that came before this one, latest first. A new log is its day's last. */
export const exerciseLogsBefore = (logs, { id, date, createdAt }) => {
    const isEarlier = (other) =>
        createdAt ? earliestFirst(other, { id, date, createdAt }) < 0 : other.date <= date;
    return logs
        .filter((other) => other.exercises?.length > 0 && other.id !== id && isEarlier(other))
        .sort((a, b) => earliestFirst(b, a));
};
