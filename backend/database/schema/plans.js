import { pgTable, text, unique } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';
import { userReference } from './accounts.js';

/**
 * A row for each of a coach's subscriptions, and one with no customer for a granted plan. The best
 * of them counts, and a coach with none is on Free.
 */
export const coachPlans = pgTable(
    'coach_plans',
    {
        userId: userReference(),
        tier: text().notNull(),
        period: text(),
        status: text().notNull(),
        currentPeriodEnd: instant(),
        externalCustomerId: text().unique('coach_plans_external_customer_id_unique'),
        receipt: text(),
    },
    (table) => [
        unique('coach_plans_one_per_source')
            .on(table.userId, table.externalCustomerId)
            .nullsNotDistinct(),
    ],
);
