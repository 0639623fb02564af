import { useMe } from '../context/appContexts.js';
import { useLocalValue } from './useSavedValue.js';

/** The role whose tabs are showing, and its setter. */
export const useRole = () => {
    const { roles } = useMe();
    const [chosen, choose] = useLocalValue('role');
    return [roles.includes(chosen) ? chosen : roles[0], choose];
};
