import { codeRequestSchema, signInSchema } from '@plimsoll/core';
import { listSignInMethods, signIn } from '../../controllers/signIn.js';
import { requestCode } from '../../controllers/signInCodes.js';

export default [
    {
        method: 'get',
        path: '/auth/methods',
        summary: 'The ways to sign in that are set up',
        handle: listSignInMethods,
    },
    {
        method: 'post',
        path: '/auth/code',
        summary: 'Send a sign-in code',
        body: codeRequestSchema,
        handle: requestCode,
    },
    {
        method: 'post',
        path: '/auth/sign-in',
        summary: 'Exchange a code or an ID token for a session',
        body: signInSchema,
        handle: signIn,
    },
];
