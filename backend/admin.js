import { parseArgs } from 'node:util';
import {
    addDays,
    addMonths,
    dateField,
    dayInUtc,
    emailField,
    fieldsOf,
    oneOf,
    parseOrRefuse,
    tierAt,
    TIERS,
} from '@plimsoll/core';
import { createLogger } from './config/logger.js';
import { readDatabaseUrl } from './config/settings.js';
import { bestPlanAt } from './controllers/bestPlan.js';
import { grantPlan } from './controllers/plans.js';
import { noteRestore } from './controllers/upkeep.js';
import { connectDatabase } from './database/connect.js';
import { migrateDatabase } from './database/migrate.js';

const USAGE = `Usage:
  npm run admin -- grant-plan EMAIL free|pro|elite [--until DATE]
  npm run admin -- restored`;

const grantSchema = fieldsOf({ email: emailField, tier: oneOf(TIERS), until: dateField });

const standingOf = (plans, now) => {
    const plan = bestPlanAt(plans, now);
    if (tierAt(plan, now) === 'free') return 'free';
    const source = plan.receipt ? ', by their own subscription' : '';
    return `${plan.tier} through ${dayInUtc(plan.currentPeriodEnd)}${source}`;
};

const COMMANDS = {
    'grant-plan': async (context, [email, tier, ...extra], options) => {
        if (!tier || extra.length > 0) throw new Error(USAGE);
        const until = options.until ?? addMonths(dayInUtc(Date.now()), 12);
        const grant = parseOrRefuse(grantSchema, { email, tier: tier.toLowerCase(), until });
        // The plan lasts through its last day.
        const plans = await grantPlan(context, {
            ...grant,
            until: Date.parse(addDays(until, 1)) - 1,
        });
        return `${grant.email} is on ${standingOf(plans, Date.now())}.`;
    },
    restored: async (context) => {
        await noteRestore(context);
        return 'Phones will send their records again when they next connect.';
    },
};

const run = async () => {
    const { positionals, values } = parseArgs({
        allowPositionals: true,
        options: { until: { type: 'string' } },
    });
    const [name, ...operands] = positionals;
    if (!Object.hasOwn(COMMANDS, name)) throw new Error(USAGE);
    const { pool, ...database } = connectDatabase(readDatabaseUrl(process.env), {
        log: createLogger('warn'),
    });
    try {
        await migrateDatabase(pool.patient);
        return await COMMANDS[name](database, operands, values);
    } finally {
        await pool.end();
    }
};

await run().then(console.log, (error) => {
    console.error(error.message);
    process.exitCode = 1;
});
