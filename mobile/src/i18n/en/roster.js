export default {
    invite: 'Invite',
    matches_one: '{{found}} of {{count}} athlete',
    matches_other: '{{found}} of {{count}} athletes',
    noAthletes: "Share the team's code. Athletes appear here as soon as they join.",
    when: {
        today: 'today',
        yesterday: 'yesterday',
        daysAgo: '{{count}} days ago',
        on: 'on {{date}}',
    },
    checkedIn: 'Checked in {{when}}',
    noCheckIn: 'No check-in yet',
    readinessThen: 'Readiness {{readiness}}, {{when}}',
    readOnly_one: "{{count}} athlete is above your plan's limits, and can't be given sessions.",
    readOnly_other: "{{count}} athletes are above your plan's limits, and can't be given sessions.",
    onTeam: 'On {{team}}',
    availability: 'Availability',
    meaning: {
        available: 'Training as normal.',
        modified: 'Training with changes. It shows on the roster and when you assign.',
        out: 'Not training. It shows on the roster and when you assign, and holds back undertraining alerts.',
        readOnly: "Above your plan's limits, so changing this needs an upgrade.",
    },
    remove: {
        action: 'Remove from team',
        title: 'Remove {{name}}?',
        fromLast:
            "You'll no longer see their check-ins, logs or results, and your coming sessions for them are cancelled. They keep their own records, and need a new invite code to come back.",
        fromOne: "They leave {{team}}. You'll still see them on your other teams.",
    },
    removed: '{{name}} is no longer on {{team}}.',
};
