// A Date header is cut to the second and takes time to arrive, so a small difference means nothing.
const TOLERANCE_MS = 3000;
// A suspended app reads its answer when it wakes, which can be the next morning.
const STALE_AFTER_MS = 30_000;

/** Local time, shifted to agree with the server. */
export const createClock = (preferences, deviceTime) => {
    const offset = () => preferences.get('clockOffset') ?? 0;

    const correct = (dateHeader) => {
        const measured = Date.parse(dateHeader) + 500 - deviceTime();
        if (Math.abs(measured - offset()) > TOLERANCE_MS) {
            // If this isn't saved, the next answer after a restart corrects the clock again.
            preferences
                .set('clockOffset', Math.abs(measured) > TOLERANCE_MS ? measured : 0)
                .catch(() => {});
        }
    };

    return {
        offset,
        now: () => deviceTime() + offset(),

        /** Returns a function that gives this moment, with any correction made since. */
        mark: () => {
            const markedAt = deviceTime();
            return () => markedAt + offset();
        },

        /** Call it as a request goes out, and what it returns with the answer's Date header. */
        awaitServerDate: () => {
            const askedAt = deviceTime();
            return (dateHeader) => {
                const waited = deviceTime() - askedAt;
                if (waited >= 0 && waited < STALE_AFTER_MS) correct(dateHeader);
            };
        },
    };
};
