import { Refusal } from '@plimsoll/core';
import { listMembers } from '../../models/memberships.js';
import { getAccount } from '../account.js';
import { requireRoom, roomIn } from '../planLimits.js';
import { requireTeam } from '../teams.js';

/** Whose rows a file may hold: `{ self }`, or a team's `{ members, tier }`. */
export const findOwners = async (db, user, teamId, now) => {
    if (!teamId) return { self: await getAccount({ db }, { user }) };
    if (!user.isCoach)
        throw new Refusal('forbidden', "Importing a team's file needs the coach role.");
    await requireTeam(db, user, teamId);
    await requireRoom(db, user.id, 'teams', [teamId], now);
    const { tier, fits } = await roomIn(db, user.id, 'athletes', now);
    const members = await listMembers(db, teamId);
    return { tier, members: members.map((member) => ({ ...member, readOnly: !fits(member.id) })) };
};

/** The same question under the locks, since reading the file took a while. */
export const confirmOwners = async (db, user, { teamId, athleteIds }, now) => {
    const { self, members = [self] } = await findOwners(db, user, teamId, now);
    const open = new Set(members.filter(({ readOnly }) => !readOnly).map(({ id }) => id));
    if (!athleteIds.every((id) => open.has(id)))
        throw new Refusal('invalid', 'The team changed while the file was read. Try again.');
};
