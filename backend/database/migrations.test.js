import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createScratchDatabase } from '@plimsoll/dev/postgres.js';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import pg from 'pg';
import config from '../drizzle.config.js';
import { migrateDatabase } from './migrate.js';

const DEFINITIONS = `
    select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) line
        from information_schema.columns where table_schema = 'public'
    union select indexdef from pg_indexes where schemaname = 'public'
    union select conname || ' ' || pg_get_constraintdef(oid)
        from pg_constraint where connamespace = 'public'::regnamespace
    order by line`;

const filesIn = (folder, ending) =>
    readdirSync(new URL(folder, import.meta.url))
        .filter((name) => name.endsWith(ending))
        .sort()
        .map((name) => new URL(`${folder}/${name}`, import.meta.url));

const tables = Object.assign(
    {},
    ...(await Promise.all(filesIn('schema', '.js').map((file) => import(file)))),
);
const schema = generateDrizzleJson(tables, undefined, undefined, config.casing);

const definitionsAfter = async (build) => {
    const { url, drop } = await createScratchDatabase();
    const pool = new pg.Pool({ connectionString: url });
    // Dropping the database can overtake a connection that is closing.
    pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
    try {
        await build(pool);
        return (await pool.query(DEFINITIONS)).rows.map(({ line }) => line);
    } finally {
        await pool.end();
        await drop();
    }
};

test('the migrations build the database that the schema describes', async () => {
    const statements = await generateMigration(generateDrizzleJson({}), schema);
    assert.deepEqual(
        await definitionsAfter(migrateDatabase),
        await definitionsAfter((pool) => pool.query(statements.join('\n'))),
    );
});

test('the next migration will hold only what is changed from here on', async () => {
    const latest = JSON.parse(readFileSync(filesIn('migrations/meta', '_snapshot.json').at(-1)));
    assert.deepEqual(await generateMigration(latest, schema), []);
});
