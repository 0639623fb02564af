import { createClock } from './clock.js';
import { openDisk } from './disk.js';
import { openSavedValues } from './savedValues.js';
import { openSessionStore } from './session.js';

/** Opens the app's state from the device alone: nothing here waits for the network. */
export const openStores = async (services, deviceTime = () => Date.now()) => {
    const disk = await openDisk(services.storage);
    const preferences = await openSavedValues(disk.folder('device'));
    const clock = createClock(preferences, deviceTime);
    const session = await openSessionStore({ services, disk, clock });
    return { preferences, clock, session };
};
