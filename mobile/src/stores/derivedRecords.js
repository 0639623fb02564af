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

const historyPart = (collection) => derivedFrom([recordsOf(collection)], HISTORY_PARTS[collection]);

const joined = (...parts) => derivedFrom(parts, (...values) => Object.assign({}, ...values));

/** Selectors for the record view's store. `training` is a history without its check-ins. */
export const createSelectors = () => {
    const training = joined(historyPart('logs'), historyPart('rest-days'));
    return {
        training,
        history: joined(training, historyPart('check-ins')),
        assignments: derivedFrom([recordsOf('assignments'), recordsOf('logs')], withStatuses),
    };
};
