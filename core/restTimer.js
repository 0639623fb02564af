/**
 * A rest between sets: `{ label, seconds, startedAt, endsAt }`, with times in milliseconds.
 * Everything follows from those times and nothing counts ticks, so a rest stays right while the app
 * is suspended or closed. `seconds` is the length that was chosen, before any extension.
 */
export const REST_WARNING_SECONDS = 10;

/** A finished rest stays on show for about the length of a long set, so that it can be repeated. */
const LINGER_MS = 5 * 60_000;

export const startRest = ({ label, seconds }, now) => ({
    label,
    seconds,
    startedAt: now,
    endsAt: now + seconds * 1000,
});

export const extendRest = (rest, seconds) => ({ ...rest, endsAt: rest.endsAt + seconds * 1000 });

/** The cues still to come, as `{ kind, at }`. A rest of 10 s or less has no warning. */
export const restCuesAfter = ({ startedAt, endsAt }, time) =>
    [
        { kind: 'warning', at: endsAt - REST_WARNING_SECONDS * 1000 },
        { kind: 'over', at: endsAt },
    ].filter(({ at }) => at > Math.max(time, startedAt));

const phaseOf = (secondsLeft) => {
    if (secondsLeft === 0) return 'over';
    return secondsLeft <= REST_WARNING_SECONDS ? 'warning' : 'resting';
};

/** What the timer shows; `fraction` runs from 1 to 0. Null with no rest, or one long finished. */
export const countdownAt = (rest, now) => {
    if (!rest || now >= rest.endsAt + LINGER_MS) return null;
    const whole = rest.endsAt - rest.startedAt;
    const left = Math.min(whole, Math.max(0, rest.endsAt - now));
    const secondsLeft = Math.ceil(left / 1000);
    return { secondsLeft, fraction: left / whole, phase: phaseOf(secondsLeft) };
};
