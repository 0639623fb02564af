import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';
import { userReference } from './accounts.js';

/** A coach with no row is on Free. A granted plan has no period, and keeps any earlier receipt. */
export const coachPlans = pgTable('coach_plans', {
    userId: userReference().primaryKey(),
    tier: text().notNull(),
    period: text(),
    status: text().notNull(),
    currentPeriodEnd: instant(),
    externalCustomerId: text().unique('coach_plans_external_customer_id_unique'),
    receipt: text(),
});
