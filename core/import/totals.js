// A reading in brief, for a screen that can't hold every row.
const MOST_REASONS = 500;
const MOST_LINES_PER_REASON = 100;

export const totalsOf = ({ checkIns, logs, skipped }) => {
    const records = [...checkIns, ...logs];
    const distinct = (valueOf) => [...new Set(records.map(valueOf))];
    const dates = distinct(({ date }) => date).sort();
    return {
        checkIns: checkIns.length,
        logs: logs.length,
        skipped: skipped.length,
        athletes: distinct(({ athleteId, athlete }) => athleteId ?? athlete).length,
        athleteIds: distinct(({ athleteId }) => athleteId).filter(Boolean),
        firstDate: dates[0] ?? null,
        lastDate: dates.at(-1) ?? null,
    };
};

/** `{ reason, count, lines }`, so that a thousand lines of one kind don't hide the odd one out. */
export const groupSkipped = (skipped) => {
    const groups = new Map();
    for (const { line, reason } of skipped) {
        if (!groups.has(reason)) groups.set(reason, { reason, count: 0, lines: [] });
        const group = groups.get(reason);
        group.count += 1;
        if (group.count <= MOST_LINES_PER_REASON) group.lines.push(line);
    }
    return [...groups.values()].slice(0, MOST_REASONS);
};
