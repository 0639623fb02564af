import { chooseFile, sessionsFile } from '../../support/spreadsheets.js';
import { CLOSE, fill, see, tab } from '../steps.js';

const SEASON = sessionsFile(
    'Ingrid Dahl,03/04/2025,60,5',
    'Tommy,04/04/2025,45,7',
    'Sara Nilsen,05/04/2025,,6',
);

const morning = {
    home: [see('Talk to first')],
    'talk-sheet': [/^Maya Okafor/],
    'reply-sheet': ['Reply'],
    'roll-call': [CLOSE, CLOSE, / checked in/],
    alerts: ['Back', /^Alerts/],
    'team-switcher': ['Back', /Switch team$/],
    team: [CLOSE, /^Juniors/],
    settings: ['Back', 'Settings'],
    plans: [/^Plans/],
};

const squad = {
    roster: [tab('Squad')],
    'invite-sheet': [/^Invite/],
    matrix: [CLOSE, 'Matrix'],
    profile: [/^Sara Nilsen/],
    'profile-manage': ['Manage'],
    'profile-results': ['Results'],
    'profile-activity': ['Activity'],
    'profile-day': [/min · RPE/],
    'matrix-offline': ['Back', 'Back', (phone) => phone.goOffline(), see(/^Offline\. Last/)],
};

const planning = {
    week: [tab('Sessions')],
    'planned-session': [/^Acceleration/],
    templates: ['Back', 'Templates'],
    'session-builder': [/^Lower-body strength/],
    assign: [
        'Back',
        'Assign Speed endurance',
        fill('Planned minutes', 45),
        /^RPE 6,/,
        see(/in caution or high risk/),
    ],
    'adjust-sheet': [/^Adjust for/],
};

const meets = {
    competitions: [tab('Compete')],
    'competition-ahead': [/Regional Championships/],
    'competition-past': ['Back', /Fjord Open/],
    'competition-editor': ['Edit competition'],
    'event-editor': ['Back', 'Edit 60 m'],
};

const insights = {
    insights: [tab('Insights')],
    analytics: [/^Advanced analytics/],
    export: ['Back', /^Export/],
    import: ['Back', /^Import/],
    'paste-sheet': ['Paste cells'],
    'import-review': [CLOSE, (phone) => chooseFile(phone, SEASON), see(/to answer$/)],
};

const longNames = {
    home: [see('Talk to first')],
    alerts: [/^Alerts/],
    roster: [tab('Squad')],
    matrix: ['Matrix'],
    profile: [/^Maria/],
    assign: [tab('Sessions'), 'Assign', fill('Planned minutes', 90), /^RPE 9,/],
};

export default [
    ...[morning, squad, planning, meets, insights].map((stops) => ({ who: 'coach', stops })),
    { who: 'long', stops: longNames },
];
