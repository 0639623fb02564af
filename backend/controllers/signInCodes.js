import { randomUUID } from 'node:crypto';
import { CODE_LENGTH, invalidField, isoTime, Refusal } from '@plimsoll/core';
import { codeMail, codeText } from '../mail/signInMessages.js';
import { insertCode, spendTry, takeCode } from '../models/signInCodes.js';
import { codesPerAddress, codesPerNetwork } from './allowances.js';
import { hashOf, randomCode } from './secrets.js';

const VALID_MINUTES = 10;
const TRIES = 5;

// The request's id salts the hash, and binds the code to that request.
const hashOfCode = (requestId, code) => hashOf(`${requestId} ${code}`);

export const requestCode = async ({ db, clock, mailer, smsSender, log }, { body, network }) => {
    const { email, phone } = body;
    if (phone && !smsSender) {
        throw new Refusal('unavailable', "This server doesn't send text messages. Use your email.");
    }
    await codesPerNetwork.spend(db, network());
    await codesPerAddress.spend(db, email ?? phone);

    const id = randomUUID();
    const code = randomCode('0123456789', CODE_LENGTH);
    const expiresAt = isoTime(clock() + VALID_MINUTES * 60_000);
    await insertCode(db, {
        id,
        email,
        phone,
        codeHash: hashOfCode(id, code),
        triesLeft: TRIES,
        expiresAt,
    });
    try {
        if (email) await mailer.send({ to: email, ...codeMail(code, VALID_MINUTES) });
        else await smsSender.send({ to: phone, text: codeText(code, VALID_MINUTES) });
    } catch (failure) {
        log.error({ failure }, 'could not send a sign-in code');
        // An outage must not lock the address out once it is over.
        await codesPerAddress.refund(db, email ?? phone);
        const what = email ? 'email' : 'text message';
        throw new Refusal(
            'unavailable',
            `We couldn't send the ${what}. Try again in a few minutes.`,
        );
    }
    return { requestId: id };
};

/** The address that the code proves. */
export const redeemCode = async ({ db, clock }, { requestId, code }) => {
    const request = await spendTry(db, requestId, isoTime(clock()));
    const matches = request?.codeHash === hashOfCode(requestId, code);
    if (matches && (await takeCode(db, requestId)))
        return { email: request.email, phone: request.phone };
    throw invalidField(
        'code',
        !matches && request?.triesLeft > 0
            ? "That code isn't right. Check it and try again."
            : 'That code no longer works. Ask for a new one.',
    );
};
