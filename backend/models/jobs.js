import { sql } from 'drizzle-orm';

// A job's flags name the users that it is about, so that it can go with their account.
const usersIn = ({ userId, coachId, athleteId }) => [userId, coachId, athleteId].filter(Boolean);

/** One job for each payload. Given a transaction's `db`, they exist only if it commits. */
export const enqueueJobs = async (db, task, payloads) => {
    if (payloads.length === 0) return;
    const specs = JSON.stringify(
        payloads.map((payload) => ({ identifier: task, payload, flags: usersIn(payload) })),
    );
    await db.execute(sql`
        select count(*) from graphile_worker.add_jobs(array(
            select json_populate_recordset(null::graphile_worker.job_spec, ${specs})
        ))`);
};

/** Runs the task once more, however often it is asked before it starts. */
export const enqueueOnce = (db, task) =>
    db.execute(sql`select from graphile_worker.add_job(${task}, job_key := ${task})`);

export const dropJobsAbout = (db, userId) =>
    db.execute(sql`
        select count(*) from graphile_worker.complete_jobs(array(
            select id from graphile_worker.jobs where flags ? ${userId}
        ))`);
