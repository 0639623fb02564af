// What many screens compute from the records, computed once for all of them.
import { assignmentStatus, HISTORY_PARTS } from '@plimsoll/core';
import { shallow } from 'zustand/vanilla/shallow';

const recordsOf = (collection) => (view) => view[collection];

const derivedFrom = (selectors, compute) => {
    let last;
    return (view) => {
        const inputs = selectors.map((select) => select(view));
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
    history: derivedFrom(
        Object.entries(HISTORY_PARTS).map(([name, partFrom]) =>
            derivedFrom([recordsOf(name)], partFrom),
        ),
        (...parts) => Object.assign({}, ...parts),
    ),
    assignments: derivedFrom([recordsOf('assignments'), recordsOf('logs')], withStatuses),
});
