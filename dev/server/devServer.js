import { createLogger } from '@plimsoll/backend/config/logger.js';
import { readSettings } from '@plimsoll/backend/config/settings.js';
import { listen } from '@plimsoll/backend/http/listen.js';
import { startService } from '@plimsoll/backend/service.js';
import express from 'express';
import { createAppStore } from './appStore.js';
import { startOpenIdIssuer } from './openIdIssuer.js';
import { createOutbox } from './outbox.js';
import { previewRoutes } from './previewRoutes.js';
import { standInRoutes } from './standInRoutes.js';

/**
 * The real server on loopback, with stand-ins handed in and the browser preview beside it.
 * `parts` replace any of what `startService` is given.
 */
export const startDevServer = async ({ databaseUrl, port, clock = Date.now, parts }) => {
    const standIns = {
        mailbox: createOutbox(),
        smsOutbox: createOutbox(),
        pushOutbox: createOutbox(),
        appStore: createAppStore(clock),
        issuer: await startOpenIdIssuer(),
    };
    const settings = readSettings({
        DATABASE_URL: databaseUrl,
        SMTP_URL: 'smtp://127.0.0.1',
        MAIL_FROM: 'plimsoll@plimsoll.example',
        OPERATOR_EMAIL: 'operator@plimsoll.example',
        PORT: port,
        // Several tests' servers share one PostgreSQL.
        DATABASE_CONNECTIONS: 5,
    });
    const service = await startService({
        settings: { ...settings, issuers: standIns.issuer.issuers },
        log: createLogger('warn'),
        clock,
        mailer: standIns.mailbox,
        smsSender: standIns.smsOutbox,
        pushSender: standIns.pushOutbox,
        purchaseVerifier: standIns.appStore,
        ...parts,
    });
    const app = express()
        .use('/dev', standInRoutes(service.context, standIns))
        .use(previewRoutes())
        .use(service.app);
    const { url, close } = await listen(app, settings);

    return {
        url,
        context: service.context,
        ...standIns,
        stop: async () => {
            await Promise.all([close(), standIns.issuer.close()]);
            await service.stop();
        },
    };
};
