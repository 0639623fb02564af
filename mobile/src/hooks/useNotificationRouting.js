import { StackActions, useNavigation } from '@react-navigation/native';
import { dayOnDevice } from '@plimsoll/core';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useMe, usePrompts, useServices, useStores } from '../context/appContexts.js';
import { isShowing } from './isShowing.js';
import { NOTIFICATION_TARGETS } from './notificationTargets.js';
import { useReportFailure } from './useAction.js';
import { usePush } from './usePush.js';
import { useRole } from './useRole.js';
import { useRefreshAll } from './useSync.js';

const FIRST_TABS = { athlete: 'AthleteHomeTab', coach: 'CoachHomeTab' };

const show = (navigation, { screen, params, isTab }) => {
    if (isTab) {
        navigation.navigate(`${screen}Tab`, { screen, params, pop: true });
        return;
    }
    // On top of whatever is open, so that a half-filled form is still there after Back.
    if (!isShowing(navigation, { screen, params }))
        navigation.dispatch(StackActions.push(screen, params));
};

/** Opens the screen that a tapped notification is about, in the role that it belongs to. */
export const useNotificationRouting = () => {
    const navigation = useNavigation();
    const { notifications } = useServices();
    const { clock } = useStores();
    const { roles } = useMe();
    const [role, chooseRole] = useRole();
    const { mayCloseForms } = usePrompts();
    const push = usePush();
    const refreshAll = useRefreshAll();
    const reportFailure = useReportFailure();
    const awaited = useRef(null);

    const handleState = useEffectEvent(() => {
        const target = awaited.current;
        if (!target || navigation.getRootState().routes[0].name !== FIRST_TABS[target.role]) return;
        awaited.current = null;
        show(navigation, target);
    });

    const handleTap = useEffectEvent(async (data = {}) => {
        const target = NOTIFICATION_TARGETS[data.type]?.(data, dayOnDevice(clock.now()));
        if (!roles.includes(target?.role)) return;
        refreshAll();
        if (target.role === role) {
            show(navigation, target);
        } else if (await mayCloseForms()) {
            awaited.current = target;
            chooseRole(target.role).catch(reportFailure);
        }
    });

    useEffect(() => navigation.addListener('state', () => handleState()), [navigation]);
    useEffect(() => notifications.onPress((data) => handleTap(data)), [notifications]);
    useEffect(() => push?.onMessage(({ tapped, data }) => tapped && handleTap(data)), [push]);
};
