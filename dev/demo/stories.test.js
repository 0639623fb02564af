import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    addDays,
    ALERT_TYPES,
    alertValueOn,
    buildHistory,
    lastDays,
    readinessOf,
} from '@plimsoll/core';
import { athleteRecords } from './athleteRecords.js';
import { COACHES } from './club.js';

const historyOf = ([name, story], today) => {
    const records = athleteRecords({ name, story }, today);
    const all = (wanted) => records.flatMap(([kind, fields]) => (kind === wanted ? fields : []));
    return buildHistory({
        logs: all('logs').map((log) => ({ ...log, load: log.minutes * log.rpe })),
        checkIns: all('check-ins').map((one) => ({ ...one, readiness: readinessOf(one) })),
    });
};

test('on every weekday, the demo club has the alerts of its stories and no others', () => {
    for (const today of lastDays('2027-01-17', 7)) {
        const alerts = Object.values(COACHES[0].teams)
            .flat()
            .flatMap((athlete) => {
                const history = historyOf(athlete, today);
                const holds = (type) =>
                    [addDays(today, -1), today].some(
                        (day) => alertValueOn(type, history, day) !== null,
                    );
                return ALERT_TYPES.filter(holds).map((type) => `${athlete[0]}: ${type}`);
            });
        assert.deepEqual(
            [today, ...alerts],
            [
                today,
                'Sara Nilsen: overtraining',
                'Tom Berg: wellness_decline',
                'Ada Lindqvist: undertraining',
            ],
        );
    }
});
