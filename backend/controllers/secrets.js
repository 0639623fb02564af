import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';

export const hashOf = (secret) => hash('sha256', secret, 'base64url');

export const randomToken = () => randomBytes(32).toString('base64url');

/** As hard to guess as its parent, which it doesn't reveal. */
export const tokenDerivedFrom = (token, purpose) =>
    createHmac('sha256', token).update(purpose).digest('base64url');

export const randomCode = (alphabet, length) =>
    Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
