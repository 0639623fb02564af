// What changes a team or a membership. Each needs the server, and takes useAction's options.
import {
    eraseTeam,
    fetchInvite,
    joinByCode,
    replaceInviteCode,
    storeTeam,
    updateMember,
} from '../api/teams.js';
import { useWorkspace } from '../context/appContexts.js';
import { useAction, useServerAction } from './useAction.js';

export const useSaveTeam = (options) => useServerAction(storeTeam, options);

export const useDeleteTeam = (options) => useServerAction(eraseTeam, options);

/** The new code shows at once, so that the dead one can't be shared while the list reloads. */
export const useReplaceInviteCode = (options) => {
    const { api, snapshots } = useWorkspace();
    return useAction(
        async (teamId) => snapshots.patch('teams', await replaceInviteCode(api, teamId)),
        options,
    );
};

export const useChangeMember = (options) => useServerAction(updateMember, options);

export const useFindInvite = (options) => {
    const { api } = useWorkspace();
    return useAction(async (code) => {
        try {
            return { ...(await fetchInvite(api, code)), code };
        } catch (failure) {
            if (failure.code === 'not_found') failure.fields = { code: failure.message };
            throw failure;
        }
    }, options);
};

/** `onDone` gets `{ membership }`, or `{ refusal }` when the team is full or the code is dead. */
export const useJoinTeam = (options) =>
    useServerAction(async (api, code) => {
        try {
            return { membership: await joinByCode(api, code) };
        } catch (failure) {
            if (['team_full', 'not_found'].includes(failure.code)) return { refusal: failure };
            throw failure;
        }
    }, options);
