export default {
    title: 'Daily reminder',
    hint: "Only if you haven't checked in yet.",
    message: { title: 'How are you today?', body: 'Your check-in takes a few seconds.' },
    time: 'Time',
    changeTime: 'Reminder time: {{time}}',
    mayBeLate: 'Your phone may deliver it late unless you allow alarms.',
    offer: {
        title: 'Want a daily reminder?',
        accept: 'Remind me',
        decline: 'No reminder',
        done: "We'll remind you at {{time}}. Change it in Settings.",
        blocked: 'Notifications are off. Allow them in Settings to get the reminder.',
    },
};
