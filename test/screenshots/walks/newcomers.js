import { chooseFile } from '../../support/spreadsheets.js';
import { CLOSE, fill, see, tab, untilNoticeGoes } from '../steps.js';

const signingIn = {
    welcome: [see('Continue with Apple')],
    'sign-in': ['Continue with email', fill('Email address', 'ada@example'), 'Send code'],
    code: [fill('Email address', 'ada@example.com'), 'Send code', see('Enter your code')],
};

const onboarding = {
    onboarding: [/^Athlete/],
    'onboarding-team': ['Continue', see('Skip for now')],
};

const athlete = {
    home: [see('Check in to see readiness.')],
    'check-in': ['Check in'],
    'log-session': ['Back', 'Log a session'],
    import: ['Back', 'Import your past training'],
    'my-teams': ['Back', 'Settings', /^My teams/],
    'join-team': ['Join a team'],
    'join-preview': [(phone, { inviteCode }) => phone.fill('Invite code', inviteCode), 'Find team'],
    training: [tab('Training')],
    history: [tab('History')],
    day: ['Open today'],
    results: [tab('Results')],
    'result-editor': ['Add result'],
    journal: [tab('Journal')],
    'journal-editor': ['New entry'],
    'import-done': [
        tab('Training'),
        'Settings',
        /^Import/,
        (phone) => chooseFile(phone, 'Date,Minutes,RPE\n2027-01-04,60,7'),
        'Import 1 record',
        see('1 record imported'),
    ],
};

const coach = {
    home: [see('Create your first team')],
    'no-team': [tab('Squad')],
    'team-sheet': [tab('Home'), 'Create your first team'],
    'first-steps': [
        fill('Team name', 'Throwers'),
        'Create team',
        see('Invite athletes'),
        untilNoticeGoes,
    ],
    alerts: [/^Alerts/],
    roster: [tab('Squad')],
    matrix: ['Matrix'],
    week: [tab('Sessions')],
    templates: ['Templates'],
    'session-builder': ['New template'],
    'exercise-sheet': ['Add exercise'],
    competitions: [CLOSE, tab('Compete')],
    competition: [
        'New competition',
        fill('Name', 'Winter Throws'),
        'Save competition',
        see('No events yet'),
    ],
    analytics: [tab('Insights'), /^Advanced analytics/],
};

export default [
    { who: 'new-athlete', stops: athlete },
    { who: 'new-coach', stops: coach },
    { who: 'visitor', stops: signingIn },
    { who: 'unnamed', stops: onboarding },
];
