import { groupBy } from './statistics.js';

/** What a results sheet prints in place of a mark. */
export const NO_MARK_STATUSES = [
    'DNF',
    'DNS',
    'DNQ',
    'DQ',
    'FS',
    'NH',
    'NM',
    'ND',
    'NT',
    'FOUL',
    'SCR',
];

/** "100m" and "100 M" are one event. */
export const eventKey = (event) => event.toLowerCase().replace(/\s/g, '');

export const resultGroupKey = ({ event, unit }) => `${eventKey(event)} ${eventKey(unit)}`;

const ascending = (a, b) => Number(a > b) - Number(a < b);

export const earliestFirst = (a, b) =>
    ascending(a.date, b.date) || ascending(a.createdAt, b.createdAt) || ascending(a.id, b.id);

const lastEditedFirst = (a, b) => ascending(b.updatedAt, a.updatedAt) || ascending(a.id, b.id);

const settleGroup = (group) => {
    const [{ betterIs }] = [...group].sort(lastEditedFirst);
    const sign = betterIs === 'lower' ? 1 : -1;
    const [best] = group
        .filter(({ value }) => value !== null)
        .sort((a, b) => sign * (a.value - b.value) || earliestFirst(a, b));
    return group
        .filter((result) => result.betterIs !== betterIs || result.isPr !== (result === best))
        .map((result) => ({ ...result, betterIs, isPr: result === best }));
};

/**
 * Takes all of one athlete's results and returns those that must change, changed, so that each
 * event and unit has one direction (that of its last edit) and one PR (the earliest of the best).
 */
export const settlePersonalRecords = (results) =>
    [...groupBy(results, resultGroupKey).values()].flatMap(settleGroup);
