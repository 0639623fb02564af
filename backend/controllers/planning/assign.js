import { randomUUID } from 'node:crypto';
import { addDays, invalidField, isLive, isoTime, notFound } from '@plimsoll/core';
import { findBatch, insertBatch } from '../../models/assignmentBatches.js';
import { collections } from '../../models/records.js';
import { lockUsers } from '../../models/users.js';
import { requireRoom } from '../planLimits.js';
import { idsOf, requireRecipients, sharesOfDraft, tellAthletes } from './recipients.js';

/** Locks the coach and the recipients. Anyone who joins meanwhile counts as joining afterwards. */
export const lockRecipients = async (db, coach, audience) => {
    const expected = idsOf(await requireRecipients(db, coach, audience));
    const locked = new Set(idsOf(await lockUsers(db, [coach.id, ...expected])));
    return (await requireRecipients(db, coach, audience)).filter(({ id }) => locked.has(id));
};

/** Stores batches, earliest first, and tells each athlete once. */
export const handOut = async (db, batches, { coachId, athletes, now }) => {
    const stored = [];
    for (const batch of batches) stored.push(await insertBatch(db, batch, isoTime(now)));
    const changes = batches.flatMap(({ date, shares }) =>
        shares.map(({ athleteId }) => ({ athleteId, date })),
    );
    await tellAthletes(db, 'sessionAssigned', { coachId, athletes, changes, now });
    return stored;
};

export const weekAfter = (batch) => ({
    ...batch,
    id: randomUUID(),
    followsId: batch.id,
    date: addDays(batch.date, 7),
});

export const assignSession = ({ transaction, clock }, { user, body }) =>
    transaction(async (db) => {
        const { id, teamId, templateId, date, plannedRpe, plannedMinutes, note } = body;
        const key = { coachId: user.id, id };
        const earlier = await findBatch(db, key);
        if (earlier) return earlier;
        const athletes = await lockRecipients(db, user, body);
        // Its twin may have been first to the lock.
        const twin = await findBatch(db, key);
        if (twin) return twin;

        const now = clock();
        const { stored: template } = await collections.templates.find(db, user.id, templateId);
        if (!isLive(template)) throw notFound('template');
        await requireRoom(db, user.id, 'templates', [templateId], now);
        if (teamId) await requireRoom(db, user.id, 'teams', [teamId], now);
        await requireRoom(db, user.id, 'athletes', idsOf(athletes), now);
        if (athletes.length === 0) throw invalidField('teamId', 'This team has no athletes yet.');

        const batches = [
            {
                ...key,
                teamId,
                forWholeTeam: !body.athleteIds,
                templateId,
                name: template.name,
                exercises: template.exercises,
                date,
                plannedRpe,
                plannedMinutes,
                note,
                shares: sharesOfDraft(body, idsOf(athletes)),
            },
        ];
        while (batches.length < body.weeks) batches.push(weekAfter(batches.at(-1)));
        return (await handOut(db, batches, { coachId: user.id, athletes, now }))[0];
    });
