export default {
    title: 'Export',
    kind: 'What to export',
    kinds: {
        wellness: { title: 'Wellness', detail: 'Check-ins, with readiness and notes' },
        results: { title: 'Results', detail: 'Marks, PRs and competitions' },
        load: { title: 'Training load', detail: 'Minutes, RPE and load of each session' },
    },
    range: 'Dates',
    allDates: 'All dates',
    from: 'From',
    to: 'To',
    action: 'Export CSV',
    busy: 'Preparing the file',
    care: "The file opens in Excel, Numbers or Google Sheets. It holds your athletes' health data, so share it with care.",
    offline: 'Exporting needs a connection.',
};
