import { emailField, invalidField, Refusal } from '@plimsoll/core';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';

// Failures of the issuer's key service, as against those of the token.
const KEY_OUTAGES = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

const refusalFor = (error) => {
    if (!(error instanceof errors.JOSEError) || KEY_OUTAGES.includes(error.code)) {
        return new Refusal('unavailable', "We couldn't check that sign-in. Try again shortly.");
    }
    const cause = error instanceof errors.JWTExpired ? 'has expired' : "couldn't be verified";
    return invalidField('idToken', `That sign-in ${cause}. Try again.`);
};

/** Checks a platform's ID token. `email` is null unless the platform has verified it. */
export const createIdTokenVerifier = (issuers) => {
    const trusted = new Map(
        issuers.map(({ platform, keysUrl, ...expected }) => [
            platform,
            { expected, keys: createRemoteJWKSet(new URL(keysUrl)) },
        ]),
    );

    return async ({ platform, idToken }) => {
        if (!trusted.has(platform)) {
            throw new Refusal('unavailable', "That way to sign in isn't set up on this server.");
        }
        const { keys, expected } = trusted.get(platform);
        const checks = {
            ...expected,
            algorithms: ['RS256', 'ES256'],
            requiredClaims: ['sub', 'exp'],
        };
        const { payload } = await jwtVerify(idToken, keys, checks).catch((error) => {
            throw refusalFor(error);
        });
        // Apple sends the flag as a string.
        const isVerified = String(payload.email_verified) === 'true';
        const email = (isVerified && emailField.safeParse(payload.email).data) || null;
        return { platformSubject: `${platform}:${payload.sub}`, email };
    };
};
