export const useDailyReminders = () => {};
