import { openStores } from '@plimsoll/mobile/src/stores/index.js';

/** Leaves the device signed in as `{ token, user }`, for the app to find when it next starts. */
export const storeSignIn = async (services, signIn) => {
    const { session } = await openStores(services);
    await session.signOut();
    await session.begin(signIn);
    session.store.getState().workspace.close();
};
