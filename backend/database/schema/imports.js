import { date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, madeAt } from '../columns.js';
import { userReference } from './accounts.js';
import { teams } from './teams.js';

/** The file itself is never kept. Its records are their athletes', and outlive this row. */
export const imports = pgTable(
    'imports',
    {
        id: uuid().primaryKey(),
        importerId: userReference(),
        teamId: uuid().references(() => teams.id, { onDelete: 'set null' }),
        fileName: text(),
        // Tells a repeated request from another file under the same id.
        fingerprint: text().notNull(),
        firstDate: date().notNull(),
        lastDate: date().notNull(),
        added: integer().notNull(),
        kept: integer().notNull(),
        skipped: integer().notNull(),
        // How many records the undo took away. Null until then.
        removed: integer(),
        createdAt: instant().notNull(),
        // On the clock that dates a coaching's start, so that the two compare.
        storedAt: madeAt(),
    },
    (table) => [index().on(table.importerId), index().on(table.teamId)],
);

/** The athletes who had rows in an import. */
export const importAthletes = pgTable(
    'import_athletes',
    {
        importId: uuid()
            .notNull()
            .references(() => imports.id, { onDelete: 'cascade' }),
        athleteId: userReference(),
    },
    (table) => [
        primaryKey({ columns: [table.importId, table.athleteId] }),
        index().on(table.athleteId),
    ],
);
