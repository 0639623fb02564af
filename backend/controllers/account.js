import { DEFAULT_NOTIFICATIONS } from '@plimsoll/core';
import { dropJobsAbout, enqueueJobs } from '../models/jobs.js';
import { listCountedIds, listPlans } from '../models/plans.js';
import { eraseUser, findUser, lockCoachWith, updateUser } from '../models/users.js';
import { withdrawComingSessions } from './coachings.js';
import { signedOut } from './sessions.js';

export const presentUser = (row) => {
    // The account was deleted while this request was under way.
    if (!row) throw signedOut();
    const { changeNumber: _changeNumber, notifications, ...user } = row;
    return { ...user, notifications: { ...DEFAULT_NOTIFICATIONS, ...notifications } };
};

export const getAccount = async ({ db }, { user }) => presentUser(await findUser(db, user.id));

export const updateAccount = async ({ db }, { user, body }) =>
    presentUser(await updateUser(db, user.id, body));

export const deleteAccount = ({ transaction, clock }, { user }) =>
    transaction(async (db) => {
        const locked = await lockCoachWith(db, user.id, () =>
            listCountedIds(db, user.id, 'athletes'),
        );
        await withdrawComingSessions(db, user.id, locked, clock());
        const subscriptions = (await listPlans(db, user.id))
            .filter(({ receipt }) => receipt)
            .map(({ externalCustomerId, receipt }) => ({ externalCustomerId, receipt }));
        await enqueueJobs(db, 'cancelSubscription', subscriptions);
        await eraseUser(db, presentUser(await findUser(db, user.id)));
        // Last, since erasing waits for a judging run that may yet queue a notice.
        await dropJobsAbout(db, user.id);
    });
