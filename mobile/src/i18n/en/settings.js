export default {
    offline: "You're offline. Changes to your account need a connection.",
    profile: { title: 'Edit profile', save: 'Save profile', saved: 'Profile saved.' },
    signsInWith: 'You sign in with {{address}}.',
    platforms: { apple: 'Apple', google: 'Google' },
    role: {
        heading: 'Using Plimsoll as',
        add: {
            athlete: {
                row: 'Add the athlete role',
                title: 'Train with Plimsoll too?',
                message:
                    'You get your own check-ins, training log and journal, all free. Your teams stay as they are. Switch roles here in Settings.',
                action: 'Add and switch',
            },
            coach: {
                row: 'Add the coach role',
                title: 'Coach with Plimsoll too?',
                message:
                    'You can create a team on the free plan. Your own training stays as it is. Switch roles here in Settings.',
                action: 'Add and switch',
            },
        },
    },
    account: 'Account',
    teams: { title: 'My teams', detail: 'Join one, or leave' },
    plans: { title: 'Plans', detail: 'Limits and renewal' },
    theme: { heading: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
    notifications: {
        heading: 'Notifications',
        kinds: {
            sessions: { title: 'Sessions', detail: 'A coach assigns, moves or cancels one' },
            replies: { title: 'Replies', detail: 'A coach answers your check-in' },
            coachReminders: {
                title: 'Reminders from a coach',
                detail: 'A check-in or a log is missing',
            },
            alerts: { title: 'Alerts', detail: "An athlete's load or wellness needs a look" },
            painReports: { title: 'Pain or illness', detail: 'An athlete reports either' },
            email: {
                title: 'Email',
                detail: "For alerts, reports and reminders that can't reach this phone",
            },
        },
        denied: {
            title: 'Notifications are off',
            hint: "Everything still shows in the app. To turn them on, open your phone's settings for Plimsoll, choose Notifications, and allow them.",
            action: 'Open system settings',
        },
        undetermined: {
            title: "Notifications aren't on yet",
            hint: 'Your phone asks once. You choose the kinds below.',
            action: 'Allow notifications',
        },
    },
    data: 'Your data',
    import: { title: 'Import', detail: 'From a spreadsheet' },
    download: {
        title: 'Download all my data',
        detail: 'As one JSON file',
        lacks_one: "The file lacks {{count}} change that hasn't been sent yet.",
        lacks_other: "The file lacks {{count}} changes that haven't been sent yet.",
        interrupted: "The download didn't finish. Check your connection and free space.",
        failed: "The file couldn't be made. Try again shortly.",
        gone: 'That is no longer there to download.',
    },
    signOut: 'Sign out',
    unsent: {
        title_one: "{{count}} change hasn't been sent",
        title_other: "{{count}} changes haven't been sent",
        message:
            'What is unsent exists only on this device. It waits here until you sign in again, and is lost if you remove the app.',
        action: 'Sign out anyway',
        cancel: 'Stay signed in',
    },
    deletion: {
        title: 'Delete account',
        heading: "This can't be undone",
        erased: 'Erased at once',
        kept: 'What stays',
        profile: 'Your profile, and your sign-in on every device',
        athlete: [
            'Your check-ins, sessions, results and journal',
            'Your place on every team, and all that coaches see of you',
        ],
        coach: [
            'Your teams, templates, competitions and replies',
            'The sessions that you planned from today on',
            'Your plan. A subscription is cancelled',
        ],
        athletesKeep: 'Your athletes keep their own check-ins, logs, results and past workouts',
        action: 'Delete my account',
        question: {
            title: 'Delete your account?',
            message: "All of it is erased now, and we can't bring it back.",
            action: 'Delete for good',
            cancel: 'Keep my account',
        },
    },
};
