export const useRestTimerCues = () => {};
