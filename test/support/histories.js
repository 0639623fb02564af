import { addDays, buildHistory } from '@plimsoll/core';

/** The day on which `historyOf` ends. */
export const DAY = '2027-01-12';

export const times = (count, value) => Array(count).fill(value);

/** One record for each value, on consecutive days that end on `last`. Null leaves a gap. */
export const endingOn = (last, values, fieldsOf) =>
    values.flatMap((value, index) =>
        value === null
            ? []
            : { date: addDays(last, index + 1 - values.length), ...fieldsOf(value) },
    );

export const historyOf = ({ loads = [], readiness = [] }) =>
    buildHistory({
        logs: endingOn(DAY, loads, (load) => ({ load })),
        checkIns: endingOn(DAY, readiness, (score) => ({ kind: 'daily', readiness: score })),
    });

/** 28 daily loads whose ACWR is exactly `thousandths / 1000`. */
export const loadsAt = (thousandths) => [4000 - thousandths, ...times(26, null), thousandths];
