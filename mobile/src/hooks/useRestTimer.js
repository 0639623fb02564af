// A rest runs on the device's own clock: that is what fires its notifications, and a correction from
// the server would make a running rest jump.
import { countdownAt, extendRest, startRest } from '@plimsoll/core';
import { useState } from 'react';
import { useReportFailure } from './useAction.js';
import { useForeground } from './useForeground.js';
import { useLocalValue } from './useSavedValue.js';

const LOOK_EVERY_MS = 100;

/** The one rest, if there is one. `start` takes a preset, or anything with `label` and `seconds`. */
export const useRestTimer = () => {
    const [rest, saveRest] = useLocalValue('rest');
    const reportFailure = useReportFailure();
    const keep = (next) => saveRest(next).catch(reportFailure);
    return {
        rest,
        start: (choice) => keep(startRest(choice, Date.now())),
        extend: (seconds) => keep(extendRest(rest, seconds)),
        stop: () => keep(undefined),
    };
};

/** Core's countdown, with a new render on each second. */
export const useCountdown = (rest) => {
    const countdown = countdownAt(rest, Date.now());
    const [, setSecond] = useState();
    useForeground(
        () => rest && setSecond(Math.ceil((rest.endsAt - Date.now()) / 1000)),
        countdown ? LOOK_EVERY_MS : undefined,
    );
    return countdown;
};
