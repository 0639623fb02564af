import { sql } from 'drizzle-orm';

/** One job for each payload. Given a transaction's `db`, they exist only if it commits. */
export const enqueueJobs = async (db, task, payloads) => {
    if (payloads.length === 0) return;
    const specs = JSON.stringify(payloads.map((payload) => ({ identifier: task, payload })));
    await db.execute(sql`
        select count(*) from graphile_worker.add_jobs(array(
            select json_populate_recordset(null::graphile_worker.job_spec, ${specs})
        ))`);
};

/** Runs the task once more, however often it is asked before it starts. */
export const enqueueOnce = (db, task) =>
    db.execute(sql`select from graphile_worker.add_job(${task}, job_key := ${task})`);
