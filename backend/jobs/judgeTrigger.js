import { enqueueOnce } from '../models/jobs.js';

const GATHER_MS = 500;

/**
 * Asks for one judging job for all the writes of half a second. The writes are noted in the
 * database, so if the request is lost they are judged on the next minute.
 */
export const createJudgeTrigger = ({ db, log }) => {
    let timer = null;
    const flush = async () => {
        if (timer === null) return;
        clearTimeout(timer);
        timer = null;
        await enqueueOnce(db, 'judgeWrites').catch((failure) =>
            log.warn({ failure }, 'could not ask for judging'),
        );
    };
    return {
        flush,
        judgeSoon: () => {
            timer ??= setTimeout(flush, GATHER_MS);
        },
    };
};
