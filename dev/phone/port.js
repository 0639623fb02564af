export const PHONE_SERVER_PORT = 3000;
