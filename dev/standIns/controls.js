import { demoAddress } from '../demo/logins.js';

/** What the stand-ins on the phone's side can be set to do, and what they have been asked. */
export const STARTING_CONTROLS = {
    isAirplaneMode: false,
    // The system's state, and what the user will answer when asked.
    permission: 'undetermined',
    permissionAnswer: 'granted',
    // 'succeed', 'fail' or 'cancel'.
    purchaseOutcome: 'succeed',
    receipt: undefined,
    platformAccount: demoAddress('sam'),
    pushToken: undefined,
    pushesSeen: 0,
    tappedPush: null,
    scheduled: [],
    shown: [],
    sharedText: null,
    watchPayload: null,
    // Names of services to leave out, as the production entry does. It takes a reload.
    without: [],
};
