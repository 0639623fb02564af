export default {
    notificationChannel: 'Reminders, timers and alerts',
    confirmDate: 'Done',
    cancelDate: 'Cancel',
};
