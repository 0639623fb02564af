import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useStores, useWorkspace } from '../context/appContexts.js';

const useValueIn = (values, name, fallback) => [
    useStore(values.store, (state) => state[name]) ?? fallback,
    useCallback((value) => values.set(name, value), [values, name]),
];

/** Like useState, but kept on this device for whoever uses it. */
export const useDeviceValue = (name, fallback) =>
    useValueIn(useStores().preferences, name, fallback);

/** Like useState, but kept on this device for this user. It outlasts a sign-out, as the queue does. */
export const useLocalValue = (name, fallback) => useValueIn(useWorkspace().local, name, fallback);
