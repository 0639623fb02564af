import * as z from 'zod';

const PLATFORM_ISSUERS = {
    apple: { issuer: 'https://appleid.apple.com', keysUrl: 'https://appleid.apple.com/auth/keys' },
    google: {
        issuer: ['https://accounts.google.com', 'accounts.google.com'],
        keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    },
};

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

const matching = (pattern, example) => {
    const message = `must look like ${example}`;
    return z.string(`is missing; it ${message}`).regex(pattern, message);
};

const count = (min, max, fallback) => {
    const message = `must be a whole number from ${min} to ${max}`;
    return z.coerce
        .number(message)
        .int(message)
        .min(min, message)
        .max(max, message)
        .default(fallback);
};

const commaList = z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,]+/).filter(Boolean));

const databaseSettings = z.object({
    DATABASE_URL: matching(/^postgres(ql)?:\/\/\S+$/, 'postgres://user:password@host/plimsoll'),
});

const serverSettings = databaseSettings.extend({
    SMTP_URL: matching(/^smtps?:\/\/[^\s/]\S*$/, 'smtp://user:password@host:587').refine(
        (url) => URL.canParse(url),
        'is not a URL',
    ),
    MAIL_FROM: matching(/^(\S+@\S+|.*<\S+@\S+>)$/, 'Plimsoll <plimsoll@club.example>'),
    HOST: z.string().default('127.0.0.1'),
    PORT: count(0, 65535, 3000),
    PROXY_HOPS: count(0, 10, 0),
    DATABASE_CONNECTIONS: count(2, 200, 10),
    DATABASE_TIMEOUT: count(1, 3600, 60),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
    OPERATOR_EMAIL: z.email('must be an email address').optional(),
    APPLE_CLIENT_IDS: commaList,
    GOOGLE_CLIENT_IDS: commaList,
});

const parseEnvironment = (schema, environment) => {
    const given = Object.entries(environment)
        .map(([name, value]) => [name, String(value ?? '').trim()])
        .filter(([, value]) => value !== '');
    const { success, data, error } = schema.safeParse(Object.fromEntries(given));
    if (success) return data;
    throw new Error(error.issues.map(({ path, message }) => `${path[0]} ${message}.`).join('\n'));
};

export const readDatabaseUrl = (environment) =>
    parseEnvironment(databaseSettings, environment).DATABASE_URL;

export const readSettings = (environment) => {
    const values = parseEnvironment(serverSettings, environment);
    const audiences = { apple: values.APPLE_CLIENT_IDS, google: values.GOOGLE_CLIENT_IDS };
    return {
        databaseUrl: values.DATABASE_URL,
        databaseConnections: values.DATABASE_CONNECTIONS,
        databaseTimeoutMs: values.DATABASE_TIMEOUT * 1000,
        smtpUrl: values.SMTP_URL,
        mailFrom: values.MAIL_FROM,
        host: values.HOST,
        port: values.PORT,
        proxyHops: values.PROXY_HOPS,
        logLevel: values.LOG_LEVEL,
        operatorEmail: values.OPERATOR_EMAIL ?? null,
        issuers: Object.entries(audiences)
            .filter(([, audience]) => audience.length > 0)
            .map(([platform, audience]) => ({ platform, audience, ...PLATFORM_ISSUERS[platform] })),
    };
};
