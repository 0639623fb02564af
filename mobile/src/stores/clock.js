// A Date header is cut to the second and takes time to arrive, so a small difference means nothing.
const TOLERANCE_MS = 3000;

/** Local time, shifted to agree with the server. */
export const createClock = (preferences, deviceTime) => {
    const offset = () => preferences.get('clockOffset') ?? 0;
    return {
        offset,
        now: () => deviceTime() + offset(),
        correct: (dateHeader) => {
            const measured = Date.parse(dateHeader) + 500 - deviceTime();
            if (Math.abs(measured - offset()) > TOLERANCE_MS) {
                // If this isn't saved, the next answer after a restart corrects the clock again.
                preferences
                    .set('clockOffset', Math.abs(measured) > TOLERANCE_MS ? measured : 0)
                    .catch(() => {});
            }
        },
    };
};
