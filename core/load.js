export const SESSION_TYPES = ['training', 'competition'];

export const loadOf = ({ rpe, minutes }) => rpe * minutes;

export const plannedLoadOf = ({ plannedRpe, plannedMinutes }) =>
    loadOf({ rpe: plannedRpe, minutes: plannedMinutes });

/** `logged` is true exactly while a log points at the assignment. */
export const assignmentStatus = ({ logged, skipped }) => {
    if (logged) return 'done';
    return skipped ? 'skipped' : 'assigned';
};

/** The assignments that forecasts count. */
export const stillDue = (assignments, today) =>
    assignments.filter(({ status, date }) => status === 'assigned' && date >= today);
