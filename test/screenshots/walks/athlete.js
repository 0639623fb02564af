import { answerCheckIn } from '../../support/athleteSteps.js';
import { CLOSE, DISCARD, fill, inSheet, see, tab } from '../steps.js';

const morning = {
    home: [see('Log as done'), see('Everything is synced')],
    'check-in': [
        (phone) => phone.goOffline(),
        'Check in',
        (phone) => answerCheckIn(phone, [4, 4, 3, 5]),
        'Half an hour more',
    ],
    'pain-sheet': ['Pain or illness', 'Hamstring', 'Left'],
    'home-offline': [inSheet('Done'), 'Save check-in'],
    sync: [/change waiting/],
    workout: ['Back', /^Lower-body strength/],
    'log-as-done': ['Log as done'],
    'exercise-sheet': [/^Back squat/],
};

const training = {
    training: [tab('Training')],
    'rest-timer': ['Rest timer'],
    'rest-timer-running': [/^Start Long/],
    'preset-sheet': ['New preset'],
    'rest-bar': [CLOSE, 'Back'],
    history: ['End the rest', tab('History')],
    day: ['Day by day', 'Day before', 'Day before', 'Day before'],
    'day-ahead': ['Back', 'Day by day', 'Day after'],
};

const records = {
    results: [tab('Results')],
    'event-results': [/^60 m /],
    'result-editor': ['Add result', fill('Result', '7,21')],
    'discard-sheet': ['Back'],
    journal: [DISCARD, tab('Journal')],
    'journal-editor': [/Blocks felt right/],
    'tag-sheet': [/^Tags: /],
};

const settings = {
    settings: ['Settings'],
    'edit-profile': ['Edit profile'],
    'my-teams': ['Back', /^My teams/],
    'delete-account': ['Back', 'Delete account'],
};

export default [morning, training, records, settings].map((stops) => ({ who: 'athlete', stops }));
