// An athlete's everyday paths through the app, for the browser tests.
import { WELLNESS_ITEMS } from '@plimsoll/core';
import terms from '@plimsoll/mobile/src/i18n/en/terms.js';

/** `answers` are sleep, energy, soreness and mood, on a check-in form that is open. */
export const answerCheckIn = async (phone, answers) => {
    for (const [index, item] of WELLNESS_ITEMS.entries()) {
        await phone.tap(`${terms.items[item]}: ${terms.answers[item][answers[index] - 1]}`);
    }
};

/** From Home, in six taps. */
export const checkIn = async (phone, answers) => {
    await phone.tap('Check in');
    await answerCheckIn(phone, answers);
    await phone.tap('Save check-in');
};

/** On a Log Session form that is open. */
export const fillSession = async (phone, { minutes, rpe, date }) => {
    if (date) {
        await phone.tap(/^Date: /);
        await phone.pick(date);
    }
    await phone.fill('Minutes', minutes);
    await phone.tap(new RegExp(`^RPE ${rpe},`));
};

/** From Home. */
export const logSession = async (phone, session) => {
    await phone.tap('Log a session');
    await fillSession(phone, session);
    await phone.tap('Save session');
};

/** From Welcome, with the code that the SMTP listener got. */
export const signInByEmail = async (phone, server, email) => {
    await phone.tap('Continue with email');
    await phone.fill('Email address', email);
    await phone.tap('Send code');
    await phone.see('Enter your code');
    await phone.fill('6-digit code', server.smtp.lastCodeFor(email));
};
