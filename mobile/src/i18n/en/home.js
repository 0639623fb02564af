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
    personal: {
        below: 'Below your usual {{usual}}.',
        within: 'Close to your usual {{usual}}.',
        above: 'Above your usual {{usual}}.',
        drop: '{{item}} is {{value}}, usually {{usual}}.',
        lowest: '{{item}} is your lowest item today.',
        // A low score for soreness would read as little of it.
        drop_soreness: 'You are more sore than usual.',
        lowest_soreness: 'Soreness takes most off your score today.',
        learning_one: 'Your usual appears with your next check-in.',
        learning_other: 'Your usual appears in {{count}} more check-ins.',
    },
    warnings: {
        pain: 'Pain: {{place}}. Leave out what hurts, and have it looked at if it lasts.',
        pain_urgent: 'Pain: {{place}}. Have it looked at before you train.',
        illness: "You feel ill. Put rest first, and don't train with a fever.",
        lowest_answer_one:
            '{{items}} is at 1. Go gently today, and tell someone you trust if it stays there.',
        lowest_answer_other:
            '{{items}} are at 1. Go gently today, and tell someone you trust if they stay there.',
        high_load:
            'Your ACWR is above 1.5: a much harder week than you are used to. Think about easing off.',
        high_load_lastNight:
            'Your ACWR was above 1.5 last night: a much harder week than you are used to. Think about easing off.',
    },
    coach: {
        seenBy: 'Seen by {{names}}',
        replied: '{{name}} replied',
        repliedEarlier: '{{name}}, on your check-in of {{day}}',
    },
    yesterday: {
        title: 'Did you train yesterday?',
        hint: 'Nothing is logged. Your answer keeps your ACWR true.',
        assigned: '{{name}} was planned, and nothing is logged.',
        rested: 'Rested',
        trained: 'Trained',
        skip: 'Skip this question',
        noted: 'Yesterday is noted as a rest day.',
    },
    workload: {
        importHistory: 'Import your past training',
        provisional: 'Provisional: your first 28 days are not complete yet.',
        lastNight: 'Last night: {{acwr}} ({{zone}}).',
        lastNight_higher: 'Last night: {{acwr}} ({{zone}}). It reads lower until you train today.',
        afterWorkout: "After today's workout: {{acwr}}",
        noLogs: 'Log your sessions, and in 21 days this shows how your last week compares with your last four.',
        countdown_one: 'Keep logging: your ratio appears tomorrow.',
        countdown_other: 'Keep logging: your ratio appears in {{count}} days.',
        noRecentLogs: 'No sessions in the last 28 days. Log one to bring your ratio back.',
    },
};
