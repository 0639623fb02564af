import { fetchMatrix } from '../api/matrix.js';
import { useSnapshot } from './useSnapshot.js';

export const useMatrix = (teamId) =>
    useSnapshot(`matrix/${teamId}`, (api) => fetchMatrix(api, teamId));
