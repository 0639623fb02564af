// `JITTER_MS=400 npm test -- browser` brings out the races that a busy machine meets by chance.
import { setTimeout as sleep } from 'node:timers/promises';

const MOST_MS = Number(process.env.JITTER_MS ?? 0);

/** Mostly short and sometimes long, so that one thing can overtake several others. */
export const jitter = () => Math.random() ** 3 * MOST_MS;

/** Holds up each of a browser context's calls, on the way out and on the way back. */
export const addJitter = async (context) => {
    if (!MOST_MS) return;
    const relay = async (route) => {
        await sleep(jitter());
        const response = await route.fetch();
        await sleep(jitter());
        await route.fulfill({ response });
    };
    // The phone may be closed or restarted meanwhile.
    await context.route(/\/(v1|dev)\//, (route) => relay(route).catch(() => {}));
};
