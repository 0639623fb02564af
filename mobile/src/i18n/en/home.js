export default {
    greeting: {
        morning: 'Morning, {{name}}',
        afternoon: 'Afternoon, {{name}}',
        evening: 'Evening, {{name}}',
    },
    readiness: {
        prompt: 'Check in to see readiness.',
        promptHint: 'Four quick questions on how you feel.',
        checkIn: 'Check in',
        edit: 'Edit check-in',
        outOf: 'of 100',
        score: 'Readiness {{readiness}} of 100',
        noScore: 'No readiness yet',
    },
    workload: {
        provisional: 'Provisional: your first 28 days are not complete yet.',
        lastNight: 'Last night: {{acwr}} ({{zone}}). It reads lower until you train today.',
        afterWorkout: "After today's workout: {{acwr}}",
        noLogs: 'Log your sessions, and in 21 days this shows how your last week compares with your last four.',
        countdown_one: 'Keep logging: your ratio appears tomorrow.',
        countdown_other: 'Keep logging: your ratio appears in {{count}} days.',
        noRecentLogs: 'No sessions in the last 28 days. Log one to bring your ratio back.',
    },
};
