import { CLOSE, see, tab } from '../steps.js';

// What a coach on Free sees in place of each paid tool.
const stops = {
    home: [see(/checked in$/)],
    'upgrade-sheet': ['New team'],
    plans: [CLOSE, /^Free · /],
    alerts: ['Back', /^Alerts/],
    matrix: [tab('Squad'), 'Matrix'],
    assign: [tab('Sessions'), 'Assign'],
    competitions: [tab('Compete')],
    insights: [tab('Insights')],
    analytics: [/^Advanced analytics/],
    export: ['Back', /^Export/],
};

export default [{ who: 'free', stops }];
