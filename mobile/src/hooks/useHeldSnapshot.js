import { useState } from 'react';
import { useStores } from '../context/appContexts.js';

/**
 * For a snapshot beneath something that is being typed. When an athlete leaves, whatever names them
 * goes from the cache, and the form would go with it. This keeps the data until the server answers.
 */
export const useHeldSnapshot = (snapshot) => {
    const { clock } = useStores();
    const { data, error, fetchedAt } = snapshot;
    const [held, setHeld] = useState({});
    if (data && data !== held.data) setHeld({ data, fetchedAt: fetchedAt ?? clock.now() });
    return data || error?.isRefusal ? snapshot : { ...snapshot, ...held };
};
