import { CLOSE, see, tab } from '../steps.js';

// What a coach on Free sees in place of each paid tool.
const stops = {
    home: [see(/checked in$/)],
    'upgrade-sheet': ['New team'],
    plans: [CLOSE, /^Free · /],
    alerts: ['Back', /^Alerts/, CLOSE],
    'feature-sheet': [tab('Squad'), 'Matrix'],
    matrix: [CLOSE],
    assign: [tab('Sessions'), 'Assign'],
    competitions: [tab('Compete'), CLOSE],
    insights: [tab('Insights')],
    analytics: [/^Advanced analytics/, CLOSE],
    export: ['Back', /^Export/, CLOSE],
};

export default [{ who: 'free', stops }];
