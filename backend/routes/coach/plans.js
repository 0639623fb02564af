import { purchaseSchema } from '@plimsoll/core';
import { getPlan, redeemReceipt } from '../../controllers/plans.js';

export default [
    {
        method: 'get',
        path: '/plan',
        summary: "The coach's plan, limits and usage",
        handle: getPlan,
    },
    {
        method: 'post',
        path: '/plan/purchases',
        summary: "Redeem a store's receipt",
        body: purchaseSchema,
        handle: redeemReceipt,
    },
];
