import { createListeners } from './listeners.js';

/** Local notifications, kept in the controls. `deliverDue` and `press` play the system's part. */
export const createNotifications = (controls) => {
    const presses = createListeners();
    const others = (messages, ids) => messages.filter(({ id }) => !ids.includes(id));

    const cancel = async (ids) =>
        controls.setState(({ scheduled, shown }) => ({
            scheduled: others(scheduled, ids),
            shown: others(shown, ids),
        }));

    const show = async (message) => {
        if (controls.getState().permission !== 'granted') return;
        controls.setState(({ shown }) => ({ shown: [...others(shown, [message.id]), message] }));
    };

    return {
        getPermission: async () => controls.getState().permission,
        requestPermission: async () => {
            const { permission, permissionAnswer } = controls.getState();
            if (permission === 'undetermined') controls.setState({ permission: permissionAnswer });
            return controls.getState().permission;
        },
        openSettings: async () => controls.setState({ permission: 'granted' }),
        isPunctual: async () => true,
        openAlarmSettings: async () => {},
        show,
        schedule: async (message, at) =>
            controls.setState(({ scheduled }) => ({
                scheduled: [...others(scheduled, [message.id]), { ...message, at }],
            })),
        cancel,
        cancelAll: async () => controls.setState({ scheduled: [], shown: [] }),
        onPress: presses.add,

        deliverDue: () => {
            for (const message of controls
                .getState()
                .scheduled.filter(({ at }) => at <= Date.now())) {
                cancel([message.id]);
                show(message);
            }
        },
        press: ({ id, data = {} }) => {
            cancel([id]);
            presses.emit(data);
        },
    };
};
