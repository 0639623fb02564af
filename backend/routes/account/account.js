import { accountSchema, pushTokenSchema } from '@plimsoll/core';
import { deleteAccount, getAccount, updateAccount } from '../../controllers/account.js';
import { issueWatchToken, registerPushToken, signOut } from '../../controllers/sessions.js';

export default [
    { method: 'post', path: '/auth/sign-out', summary: 'End this session', handle: signOut },
    {
        method: 'post',
        path: '/auth/watch-token',
        summary: "A token for this phone's watch",
        handle: issueWatchToken,
    },
    { method: 'get', path: '/me', summary: 'The signed-in user', handle: getAccount },
    {
        method: 'put',
        path: '/me',
        summary: 'Change the profile or the notification toggles',
        body: accountSchema,
        handle: updateAccount,
    },
    { method: 'delete', path: '/me', summary: 'Erase the account', handle: deleteAccount },
    {
        method: 'put',
        path: '/push-tokens',
        summary: "Store this device's push token",
        body: pushTokenSchema,
        handle: registerPushToken,
    },
];
