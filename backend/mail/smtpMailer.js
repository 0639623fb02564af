import nodemailer from 'nodemailer';

// Someone is waiting at the sign-in screen; nodemailer's own limits run to minutes.
const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

export const createSmtpMailer = ({ smtpUrl, mailFrom }) => {
    // nodemailer takes its options from the URL alone, where the operator's own come first.
    const url = new URL(smtpUrl);
    for (const [name, value] of Object.entries(TIMEOUTS)) {
        if (!url.searchParams.has(name)) url.searchParams.set(name, value);
    }
    const transport = nodemailer.createTransport(url.href, { from: mailFrom });
    return { send: ({ to, subject, text }) => transport.sendMail({ to, subject, text }) };
};
