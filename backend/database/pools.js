import pg from 'pg';
import { TimedClient } from './TimedClient.js';

const LOCK_TIMEOUT = '55P03';
const PATIENT_CONNECTIONS = 2;

const SESSION_SETTINGS = [
    'TimeZone=UTC',
    'DateStyle=ISO',
    // Compiling a query costs far more than running any of ours.
    'jit=off',
    // A process that is cut off in mid-write must not keep its users locked.
    'idle_in_transaction_session_timeout=60s',
];

const configOf = (connectionString, { max, timeoutMs }, settings) => ({
    connectionString,
    max,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: 10_000,
    Client: TimedClient,
    timeoutMs,
    options: settings.map((setting) => `-c ${setting}`).join(' '),
});

// Unheard, either event would end the process. The pool's repeats that of an idle client.
const hearErrors = (pool, log) =>
    pool
        .on('error', () => {})
        .on('connect', (client) =>
            client.on('error', (failure) => log.warn({ failure }, 'lost a database connection')),
        );

export const isLockTimeout = (error) => error?.code === LOCK_TIMEOUT;

export const createPool = (url, { log, ...limits }) =>
    hearErrors(new pg.Pool(configOf(url, limits, SESSION_SETTINGS)), log);

/**
 * No connection of this pool waits long for a lock. Its work then starts again on `patient`, a small
 * pool of its own, so the writes that a large import holds up can't starve everyone else.
 */
export class RequestPool extends pg.Pool {
    constructor(url, options) {
        super(configOf(url, options, [...SESSION_SETTINGS, 'lock_timeout=200ms']));
        hearErrors(this, options.log);
        this.patient = createPool(url, { ...options, max: PATIENT_CONNECTIONS });
    }

    query(statement, values) {
        return super.query(statement, values).catch((error) => {
            if (!isLockTimeout(error)) throw error;
            return this.patient.query(statement, values);
        });
    }

    end() {
        return Promise.all([super.end(), this.patient.end()]);
    }
}
