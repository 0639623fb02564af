import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_FOLDER = '/var/run/postgresql';
const DEV_DATABASE = 'plimsoll_dev';
const NO_SUCH_DATABASE = '3D000';

// Debian trusts a local user on its socket, and asks for a password over TCP.
const localUrl = () => {
    const socket = existsSync(SOCKET_FOLDER) ? `?host=${SOCKET_FOLDER}` : '';
    return `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1/${socket}`;
};

const serverUrl = () => new URL(process.env.DATABASE_URL || localUrl());

const urlOf = (database) => Object.assign(serverUrl(), { pathname: `/${database}` }).href;

const adviceFor = ({ code }) => {
    const role = decodeURIComponent(serverUrl().username) || userInfo().username;
    const start =
        process.platform === 'darwin'
            ? 'brew services start postgresql'
            : 'sudo service postgresql start';
    const stopped = `PostgreSQL doesn't answer. Set DATABASE_URL, or start it:\n  ${start}`;
    return {
        ECONNREFUSED: stopped,
        ENOENT: stopped,
        28000: `PostgreSQL has no role for you. Make one:\n  sudo -u postgres createuser --createdb ${role}`,
        42501: `Your role can't create databases. Allow it:\n  sudo -u postgres psql -c 'alter role "${role}" createdb'`,
    }[code];
};

const runOn = async (database, statement) => {
    const client = new pg.Client(urlOf(database));
    try {
        await client.connect();
        await client.query(statement);
    } catch (cause) {
        throw new Error(adviceFor(cause) ?? `Check DATABASE_URL: ${cause.message}`, { cause });
    } finally {
        await client.end();
    }
};

const createDatabase = (name) => runOn('postgres', `create database ${pg.escapeIdentifier(name)}`);

/** The URL of the database that DATABASE_URL names, or of `plimsoll_dev`, made if it is missing. */
export const ensureDevDatabase = async () => {
    const name = decodeURIComponent(serverUrl().pathname.slice(1)) || DEV_DATABASE;
    await runOn(name, 'select').catch((error) =>
        error.cause.code === NO_SUCH_DATABASE ? createDatabase(name) : Promise.reject(error),
    );
    return urlOf(name);
};

export const createScratchDatabase = async () => {
    const name = `plimsoll_scratch_${randomBytes(6).toString('hex')}`;
    await createDatabase(name);
    return {
        url: urlOf(name),
        drop: () => runOn('postgres', `drop database ${name} with (force)`),
    };
};
