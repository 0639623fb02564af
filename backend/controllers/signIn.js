import { randomUUID } from 'node:crypto';
import { isoTime, STARTING_PRESETS } from '@plimsoll/core';
import { collections } from '../models/records.js';
import { findUserBySubject, insertUser, linkSubjects, lockSubject } from '../models/users.js';
import { presentUser } from './account.js';
import { startSession } from './sessions.js';
import { redeemCode } from './signInCodes.js';

export const emailSubject = (email) => `email:${email}`;

const openAccount = async (db, fields) => {
    const user = await insertUser(db, fields);
    // Stamped at the start of time, so that any edit wins.
    const times = { createdAt: user.createdAt, updatedAt: isoTime(0) };
    for (const preset of STARTING_PRESETS) {
        await collections['timer-presets'].swap(
            db,
            user.id,
            { id: randomUUID(), ...preset, ...times },
            null,
        );
    }
    return user;
};

/** Signs in to the account of a proven identity, opening one if it has none. */
export const admit = ({ transaction, clock }, { platformSubject, email, phone }) =>
    transaction(async (db) => {
        const subjects = [
            platformSubject,
            email && emailSubject(email),
            phone && `phone:${phone}`,
        ].filter(Boolean);
        const unknown = [];
        let user;
        for (const subject of subjects) {
            await lockSubject(db, subject);
            user = await findUserBySubject(db, subject);
            if (user) break;
            unknown.push(subject);
        }
        user ??= await openAccount(db, { authSubject: subjects[0], email, phone });
        if (unknown.length > 0) await linkSubjects(db, user.id, unknown);
        return { token: await startSession(db, user.id, clock()), user: presentUser(user) };
    });

export const signIn = async (context, { body }) =>
    admit(
        context,
        await (body.requestId && body.code
            ? redeemCode(context, body)
            : context.verifyIdToken(body)),
    );

export const listSignInMethods = ({ settings, smsSender }) => ({
    email: true,
    sms: Boolean(smsSender),
    platforms: settings.issuers.map(({ platform }) => platform),
});
