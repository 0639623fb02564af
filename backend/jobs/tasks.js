import { judgeFinishedDays, judgeWrites } from '../controllers/judging.js';
import { sendNotice } from '../controllers/notices.js';
import { cancelSubscription, recheckEndingPlans, recheckPlan } from '../controllers/plans.js';
import { deleteExpired } from '../controllers/upkeep.js';

/** Each is called with the context and the job's payload. One that throws is retried. */
export const TASKS = {
    cancelSubscription,
    deleteExpired,
    judgeFinishedDays,
    judgeWrites,
    recheckEndingPlans,
    recheckPlan,
    sendNotice,
};

/** Writes are judged in a lane of their own, so that a slow sender can't hold an alert up. */
export const LANES = [
    {
        tasks: ['judgeWrites'],
        concurrency: 1,
        // For writes whose process died before it could ask.
        schedule: ['* * * * * judgeWrites ?max=1'],
    },
    {
        tasks: Object.keys(TASKS).filter((name) => name !== 'judgeWrites'),
        concurrency: 3,
        schedule: [
            '5 * * * * judgeFinishedDays ?max=3',
            '20 * * * * recheckEndingPlans ?max=3',
            '40 * * * * deleteExpired ?max=1',
        ],
    },
];
