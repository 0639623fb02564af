import {
    invalidField,
    isoTime,
    MS_PER_DAY,
    notFound,
    PLAN_LIMITS,
    Refusal,
    tierAt,
} from '@plimsoll/core';
import { enqueueJobs } from '../models/jobs.js';
import {
    findPlanOfCustomer,
    listBoughtPlansEndingBefore,
    listCountedIds,
    listPlans,
    savePlan,
    updateUnchangedPlan,
} from '../models/plans.js';
import { findUserBySubject, lockSubject, lockUsers } from '../models/users.js';
import { bestPlanAt } from './bestPlan.js';
import { emailSubject } from './signIn.js';

export const getPlan = async ({ db, clock, settings, purchaseVerifier }, { user }) => {
    const now = clock();
    const plan = bestPlanAt(await listPlans(db, user.id), now);
    const tier = tierAt(plan, now);
    const usage = {};
    for (const limit of Object.keys(PLAN_LIMITS[tier])) {
        usage[limit] = (await listCountedIds(db, user.id, limit)).length;
    }
    const hasLapsed = plan && plan.tier !== tier;
    return {
        tier,
        status: hasLapsed ? 'expired' : (plan?.status ?? 'active'),
        period: plan?.period ?? null,
        currentPeriodEnd: plan?.currentPeriodEnd ?? null,
        limits: PLAN_LIMITS[tier],
        usage,
        takesPurchases: Boolean(purchaseVerifier),
        operatorEmail: settings.operatorEmail,
    };
};

export const redeemReceipt = async (context, { user, body: { receipt } }) => {
    const { purchaseVerifier, transaction, log } = context;
    if (!purchaseVerifier) throw new Refusal('unavailable', "This server doesn't take purchases.");
    const purchase = await purchaseVerifier.verify(receipt).catch((failure) => {
        log.error({ failure }, 'could not verify a receipt');
        throw new Refusal('unavailable', "We couldn't reach the store. Try again shortly.");
    });
    if (!purchase) throw invalidField('receipt', "The store doesn't know that purchase.");

    await transaction(async (db) => {
        await lockUsers(db, [user.id]);
        await lockSubject(db, `customer:${purchase.externalCustomerId}`);
        const holder = await findPlanOfCustomer(db, purchase.externalCustomerId);
        if (holder && holder.userId !== user.id) {
            throw invalidField('receipt', 'That purchase belongs to another Plimsoll account.');
        }
        await savePlan(db, { ...purchase, userId: user.id, receipt });
    });
    return getPlan(context, { user });
};

export const recheckEndingPlans = async ({ db, clock }) =>
    enqueueJobs(
        db,
        'recheckPlan',
        await listBoughtPlansEndingBefore(db, isoTime(clock() + MS_PER_DAY)),
    );

export const recheckPlan = async ({ db, purchaseVerifier }, { externalCustomerId }) => {
    const plan = await findPlanOfCustomer(db, externalCustomerId);
    if (!plan || !purchaseVerifier) return;
    const purchase = await purchaseVerifier.verify(plan.receipt);
    await updateUnchangedPlan(db, plan, purchase ?? { status: 'expired' });
};

export const cancelSubscription = ({ purchaseVerifier }, purchase) =>
    purchaseVerifier.cancel(purchase);

/** Replaces any earlier grant. Answers all of the user's plans, since one they pay for may be better. */
export const grantPlan = async ({ db }, { email, tier, until }) => {
    const user = await findUserBySubject(db, emailSubject(email));
    if (!user) throw notFound('user');
    const currentPeriodEnd = tier === 'free' ? null : isoTime(until);
    await savePlan(db, { userId: user.id, tier, status: 'active', period: null, currentPeriodEnd });
    return listPlans(db, user.id);
};
