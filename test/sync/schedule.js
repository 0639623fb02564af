// One seeded run of three devices editing one athlete's records while things go wrong.
import { randomUUID } from 'node:crypto';
import { addDays, MS_PER_DAY } from '@plimsoll/core';
import { randomFrom } from '@plimsoll/dev/demo/random.js';
import { apiClient } from '../support/apiClient.js';
import { TODAY } from '../support/testServer.js';
import { startDevice } from './device.js';
import { createLedger } from './ledger.js';
import { aCheckIn, aLog, anEntry } from './samples.js';

const STEPS = 24;
const DATES = [TODAY, addDays(TODAY, -1), addDays(TODAY, -200)];
const NETWORK_FAULTS = [
    'lost request',
    'lost answer',
    'lost answer',
    'killed',
    { status: 503, data: { code: 'unavailable' } },
    { status: 502, data: 'Bad gateway' },
];

/** Each carries `mark`, by which the ledger knows the write wherever it turns up. */
const MAKERS = {
    logs: (mark, date) => aLog({ date, exercises: [{ name: mark }] }),
    'check-ins': (mark, date) => aCheckIn({ date, notes: mark }),
    'journal-entries': (mark, date) => anEntry(mark, { date }),
    'timer-presets': (mark) => ({ id: randomUUID(), label: mark, seconds: 45 }),
};

const edit = async ({ device, random, ledger, step }) => {
    const collection = random.pick(Object.keys(MAKERS));
    const { writer, cache } = device.workspace;
    await cache.loadAll();
    const existing = random.chance(0.7) && random.pick(device.records(collection));
    const isDelete = existing && random.chance(0.25);
    const fields = {
        ...MAKERS[collection](`mark-${step}`, random.pick(DATES)),
        ...(existing && { id: existing.id }),
    };
    const saving = isDelete
        ? writer.remove(collection, existing.id)
        : writer.save(collection, fields);
    const saved = await saving.catch((error) =>
        error.message === 'The disk is full.' ? null : Promise.reject(error),
    );
    if (saved) ledger.noteSaved(device, saved);
};

const MISHAPS = [
    ({ device }) => device.kill(),
    ({ device }) => (device.hasSignal = !device.hasSignal),
    ({ device }) => (device.hasSignal = !device.hasSignal),
    ({ device, random }) => (device.clockErrorMs = random.pick([-4, 0, 4]) * MS_PER_DAY),
    ({ device, server }) => apiClient(server.url, device.token).call('post', '/auth/sign-out'),
];

const revive = async (device, athlete) => {
    const { isFull } = device.storage;
    device.storage.isFull = () => false;
    if (!device.isRunning) await device.restart();
    if (!device.workspace) await device.signIn(athlete);
    device.storage.isFull = isFull;
};

/** Throws unless every promise of sync held. Returns how many writes were saved. */
export const runSchedule = async (server, seed) => {
    const random = randomFrom(`schedule ${seed}`);
    const athlete = await server.newAthlete();
    const devices = await Promise.all([0, 1, 2].map(() => startDevice(server)));
    const ledger = createLedger(athlete, devices, Object.keys(MAKERS));
    try {
        for (const device of devices) {
            device.hasSignal = random.chance(0.7);
            device.faultFor = () =>
                device.hasSignal
                    ? random.chance(0.2) && random.pick(NETWORK_FAULTS)
                    : 'lost request';
            device.storage.isFull = () => random.chance(0.05);
        }
        for (let step = 0; step < STEPS; step += 1) {
            const device = random.pick(devices);
            await revive(device, athlete);
            await (random.chance(0.7) ? edit : random.pick(MISHAPS))({
                server,
                device,
                random,
                ledger,
                step,
            });
            await device.sync();
        }

        // Twice round to send, as a device may first learn that it was signed out; then once to hear.
        for (const device of [...devices, ...devices, ...devices]) {
            device.setOffline(false);
            device.storage.isFull = () => false;
            await revive(device, athlete);
            await device.sync();
        }
        return await ledger.audit();
    } catch (cause) {
        throw new Error(`Schedule ${seed} failed.`, { cause });
    } finally {
        for (const device of devices) device.kill();
    }
};
