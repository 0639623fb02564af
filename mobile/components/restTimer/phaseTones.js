export const PHASE_TONES = { idle: 'faint', resting: 'violet', warning: 'caution', over: 'good' };
