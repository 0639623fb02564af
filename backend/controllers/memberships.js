import { notFound, Refusal } from '@plimsoll/core';
import { startCoaching } from '../models/coachings.js';
import {
    activateMembership,
    listMembershipsOf,
    recordRemoval,
    updateMembership,
} from '../models/memberships.js';
import { findInvite, findTeam } from '../models/teams.js';
import { lockUsers } from '../models/users.js';
import { wrongInvitesPerUser } from './allowances.js';
import { settleDepartures } from './coachings.js';
import { requireRoom, roomIn } from './planLimits.js';

const requireInvite = async (db, user, code) => {
    const invite = await findInvite(db, code, user.id);
    if (!invite) throw new Refusal('not_found', 'No team has that code. Check it with your coach.');
    return invite;
};

// Every try is counted first and a right one refunded, so parallel guesses gain nothing.
const openInvite = async (db, user, code) => {
    await wrongInvitesPerUser.spend(db, user.id);
    const invite = await requireInvite(db, user, code);
    await wrongInvitesPerUser.refund(db, user.id);
    return invite;
};

export const previewInvite = async ({ db }, { user, params }) => {
    const { teamName, coachName } = await openInvite(db, user, params.code);
    return { teamName, coachName };
};

export const joinTeam = async (context, { user, body }) => {
    const { coachId } = await openInvite(context.db, user, body.code);
    return context.transaction(async (db) => {
        await lockUsers(db, [user.id, coachId]);
        const invite = await requireInvite(db, user, body.code);
        const { teamId } = invite;
        const held = (await listMembershipsOf(db, user.id)).find((one) => one.teamId === teamId);
        if (held) return held;

        const teams = await roomIn(db, coachId, 'teams', context.clock());
        const athletes = await roomIn(db, coachId, 'athletes', context.clock());
        if (!teams.fits(teamId) || !athletes.fits(user.id))
            throw new Refusal('team_full', 'This team is full.');
        await startCoaching(db, { coachId, athleteId: user.id });
        return { ...(await activateMembership(db, { teamId, athleteId: user.id })), ...invite };
    });
};

export const listMemberships = async ({ db }, { user }) => ({
    items: await listMembershipsOf(db, user.id),
});

export const changeMembership = async (
    context,
    { user, params: { id: teamId, athleteId }, body },
) => {
    const coachId = (await findTeam(context.db, teamId))?.coachId;
    const isLeaving = user.id === athleteId && !body.availability;
    if (!coachId || !(isLeaving || (user.id === coachId && user.isCoach))) throw notFound('member');

    return context.transaction(async (db) => {
        const now = context.clock();
        const locked = await lockUsers(db, [coachId, athleteId]);
        const membership = await updateMembership(db, { teamId, athleteId }, body);
        if (!membership) throw notFound('member');
        if (body.status === 'removed') {
            if (!isLeaving) await recordRemoval(db, { coachId, athleteId });
            await settleDepartures(db, coachId, locked, now);
        } else {
            await requireRoom(db, coachId, 'teams', [teamId], now);
            await requireRoom(db, coachId, 'athletes', [athleteId], now);
        }
        return membership;
    });
};
