import { admit } from '@plimsoll/backend/controllers/signIn.js';
import {
    createMemoryStorage,
    createMemoryTokenStore,
} from '@plimsoll/dev/standIns/memoryDevice.js';
import { openStores } from '@plimsoll/mobile/src/stores/index.js';
import axios from 'axios';

const overHttp = axios.getAdapter('http');

const never = () => new Promise(() => {});

// A killed app's pending work neither finishes nor fails.
const untilKilled = (part, life) =>
    new Proxy(part, { get: (target, name) => (life.isOver ? never : target[name]) });

const faultyAdapter = (device, life) => async (config) => {
    const fail = (response) =>
        Promise.reject(new axios.AxiosError('Fault', 'ERR_NETWORK', config, null, response));
    if (life.isOver) return never();
    const fault = device.faultFor(config);
    if (fault === 'lost request') return fail();
    if (fault?.status) return fail({ headers: {}, ...fault });

    const exchange = overHttp({ ...config, proxy: false, signal: undefined }).then(
        async (response) => {
            if (config.method !== 'get') await device.onAccepted(config, response);
            return response;
        },
    );
    await (device.lastExchange = exchange.catch(() => {}));
    if (fault === 'killed') device.kill();
    if (life.isOver) return never();
    return fault === 'lost answer' ? fail() : exchange;
};

/**
 * The app's real stores, with a disk, a clock and a network that can be made to fail.
 * `faultFor(request)` gives 'lost request', 'lost answer', 'killed' (before the answer is read), a
 * response to put in the server's place, or nothing.
 */
export const startDevice = async (server) => {
    let life;
    const device = {
        storage: createMemoryStorage(),
        tokenStore: createMemoryTokenStore(),
        clockErrorMs: 0,
        faultFor: () => undefined,
        onAccepted: () => {},

        get isRunning() {
            return !life.isOver;
        },
        get workspace() {
            return device.session.store.getState().workspace;
        },
        records: (collection) => device.workspace.view.store.getState()[collection],
        queued: () => device.workspace.queue.store.getState(),
        save: (collection, fields) => device.workspace.writer.save(collection, fields),
        sync: () => Promise.race([device.workspace?.sync.run(), life.ended]),
        setOffline: (isOffline) => {
            device.faultFor = () => isOffline && 'lost request';
        },

        signIn: async ({ email }) => {
            const signIn = await admit(server.context, { email });
            device.token = signIn.token;
            await device.session.begin(signIn);
        },
        kill: () => {
            life.isOver = true;
            life.end();
            device.workspace?.close();
        },
        restart: async () => {
            if (life) device.kill();
            await device.lastExchange;
            const next = (life = {});
            next.ended = new Promise((resolve) => (next.end = resolve));
            const services = {
                serverUrl: server.url,
                storage: untilKilled(device.storage, next),
                tokenStore: untilKilled(device.tokenStore, next),
                httpAdapter: faultyAdapter(device, next),
            };
            Object.assign(
                device,
                await openStores(services, () => server.clock() + device.clockErrorMs),
            );
        },
    };
    await device.restart();
    return device;
};

/** A signed-in device that is switched off when the test ends. */
export const deviceFor = async (context, server, person) => {
    const device = await startDevice(server);
    context.after(device.kill);
    await device.signIn(person);
    await device.sync();
    return device;
};
