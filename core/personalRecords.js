import { groupBy } from './statistics.js';
import { foldText } from './text.js';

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

export const eventMatches = (event, search) =>
    eventKey(foldText(event)).includes(eventKey(foldText(search)));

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

/** The direction that `others` give this event and unit, if any of them has both. */
export const settledBetterIs = (others, result) => {
    const key = resultGroupKey(result);
    return others.find((other) => resultGroupKey(other) === key)?.betterIs;
};

/**
 * Whether a result that goes from `before` to `after` can be settled against the athlete's PRs
 * alone. The other results matter only when a PR itself changes, or an event's direction may.
 */
export const settlesAgainstRecords = (records, before, after) =>
    !before?.isPr && (after.deleted || settledBetterIs(records, after) === after.betterIs);

/** By how much `value` is better than the record's: negative where it is worse. */
export const marginOver = (record, value) =>
    record.betterIs === 'lower' ? record.value - value : value - record.value;

/** Whether a result that is not stored yet will take the PR from `record`. */
export const takesRecord = ({ value, date }, record) =>
    value != null && (!record || (marginOver(record, value) || ascending(record.date, date)) > 0);

/**
 * Settled results by event and unit, the most recent first. `results` are oldest first, `marks` are
 * those with a value, and `best` is the PR.
 */
export const groupResults = (all) =>
    [...groupBy([...all].sort(earliestFirst), resultGroupKey)]
        .map(([key, results]) => {
            const { event, unit, betterIs } = results.at(-1);
            const marks = results.filter(({ value }) => value !== null);
            return {
                key,
                event,
                unit,
                betterIs,
                results,
                marks,
                best: marks.find(({ isPr }) => isPr),
            };
        })
        .sort((a, b) => earliestFirst(b.results.at(-1), a.results.at(-1)));

/** The marks that were a PR in their day, of a group's marks in order. */
export const progressionOf = (marks) => {
    const records = [];
    for (const mark of marks) if (takesRecord(mark, records.at(-1))) records.push(mark);
    return records;
};
