/**
 * Reading a file can take seconds and hundreds of megabytes, so it never runs on the thread that
 * answers requests. Large files share one thread, which bounds the memory, and small ones another,
 * so that they never wait behind a large one. An idle thread ends, and gives its memory back.
 */
import { LIMITS, Refusal } from '@plimsoll/core';
import { Piscina } from 'piscina';

const IDLE_MS = 60_000;
// Twice what the worst file needs. Past it the thread ends, and the server goes on.
const HEAP_MB = 1024;

const createThread = () =>
    new Piscina({
        filename: new URL('./readerThread.js', import.meta.url).href,
        minThreads: 0,
        maxThreads: 1,
        idleTimeout: IDLE_MS,
        resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
    });

const threads = {};

export const readInThread = async (file) => {
    const size = file.text.length > LIMITS.requestBytes ? 'large' : 'small';
    const { refusal, ...read } = await (threads[size] ??= createThread()).run(file);
    if (!refusal) return read;
    const { code, message, ...details } = refusal;
    throw new Refusal(code, message, details);
};
