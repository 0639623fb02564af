import { useCallback, useRef } from 'react';
import { useStores } from '../context/appContexts.js';

const DOUBLE_TAP_MS = 400;

/**
 * For a list in which a tap moves the next row under the finger. Call the answer on each such tap:
 * it says whether this is the second of a double tap.
 */
export const useSecondTap = () => {
    const { clock } = useStores();
    const firstTapAt = useRef(0);
    return useCallback(() => {
        const isSecond = Math.abs(clock.now() - firstTapAt.current) < DOUBLE_TAP_MS;
        if (!isSecond) firstTapAt.current = clock.now();
        return isSecond;
    }, [clock]);
};
