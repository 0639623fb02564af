import { admit } from '@plimsoll/backend/controllers/signIn.js';
import express from 'express';
import { isDemoAddress } from '../demo/logins.js';

/** How the dev panel and the app's stand-ins reach the server's. */
export const standInRoutes = (context, { mailbox, smsOutbox, pushOutbox, appStore, issuer }) =>
    express
        .Router()
        .use(express.json())
        .post('/test-login', async ({ body: { email } }, response) => {
            if (isDemoAddress(email)) response.json(await admit(context, { email }));
            else response.sendStatus(404);
        })
        .get('/messages', (_request, response) =>
            response.json([...mailbox.sent, ...smsOutbox.sent]),
        )
        .get('/pushes/:token', ({ params }, response) =>
            response.json(
                pushOutbox.sent.filter(({ tokens }) =>
                    tokens.some(({ token }) => token === params.token),
                ),
            ),
        )
        .post('/id-token', async ({ body: { email } }, response) =>
            response.json(await issuer.issueToken({ sub: email, email, email_verified: true })),
        )
        .post('/store/purchases', ({ body }, response) => response.json(appStore.buy(body)))
        .post('/store/events', ({ body }, response) => {
            appStore.happen(body.receipt, body.event);
            response.json(null);
        });
