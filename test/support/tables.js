/** Every row of every table in PostgreSQL's catalogue, as JSON text, by `schema.table`. */
export const readEveryTable = async (server) => {
    const names = await server.query(`
        select format('%I.%I', schemaname, tablename) as name from pg_tables
        where schemaname not in ('pg_catalog', 'information_schema') order by 1`);
    const tables = {};
    for (const { name } of names) {
        const rows = await server.query(`select to_json(one)::text as text from ${name} one`);
        tables[name] = rows.map(({ text }) => text).sort();
    }
    return tables;
};

export const tracesIn = (text, traces) =>
    traces.filter((trace) => text.toLowerCase().includes(trace.toLowerCase()));
