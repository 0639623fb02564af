// The system asks only once, so the question waits until someone has something to send.
import { useEffect } from 'react';
import { useNotificationPermission } from './useNotificationPermission.js';
import { usePlan } from './usePlan.js';
import { usePush } from './usePush.js';
import { useMemberships } from './useTeams.js';

const useAskOnceIt = (matters) => {
    const { permission, ask } = useNotificationPermission();
    const isDue = Boolean(matters) && permission === 'undetermined';
    useEffect(() => {
        // The system can refuse to ask, as in the background. The next start asks again.
        if (isDue) ask().catch(() => {});
    }, [isDue, ask]);
};

/** A coach's news reaches an athlete by push alone. */
export const useAthletePermission = () => {
    const push = usePush();
    const isOnATeam = useMemberships().data?.items.length > 0;
    useAskOnceIt(push && isOnATeam);
};

/** Pain reports are pushed on every plan; alerts need no push. */
export const useCoachPermission = () => {
    const push = usePush();
    const { plan, has } = usePlan();
    useAskOnceIt(plan?.usage.athletes > 0 && (push || has('alerts')));
};
