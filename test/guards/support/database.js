import { readEveryTable } from '../../support/tables.js';

/** Reads and restores all of the app's rows. A row is a line: its table's name, then its JSON. */
export const rowsOf = async (server) => {
    const tables = Object.keys(await readEveryTable(server))
        .filter((name) => name.startsWith('public.'))
        .map((name) => name.split('.')[1]);
    const forEveryTable = (statementOf, separator) => tables.map(statementOf).join(separator);
    // Foreign keys are checked when a statement ends, so within one the order doesn't matter.
    const asOneStatement = (statementOf) =>
        `with ${forEveryTable((table) => `in_${table} as (${statementOf(table)})`, ', ')} select`;

    const select = forEveryTable(
        (table) => `select '${table} ' || to_json(one) as line from ${table} one`,
        ' union all ',
    );
    const empty = asOneStatement((table) => `delete from ${table}`);
    const fill = asOneStatement(
        (table) => `insert into ${table} select * from
            json_populate_recordset(null::${table}, $${tables.indexOf(table) + 1})`,
    );

    return {
        read: async () =>
            (await server.query({ name: 'every row', text: select })).map(({ line }) => line),

        restore: async (rows) => {
            const jsonIn = (table) =>
                rows
                    .filter((row) => row.startsWith(`${table} `))
                    .map((row) => row.slice(table.length));
            await server.query({ name: 'empty every table', text: empty });
            await server.query(
                { name: 'fill every table', text: fill },
                tables.map((table) => `[${jsonIn(table)}]`),
            );
        },
    };
};

/** The rows that only one of the two has, marked as in a diff. */
export const changedRows = (before, after) => {
    const [had, has] = [new Set(before), new Set(after)];
    return [
        ...before.filter((row) => !has.has(row)).map((row) => `- ${row}`),
        ...after.filter((row) => !had.has(row)).map((row) => `+ ${row}`),
    ];
};

/** The changes to rows that hold one of `marks`. A user's counter moves with any lock, so it is left out. */
export const changedRowsAbout = (marks, before, after) => {
    const about = (rows) =>
        rows
            .filter((row) => marks.some((mark) => row.includes(mark)))
            .map((row) => row.replace(/^(users .*"change_number":)\d+/, '$1'));
    return changedRows(about(before), about(after));
};
