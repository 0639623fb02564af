import { readinessBand } from '@plimsoll/core';

export const readinessTone = (readiness) => readinessBand(readiness) ?? 'faint';

export const ZONE_TONES = {
    undertraining: 'blue',
    optimal: 'good',
    caution: 'caution',
    high_risk: 'bad',
};

export const RISK_TONES = { low: 'good', moderate: 'caution', high: 'bad' };

export const AVAILABILITY_TONES = { available: 'good', modified: 'caution', out: 'bad' };
