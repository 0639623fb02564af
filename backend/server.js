import { bufferedOutput, createLogger } from './config/logger.js';
import { readSettings } from './config/settings.js';
import { listen } from './http/listen.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { startService } from './service.js';

const start = async () => {
    const settings = readSettings(process.env);
    const log = createLogger(settings.logLevel, bufferedOutput());
    const service = await startService({ settings, log, mailer: createSmtpMailer(settings) });
    const { url, close } = await listen(service.app, settings);

    let stopping;
    const stop = async () => {
        log.info('stopping');
        await close();
        await service.stop();
    };
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (stopping ??= stop()));

    // Node's own report would print the error's message, which may quote a user's text.
    process.on('uncaughtException', (failure) => {
        log.fatal({ failure }, 'crashed');
        process.exit(1);
    });
    log.info({ url }, 'listening');
};

await start().catch((error) => {
    console.error(error.message);
    process.exit(1);
});
