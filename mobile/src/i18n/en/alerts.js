export default {
    title: 'Alerts',
    bell_zero: 'Alerts',
    bell_one: 'Alerts, {{count}} new',
    bell_other: 'Alerts, {{count}} new',
    sections: { opened: 'From your notification', open: 'New', acknowledged: 'Acknowledged' },
    types: {
        overtraining: {
            name: 'Overtraining',
            story: 'Their 7-day load rose to {{percent}}% above their 4-week average (ACWR {{acwr}}).',
        },
        undertraining: {
            name: 'Undertraining',
            story: 'Their load stayed low for 7 days, ending {{percent}}% below their 4-week average (ACWR {{acwr}}).',
        },
        wellness_decline: {
            name: 'Falling wellness',
            story: 'Their readiness over 3 days fell {{points}} points below their 4-week average.',
        },
    },
    acknowledge: 'Acknowledge',
    resolve: 'Resolve',
    resolveQuestion: {
        title: 'Resolve this alert?',
        message:
            "It leaves your list for good. You'll be alerted about {{name}} again if this clears up and then returns.",
    },
    resolved: 'Alert resolved.',
    gone: 'That alert is no longer open.',
    empty: {
        title: 'No open alerts',
        hint: "You'll hear when an athlete's load spikes, stays low for a week, or their readiness falls.",
    },
    blocked: 'Notifications are off for Plimsoll. New alerts still show here and on the bell.',
    notification: {
        body: 'There is a new alert. Open Plimsoll to see it.',
        many: { title: '{{total}} new alerts', body: 'Open Plimsoll to see them.' },
    },
};
