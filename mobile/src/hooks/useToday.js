import { dayOnDevice } from '@plimsoll/core';
import { useState } from 'react';
import { useStores } from '../context/appContexts.js';
import { useForeground } from './useForeground.js';
import { useDeviceValue } from './useSavedValue.js';

const CHECK_EVERY_MS = 20_000;

/** `read(now)`, with a new render whenever that changes. */
export const useClockReading = (read) => {
    const { clock } = useStores();
    const reading = read(clock.now());
    const [, setSeen] = useState(reading);
    useDeviceValue('clockOffset');
    useForeground(() => setSeen(read(clock.now())), CHECK_EVERY_MS);
    return reading;
};

/** Today's date where the device is. It moves on at midnight, even in an app left open. */
export const useToday = () => useClockReading(dayOnDevice);
