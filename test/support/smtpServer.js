import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP listener on loopback. `received` holds `{ to, subject, text, headers }`. */
export const startSmtpServer = async () => {
    const received = [];
    const smtp = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        onData: async (stream, _session, accept) => {
            const { to, subject, text, headers } = await simpleParser(stream);
            received.push({ to: to.text, subject, text, headers });
            accept();
        },
    });
    const listener = smtp.listen(0, '127.0.0.1');
    await once(listener, 'listening');

    return {
        url: `smtp://127.0.0.1:${listener.address().port}`,
        received,
        lastCodeFor: (email) =>
            received.findLast(({ to }) => to === email).subject.match(/\d{6}/)[0],
        close: () => new Promise((resolve) => smtp.close(resolve)),
    };
};
