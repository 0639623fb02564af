import { z } from 'zod';

const HTTPS_ADDRESS = /^https:\/\/[^\s/?#]+(\/[^\s?#]*)?$/i;

const settingsSchema = z.strictObject({
    serverUrl: z
        .string()
        .trim()
        .regex(HTTPS_ADDRESS, 'Expected an https:// address')
        .transform((url) => url.replace(/(\/v1)?\/*$/, '')),
    appleSignIn: z.boolean().default(false),
    googleWebClientId: z.string().trim().default(''),
});

/** iOS lets plain HTTP reach the local network, for Metro, so HTTPS is insisted on here. */
export const parseSettings = (settings) => {
    const { data, error } = settingsSchema.safeParse(settings);
    if (error) throw new Error(`mobile/settings.json is not valid.\n${z.prettifyError(error)}`);
    return data;
};
