export default {
    weekLoad: '7-day load',
    sections: { overview: 'Overview', activity: 'Activity', results: 'Results', manage: 'Manage' },
    risk: { title: 'Risk group', zone: 'Workload zone' },
    showEarlier: 'Show earlier days',
    results: 'Latest results and PRs',
    noTrends: 'There is no check-in or session in the last {{days}} days.',
    noActivity: {
        title: 'Nothing in the last {{days}} days',
        hint: 'Check-ins, their notes and logged sessions appear here.',
    },
    noResults: {
        title: 'No results yet',
        hint: 'Marks that they record, or that you enter for a competition, appear here.',
    },
};
