import { listPushTokens } from '@plimsoll/backend/models/pushTokens.js';
import { waitUntil } from './waitUntil.js';

/** The notifications that the phone is showing, once there are `count` of them. */
export const shownOn = (phone, count) =>
    waitUntil(async () => {
        const { shown } = await phone.readControls();
        return shown.length === count && shown;
    });

export const tapNotification = (phone, message) =>
    phone.page.evaluate((tapped) => window.standIns.notifications.press(tapped), message);

export const untilRegistered = (server, person) =>
    waitUntil(async () => (await listPushTokens(server.context.db, person.id)).length > 0);
