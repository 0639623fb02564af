import { groupBy, resultGroupKey, takesRecord } from '@plimsoll/core';
import { useMemo } from 'react';
import { useWaitingWrites } from './useSync.js';

// One athlete's rounds of one event. The stored PR stays unless a waiting mark beats or replaces it.
const settleRounds = (lines) => {
    if (!lines.some(({ pending }) => pending)) return lines;
    let [{ record }] = lines;
    let holder = lines.find(({ isPr, value }) => isPr && value === record?.value);
    for (const line of lines) {
        if (!takesRecord(line, record)) continue;
        record = { value: line.value, date: line.date, betterIs: (record ?? line).betterIs };
        holder = line;
    }
    return lines.map((line) => ({ ...line, record, isPr: line === holder }));
};

/** A competition's entries, with the marks that are still on this phone laid over them. */
export const useMeetLines = (entries) => {
    const waiting = useWaitingWrites('entry-results');
    return useMemo(() => {
        const lines = entries.map((entry) => {
            if (!waiting.has(entry.id)) return entry;
            const { value = null, status = null, updatedAt } = waiting.get(entry.id);
            return { ...entry, value, status, updatedAt, pending: true };
        });
        const rounds = groupBy(lines, (line) => `${line.athleteId} ${resultGroupKey(line)}`);
        const settled = new Map(
            [...rounds.values()].flatMap(settleRounds).map((line) => [line.id, line]),
        );
        return lines.map(({ id }) => settled.get(id));
    }, [entries, waiting]);
};
