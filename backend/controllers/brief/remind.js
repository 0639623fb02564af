import { overLimit } from '@plimsoll/core';
import { listMembers } from '../../models/memberships.js';
import { claimReminders } from '../../models/reminders.js';
import { lockUsers } from '../../models/users.js';
import { queueNotices } from '../notices.js';
import { requireRoom, roomIn } from '../planLimits.js';
import { openTeamView } from '../teams.js';
import { owesSomething, readMornings } from './mornings.js';

/** An athlete gets one reminder on each of their days, however many coaches or taps ask for it. */
export const remindTeam = async (context, request) => {
    const coachId = request.user.id;
    const { team, members } = await openTeamView(context, request);
    await requireRoom(context.db, coachId, 'teams', [team.id], context.clock());
    const { tier, fits } = await roomIn(context.db, coachId, 'athletes', context.clock());
    const owing = (await readMornings(context.db, members, { coachId })).filter(owesSomething);
    const withinPlan = owing.filter(({ id }) => fits(id));

    return context.transaction(async (db) => {
        await lockUsers(
            db,
            withinPlan.map(({ id }) => id),
        );
        const remaining = new Set((await listMembers(db, team.id)).map(({ id }) => id));
        const claimed = await claimReminders(
            db,
            withinPlan.filter(({ id }) => remaining.has(id)),
        );
        if (claimed.size === 0 && withinPlan.length < owing.length)
            throw overLimit(tier, 'athletes');
        await queueNotices(
            db,
            withinPlan
                .filter(({ id }) => claimed.has(id))
                .map(({ id, checkIn }) => ({
                    type: checkIn ? 'logReminder' : 'checkInReminder',
                    coachId,
                    athleteId: id,
                })),
        );
        return { reminded: claimed.size };
    });
};
