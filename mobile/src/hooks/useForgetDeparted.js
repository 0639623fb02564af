/**
 * Keeps this promise: an athlete who is on none of the coach's teams, and a team that is gone, are
 * in no cached snapshot after the next refresh.
 */
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { fetchTeams } from '../api/teams.js';
import { useWorkspace } from '../context/appContexts.js';
import { useTeams } from './useTeams.js';

const COACHED_IDS = 'coachedIds';

const isNothingFetching = ({ entries }) =>
    !Object.values(entries).some(({ isFetching }) => isFetching);

// The ids are kept on disk, and replaced only after the purge, so closing the app skips nobody.
const forgetDeparted = async ({ local, snapshots }, teams) => {
    const known = local.get(COACHED_IDS) ?? [];
    const current = new Set(teams.flatMap(({ id, athleteIds }) => [id].concat(athleteIds)));
    const departed = known.filter((id) => !current.has(id));
    if (departed.length > 0) await snapshots.forgetMentionsOf(departed);
    if (departed.length > 0 || current.size > known.length)
        await local.set(COACHED_IDS, [...current]);
};

export const useForgetDeparted = () => {
    const workspace = useWorkspace();
    const navigation = useNavigation();
    const teams = useTeams().snapshot.data?.items;
    // Waiting lets what is on screen be replaced rather than blanked, and catches late answers.
    const isQuiet = useStore(workspace.snapshots.store, isNothingFetching);

    useEffect(() => {
        // If the disk refuses, the old ids stay there and the next start purges again.
        if (teams && isQuiet) forgetDeparted(workspace, teams).catch(() => {});
    }, [workspace, teams, isQuiet]);

    // Any screen may cache a newcomer, who must be known before they can be missed.
    useEffect(
        () =>
            navigation.addListener('state', () => workspace.snapshots.refresh('teams', fetchTeams)),
        [navigation, workspace],
    );
};
