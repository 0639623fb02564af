export const useNotificationRouting = () => {};
