import { listen } from '@plimsoll/backend/http/listen.js';
import { SIGN_IN_PLATFORMS } from '@plimsoll/core';
import express from 'express';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

const AUDIENCE = 'app.plimsoll.dev';
const ALGORITHM = 'ES256';

/** Stands in for Apple and Google. The server's real verifier fetches its key and checks its tokens. */
export const startOpenIdIssuer = async () => {
    const { publicKey, privateKey } = await generateKeyPair(ALGORITHM);
    const keys = [await exportJWK(publicKey)];
    const app = express().get('/keys', (_request, response) => response.json({ keys }));
    const { url, close } = await listen(app, { host: '127.0.0.1', port: 0 });

    return {
        close,
        issuers: SIGN_IN_PLATFORMS.map((platform) => ({
            platform,
            issuer: url,
            keysUrl: `${url}/keys`,
            audience: [AUDIENCE],
        })),
        issueToken: (claims) => {
            const exp = Math.floor(Date.now() / 1000) + 600;
            return new SignJWT({ iss: url, aud: AUDIENCE, exp, ...claims })
                .setProtectedHeader({ alg: ALGORITHM })
                .sign(privateKey);
        },
    };
};
