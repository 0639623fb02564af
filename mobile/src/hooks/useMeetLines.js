import { byName, groupBy, resultGroupKey, takesRecord } from '@plimsoll/core';
import { useMemo } from 'react';
import { useWaitingWrites } from './useSync.js';

/** Each athlete's rounds of each event. */
const roundsOf = (lines) => [
    ...groupBy(lines, (line) => `${line.athleteId} ${resultGroupKey(line)}`).values(),
];

const settleRounds = (rounds) => {
    if (!rounds.some(({ pending }) => pending)) return rounds;
    const { betterIs } = rounds[0].record ?? rounds[0];
    let record = rounds.some(({ isPr }) => isPr) ? rounds[0].earlierRecord : rounds[0].record;
    let holder;
    // The stored PR goes first, so that it keeps a tie.
    for (const line of [...rounds].sort((a, b) => Boolean(b.isPr) - Boolean(a.isPr))) {
        if (!takesRecord(line, record)) continue;
        record = { value: line.value, date: line.date, betterIs };
        holder = line;
    }
    return rounds.map((line) => ({ ...line, record, isPr: line === holder }));
};

/** A competition's entries by name, with the marks that are still on this phone laid over them. */
export const useMeetLines = (entries) => {
    const waiting = useWaitingWrites('entry-results');
    return useMemo(() => {
        const lines = byName(entries).map((entry) => {
            if (!waiting.has(entry.id)) return entry;
            const { value = null, status = null, updatedAt } = waiting.get(entry.id);
            return { ...entry, value, status, updatedAt, pending: true };
        });
        const settled = new Map(
            roundsOf(lines)
                .flatMap(settleRounds)
                .map((line) => [line.id, line]),
        );
        return lines.map(({ id }) => settled.get(id));
    }, [entries, waiting]);
};
