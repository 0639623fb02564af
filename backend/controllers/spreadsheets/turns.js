import { importTooLarge, LIMITS, Refusal } from '@plimsoll/core';

const MOST_BYTES_WAITING = 3 * LIMITS.importBytes;

const queues = new Map();

/**
 * Runs one user's work on files one at a time, so that however many they send, they hold one place
 * in the reader's queue and one database connection. A text past the limit doesn't wait to be told.
 */
export const inUsersTurn = async (userId, text, work) => {
    const bytes = Buffer.byteLength(text);
    if (bytes > LIMITS.importBytes) throw importTooLarge();
    const queue = queues.get(userId) ?? { bytes: 0, last: Promise.resolve() };
    if (queue.bytes + bytes > MOST_BYTES_WAITING)
        throw new Refusal('slow_down', 'Your other files are still being read. Try again shortly.');

    const turn = queue.last.then(work, work);
    queues.set(userId, Object.assign(queue, { bytes: queue.bytes + bytes, last: turn }));
    try {
        return await turn;
    } finally {
        queue.bytes -= bytes;
        if (queue.last === turn) queues.delete(userId);
    }
};
