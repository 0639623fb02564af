import { dayInZone, hasRoom, INVITE_ALPHABET, INVITE_CODE_LENGTH, notFound } from '@plimsoll/core';
import { listMembers } from '../models/memberships.js';
import { hasAssignedAny, readTeamActivity } from '../models/teamActivity.js';
import {
    eraseTeam,
    findTeam,
    insertTeam,
    listTeamsOf,
    setInviteCode,
    updateTeam,
} from '../models/teams.js';
import { lockCoachWith, lockUsers } from '../models/users.js';
import { settleDepartures } from './coachings.js';
import { requireRoom } from './planLimits.js';
import { randomCode } from './secrets.js';

const newInviteCode = () => randomCode(INVITE_ALPHABET, INVITE_CODE_LENGTH);

export const requireTeam = async (db, coach, teamId) => {
    const team = await findTeam(db, teamId);
    if (team?.coachId !== coach.id) throw notFound('team');
    return team;
};

/**
 * What every view of a team starts from: the coach's own team, the day of the view, and today's
 * members, each with the `date` to judge them on (the one asked for, or else their own today).
 */
export const openTeamView = async ({ db, clock }, { user, params, query }) => {
    const team = await requireTeam(db, user, params.id);
    const members = await listMembers(db, team.id);
    const now = clock();
    const todays = {};
    const dateIn = (zone) => query?.date ?? (todays[zone] ??= dayInZone(now, zone));
    for (const member of members) member.date = dateIn(member.timeZone);
    return { team, date: dateIn(user.timeZone), members };
};

export const listTeams = async ({ db, clock }, { user }) => {
    const [teams, activityOf, hasAssigned] = await Promise.all([
        listTeamsOf(db, user.id),
        readTeamActivity(db, user.id, dayInZone(clock(), user.timeZone)),
        hasAssignedAny(db, user.id),
    ]);
    return {
        items: teams.map((team, older) => ({
            ...team,
            ...activityOf(team.id),
            readOnly: !hasRoom(user.tier, 'teams', older),
        })),
        hasAssigned,
    };
};

export const saveTeam = ({ transaction, clock }, { user, params: { id }, body: { name } }) =>
    transaction(async (db) => {
        await lockUsers(db, [user.id]);
        for (;;) {
            const team = await findTeam(db, id);
            if (team && team.coachId !== user.id) throw notFound('team');
            await requireRoom(db, user.id, 'teams', [id], clock());
            if (team) return updateTeam(db, id, { name });
            const made = await insertTeam(db, {
                id,
                name,
                coachId: user.id,
                inviteCode: newInviteCode(),
            });
            if (made) return made;
        }
    });

export const renewInviteCode = async ({ db, clock }, { user, params: { id } }) => {
    await requireTeam(db, user, id);
    await requireRoom(db, user.id, 'teams', [id], clock());
    const team = await setInviteCode(db, id, newInviteCode());
    if (!team) throw notFound('team');
    return team;
};

export const deleteTeam = ({ transaction, clock }, { user, params: { id } }) =>
    transaction(async (db) => {
        await requireTeam(db, user, id);
        const locked = await lockCoachWith(db, user.id, async () =>
            (await listMembers(db, id)).map((member) => member.id),
        );
        await eraseTeam(db, id);
        await settleDepartures(db, user.id, locked, clock());
    });
