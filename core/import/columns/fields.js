import { WELLNESS_ITEMS } from '../../readiness.js';

/** What a column can be read as, with the words that messages use. Earlier fields pick first. */
export const FIELD_LABELS = {
    date: 'date',
    athlete: 'name',
    lastName: 'last name',
    sleep: 'sleep quality',
    energy: 'energy',
    soreness: 'soreness',
    mood: 'mood',
    rpe: 'RPE',
    minutes: 'duration',
    wholeHours: 'hours to add to the minutes',
    hoursSlept: 'hours slept',
    kind: 'kind of check-in',
    type: 'session type',
    status: 'session status',
    ill: 'illness',
    painArea: 'pain area',
    painSide: 'pain side',
    notes: 'note',
    answeredAt: 'time of answer',
};

export const SHARED_FIELDS = ['date', 'athlete', 'lastName'];

export const CHECK_IN_FIELDS = {
    required: WELLNESS_ITEMS,
    optional: ['hoursSlept', 'kind', 'ill', 'painArea', 'painSide', 'notes', 'answeredAt'],
};

export const LOG_FIELDS = {
    required: ['rpe', 'minutes'],
    optional: ['wholeHours', 'type', 'status'],
};
