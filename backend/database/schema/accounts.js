import { bigint, index, integer, jsonb, pgTable, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { instant, madeAt } from '../columns.js';

export const users = pgTable('users', {
    id: uuid().primaryKey().defaultRandom(),
    authSubject: text().notNull(),
    email: text(),
    phone: text(),
    displayName: text().notNull().default(''),
    sport: text().notNull().default(''),
    roles: text().array().notNull().default([]),
    timeZone: text().notNull().default('UTC'),
    // Only the toggles that the user has set.
    notifications: jsonb().notNull().default({}),
    // Counts the changes to this user's records; list cursors are positions in it.
    changeNumber: bigint({ mode: 'number' }).notNull().default(0),
    createdAt: madeAt(),
});

/** A reference whose row is erased with the account. */
export const userReference = () =>
    uuid()
        .notNull()
        .references(() => users.id, { onDelete: 'cascade' });

/** Every subject that signs in to an account, such as `email:ada@example.com` or `apple:…`. */
export const identities = pgTable(
    'identities',
    { subject: text().primaryKey(), userId: userReference() },
    (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
    id: uuid().primaryKey(),
    email: text(),
    phone: text(),
    codeHash: text().notNull(),
    triesLeft: integer().notNull(),
    expiresAt: instant().notNull(),
});

export const sessions = pgTable(
    'sessions',
    {
        id: uuid().primaryKey().defaultRandom(),
        userId: userReference(),
        tokenHash: text().notNull().unique('sessions_token_hash_unique'),
        watchTokenHash: text().unique('sessions_watch_token_hash_unique'),
        lastUsedAt: instant().notNull(),
    },
    (table) => [index().on(table.userId)],
);

export const pushTokens = pgTable(
    'push_tokens',
    {
        // A vendor's token can be longer than an index entry may be.
        tokenHash: text().primaryKey(),
        token: text().notNull(),
        platform: text().notNull(),
        userId: userReference(),
        sessionId: uuid()
            .notNull()
            .references(() => sessions.id, { onDelete: 'cascade' }),
    },
    (table) => [index().on(table.userId), index().on(table.sessionId)],
);

/** In the shape that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
    key: varchar({ length: 255 }).primaryKey(),
    points: integer().notNull().default(0),
    expire: bigint({ mode: 'number' }),
});
