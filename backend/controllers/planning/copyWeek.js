import { addDays, dayInZone, groupBy, startOfWeek } from '@plimsoll/core';
import { listLiveBatchesFrom } from '../../models/assignmentBatches.js';
import { listAssignmentsBy } from '../../models/assignments.js';
import { listCountedIds } from '../../models/plans.js';
import { requireRoom, roomIn } from '../planLimits.js';
import { handOut, lockRecipients, weekAfter } from './assign.js';
import { idsOf, sharesOf } from './recipients.js';

const slotOf = ({ templateId, date }, athleteId) => `${templateId} ${date} ${athleteId}`;

/** `batches` and `assignments` start a week before `monday`. */
const planCopies = ({ batches, assignments, teamId, athleteIds, monday, today }) => {
    const followed = new Set(
        batches.filter(({ date }) => date >= monday).map(({ followsId }) => followsId),
    );
    const taken = new Set(assignments.map((held) => slotOf(held, held.athleteId)));
    const holders = groupBy(assignments, ({ batchId }) => batchId);

    return batches
        .filter(({ id, date }) => date < monday && !followed.has(id))
        .filter((batch) => (batch.teamId ?? teamId) === teamId)
        .map((source) => {
            const copy = weekAfter(source);
            const held = holders.get(source.id) ?? [];
            const isForAll = source.forWholeTeam && source.teamId === teamId;
            const wanted = isForAll ? athleteIds : held.map(({ athleteId }) => athleteId);
            const free = wanted.filter((id) => !taken.has(slotOf(copy, id)));
            return { ...copy, shares: sharesOf(source, free, held) };
        })
        .filter(({ date, shares }) => date >= today && shares.length > 0);
};

export const copyLastWeek = ({ transaction, clock }, { user, params: { id: teamId }, body }) =>
    transaction(async (db) => {
        const [coachId, now] = [user.id, clock()];
        const members = await lockRecipients(db, user, { teamId });
        await requireRoom(db, coachId, 'teams', [teamId], now);
        const seats = await roomIn(db, coachId, 'athletes', now);
        const athletes = members.filter(
            ({ id, availability }) => availability !== 'out' && seats.fits(id),
        );

        const monday = startOfWeek(body.date);
        const bothWeeks = { from: addDays(monday, -7), to: addDays(monday, 6) };
        const athleteIds = idsOf(athletes);
        const copies = planCopies({
            batches: await listLiveBatchesFrom(db, coachId, bothWeeks.from),
            assignments: await listAssignmentsBy(db, coachId, athleteIds, bothWeeks),
            teamId,
            athleteIds,
            monday,
            today: dayInZone(now, user.timeZone),
        });

        const usedTemplateIds = (await listCountedIds(db, coachId, 'templates')).filter((id) =>
            copies.some(({ templateId }) => templateId === id),
        );
        await requireRoom(db, coachId, 'templates', usedTemplateIds, now);
        return { items: await handOut(db, copies, { coachId, athletes, now }) };
    });
