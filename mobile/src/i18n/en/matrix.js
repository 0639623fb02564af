export default {
    silent: 'No recent check-in',
    columns: { athlete: 'Athlete', workload: 'ACWR, zone' },
    workload: '{{acwr}} {{zone}}',
    lastNight: 'Last night {{acwr}} ({{zone}})',
    provisional: 'Provisional ACWR',
    ahead: 'Already {{date}} there: readiness {{readiness}}',
    cell: '{{day}}: {{readiness}}',
    emptyCell: '{{day}}: no check-in',
    trend: {
        title: 'Team readiness',
        caption: '{{checkedIn}} of {{total}} checked in',
        explanation:
            "Each day's mean among those who checked in. It moves more when few have, as early in the day.",
    },
    key: {
        title: 'How to read this',
        bands: { good: '75+', caution: '50–74', bad: '0–49' },
        high: 'High risk: ACWR above 1.5, or a 3-day mean readiness under 50.',
        moderate: 'Moderate: ACWR above 1.3, or the latest readiness under 65.',
        silent: 'No recent check-in: none in 3 days, so only their load is known.',
        acwr: "ACWR compares the last 7 days' load with the 4-week average. It appears 21 days after the first log, and is provisional until there are 28.",
    },
    noAthletes:
        'Once athletes join and check in, their week shows here, sorted by who needs you most.',
    reasons: {
        acwr_high: 'ACWR is {{acwr}}: the last 7 days are {{percent}}% above their 4-week average.',
        acwr_caution: '$t(matrix.reasons.acwr_high)',
        mean_readiness: 'Readiness averaged {{readiness}} over the last 3 days, which is under 50.',
        latest_readiness: 'Their latest readiness is {{readiness}}, which is under 65.',
        silent: 'No check-in in the last 3 days, so their readiness is unknown.',
        none: 'Neither their load nor their recent readiness stands out.',
    },
};
