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
    findPlan,
    findPlanOfCustomer,
    listBoughtPlansEndingBefore,
    listCountedIds,
    savePlan,
    updateUnchangedPlan,
} from '../models/plans.js';
import { findUserBySubject, lockSubject, lockUsers } from '../models/users.js';
import { emailSubject } from './signIn.js';

export const getPlan = async ({ db, clock, settings, purchaseVerifier }, { user }) => {
    const plan = await findPlan(db, user.id);
    const tier = tierAt(plan, clock());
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

/** A purchase that has run out ends its own plan, but not one granted or bought since. */
const replacesPlan = (purchase, plan, now) => {
    const isItsOwn = plan?.period && plan.externalCustomerId === purchase.externalCustomerId;
    return isItsOwn || tierAt(purchase, now) !== 'free' || tierAt(plan, now) === 'free';
};

export const redeemReceipt = async (context, { user, body: { receipt } }) => {
    const { purchaseVerifier, transaction, clock, log } = context;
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
        if (!replacesPlan(purchase, await findPlan(db, user.id), clock())) return;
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

export const recheckPlan = async ({ db, clock, purchaseVerifier }, { userId }) => {
    const plan = await findPlan(db, userId);
    if (!plan?.receipt || !purchaseVerifier) return;
    const purchase = (await purchaseVerifier.verify(plan.receipt)) ?? {
        ...plan,
        status: 'expired',
    };
    if (replacesPlan(purchase, plan, clock())) await updateUnchangedPlan(db, plan, purchase);
};

export const cancelSubscription = ({ purchaseVerifier }, purchase) =>
    purchaseVerifier.cancel(purchase);

export const grantPlan = async ({ db }, { email, tier, until }) => {
    const user = await findUserBySubject(db, emailSubject(email));
    if (!user) throw notFound('user');
    const currentPeriodEnd = tier === 'free' ? null : isoTime(until);
    await savePlan(db, { userId: user.id, tier, status: 'active', period: null, currentPeriodEnd });
};
