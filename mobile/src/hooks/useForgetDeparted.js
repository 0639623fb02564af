export const useForgetDeparted = () => {};
