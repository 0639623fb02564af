import { presentValues } from './history.js';
import { mean } from './statistics.js';
import { acwrOn, zoneOf } from './workload.js';

export const RECENT_DAYS = 3;

const HIGH_RISK_MEAN_READINESS = 50;
const MODERATE_RISK_READINESS = 65;

const holding = (tests) => tests.filter(Boolean);

/**
 * The matrix's group for an athlete. `riskReasons` are the tests that gave the level, each with the
 * figure that met it. `silent` means no daily check-in in the last 3 days.
 */
export const riskOn = (history, date, acwr = acwrOn(history, date)) => {
    const recent = presentValues(history, date, RECENT_DAYS, 'readiness');
    const silent = recent.length === 0;
    const average = mean(recent);
    const latest = recent[recent.length - 1];

    const high = holding([
        zoneOf(acwr) === 'high_risk' && { code: 'acwr_high', value: acwr },
        !silent && average < HIGH_RISK_MEAN_READINESS && { code: 'mean_readiness', value: average },
    ]);
    if (high.length) return { risk: 'high', riskReasons: high, silent };

    const moderate = holding([
        zoneOf(acwr) === 'caution' && { code: 'acwr_caution', value: acwr },
        !silent && latest < MODERATE_RISK_READINESS && { code: 'latest_readiness', value: latest },
    ]);
    return { risk: moderate.length ? 'moderate' : 'low', riskReasons: moderate, silent };
};
