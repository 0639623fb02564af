export default {
    tapHint: 'Tap a point to open its day.',
    dayByDay: 'Day by day',
    smoothed: 'Bold line: 7-day average',
    empty: {
        title: 'Not enough data yet.',
        hint_zero: 'Your charts appear once {{needed}} days have a check-in or a session.',
        hint: 'Your charts appear once {{needed}} days have a check-in or a session. You have {{count}} so far.',
        action: 'Open today',
    },
    readiness: {
        band: 'Band: your usual range, {{low}}–{{high}}',
        band_coach: 'Band: their usual range, {{low}}–{{high}}',
        noBand: 'A usual range needs 14 check-ins in 28 days',
        explanation:
            "The morning's four answers as one score out of 100. The band is where most of the last 28 days fell, so a dip below it says more than the score alone. A day without a check-in is a gap.",
    },
    load: {
        title: 'Daily load',
        caption: 'Trained on {{trained}} of {{days}} days',
        total: 'Total',
        explanation:
            'How hard a session felt times how long it took: 60 minutes at RPE 5 is a load of 300. A day with nothing logged counts as zero.',
    },
    acwr: {
        title: 'Workload ratio',
        short: 'ACWR',
        band: 'Band: optimal zone',
        above: '7-day load is {{percent}}% above the 4-week average.',
        below: '7-day load is {{percent}}% below the 4-week average.',
        level: '7-day load is level with the 4-week average.',
        provisional: 'Provisional until the first 28 days are complete.',
        none: 'The workload ratio starts 21 days after the first logged session, and needs one in the last 28 days.',
        explanation:
            'ACWR compares the last 7 days of load with the average week of the last 28. The band runs from {{optimal}} to {{caution}}, and above the dashed line at {{high_risk}} is high risk. A day is known if it has a session or was marked as rest. The ratio describes a change in training, and does not predict injury.',
    },
    model: {
        title: 'Fitness and fatigue',
        dashed: 'Dashed: the next 14 days',
        fitness: 'Fitness',
        fatigue: 'Fatigue',
        performance: 'Performance',
        estimate: 'Performance is a model estimate that settles after six weeks.',
        caveat: 'A model estimate that settles after six weeks. The forecast counts assigned sessions, and assumes rest on other days.',
        explanation:
            'Every session adds to both fitness and fatigue. Fatigue fades in days and fitness in weeks, so performance (fitness minus twice the fatigue) rises when training eases. Watch its direction, not its size.',
    },
    week: {
        title: 'The week in figures',
        caption: 'Last 7 days',
        total: 'Total load',
        change: 'On last week',
        monotony: 'Monotony',
        strain: 'Strain',
        percent: '{{value}}%',
        explanation:
            "Monotony is high when the days are alike, and low when hard and easy days alternate. Strain is the week's load times its monotony. Seven equal days have neither.",
    },
    wellness: {
        title: 'Wellness',
        scale: '1 {{worst}} to 5 {{best}}',
        nightBefore: 'The night before each check-in',
        average: 'Average',
        none: 'No answers in this range',
        explanations: {
            sleep: 'How good the night felt, whatever its length. It is a quarter of readiness.',
            energy: 'How much was in the tank that morning. It is a quarter of readiness.',
            soreness:
                'Higher is better here too: 5 means no soreness. It is a quarter of readiness.',
            mood: 'Spirits that morning, in and out of sport. It is a quarter of readiness.',
            hoursSlept:
                'An optional answer in the daily check-in. It does not count towards readiness.',
        },
    },
    day: {
        title: 'Day',
        before: 'Day before',
        after: 'Day after',
        daysAgo: '{{days}} days ago',
        daysAhead: 'In {{days}} days',
        checkIns: 'Check-ins',
        edit: 'Edit: {{kind}}',
        addCheckIn: 'Add check-in',
        noCheckIn: 'No check-in on this day.',
        sessions: 'Sessions',
        planned: 'Planned',
        plannedLoad: 'Planned load {{load}}',
        nothingPlanned: 'Nothing is assigned, so the forecast counts this day as rest.',
    },
};
