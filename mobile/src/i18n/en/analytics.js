export default {
    title: 'Advanced analytics',
    tools: {
        Analytics: {
            title: 'Advanced analytics',
            detail: 'Team trends, correlations and 14-day forecasts',
        },
        Export: { title: 'Export', detail: 'Wellness, results or training load as a CSV file' },
        Import: {
            title: 'Import',
            detail: 'Past check-ins and sessions, from a spreadsheet',
        },
    },
    noAthletes: 'Trends and forecasts appear once athletes join and log their training.',
    trend: {
        title: 'Readiness against load',
        overDays: 'Team average over {{days}} days',
        onDay: 'Team average on {{day}}',
        load: 'Daily load',
        explanation:
            'The line is the average readiness of those who checked in, and the bars are the average load per athlete. Readiness often dips after a heavy day: watch whether it comes back. Tap a day to read its figures.',
    },
    links: {
        title: 'Wellness and next-day load',
        caption: 'Correlation, from −1 to +1',
        explanation:
            "Each check-in is paired with that athlete's load on the following day, once that day is over; n counts the pairs. A link shows that two things move together, not that one causes the other.",
        pairs: 'n = {{n}}',
        tooFew: 'Needs {{needed}} check-ins with a finished day after them.',
        noVariance: 'The answers or the loads never vary, so there is nothing to compare.',
        none: 'No clear link.',
        more: '{{strength}}: {{better}} goes with more load next day.',
        less: '{{strength}}: {{better}} goes with less load next day.',
        strengths: { weak: 'Weak', moderate: 'Moderate', strong: 'Strong' },
        better: {
            sleep: 'better sleep',
            energy: 'higher energy',
            soreness: 'feeling less sore',
            mood: 'a better mood',
        },
    },
    forecast: {
        title: 'Performance forecast',
        peak_zero: 'Highest today',
        peak: 'Peaks {{day}}',
        change: 'in 14 days',
        noLogs: 'No forecast until they log a session',
        byThen: 'by then',
        notEntered: 'Not entered',
    },
};
