export const useAlertNotifications = () => {};
