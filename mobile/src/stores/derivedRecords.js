// What many screens compute from the records, computed once for all of them.
import { assignmentStatus, buildHistory } from '@plimsoll/core';
import { shallow } from 'zustand/vanilla/shallow';

const derivedFrom = (collections, compute) => {
    let last;
    return (view) => {
        const inputs = collections.map((collection) => view[collection]);
        if (!shallow(last?.inputs, inputs)) last = { inputs, value: compute(...inputs) };
        return last.value;
    };
};

const withStatuses = (assignments, logs) => {
    const loggedIds = new Set(logs.map(({ assignmentId }) => assignmentId));
    return assignments.map((assignment) => {
        const status = assignmentStatus({
            skipped: assignment.skipped,
            logged: loggedIds.has(assignment.id),
        });
        return status === assignment.status ? assignment : { ...assignment, status };
    });
};

/** Selectors for the record view's store. */
export const createSelectors = () => ({
    history: derivedFrom(['logs', 'check-ins', 'rest-days'], (logs, checkIns, restDays) =>
        buildHistory({ logs, checkIns, restDays }),
    ),
    assignments: derivedFrom(['assignments', 'logs'], withStatuses),
});
