import { dayInZone, invalidField, notFound } from '@plimsoll/core';
import { listCoachedAmong } from '../../models/assignmentBatches.js';
import { listMembers } from '../../models/memberships.js';
import { queueNotices } from '../notices.js';
import { requireTeam } from '../teams.js';

export const idsOf = (rows) => rows.map(({ id }) => id);

/** The whole team, the named athletes, or with both the named members of that team. */
export const requireRecipients = async (db, coach, { teamId, athleteIds }) => {
    const candidates = teamId
        ? await listMembers(db, (await requireTeam(db, coach, teamId)).id)
        : await listCoachedAmong(db, coach.id, athleteIds);
    if (!athleteIds) return candidates;
    const wanted = new Set(athleteIds);
    const athletes = candidates.filter(({ id }) => wanted.has(id));
    if (athletes.length < wanted.size) throw notFound('athlete');
    return athletes;
};

/** What each athlete is asked to do: the session's figures and note, unless they have their own. */
export const sharesOf = (session, athleteIds, adjustments) => {
    const own = new Map(adjustments.map((adjustment) => [adjustment.athleteId, adjustment]));
    return athleteIds.map((athleteId) => ({
        athleteId,
        plannedRpe: own.get(athleteId)?.plannedRpe ?? session.plannedRpe,
        plannedMinutes: own.get(athleteId)?.plannedMinutes ?? session.plannedMinutes,
        note: own.get(athleteId)?.note || session.note || null,
    }));
};

export const sharesOfDraft = (draft, athleteIds) => {
    if (!draft.adjustments.every(({ athleteId }) => athleteIds.includes(athleteId)))
        throw invalidField('adjustments', 'Adjust only athletes who get the session.');
    return sharesOf(draft, athleteIds, draft.adjustments);
};

/**
 * One notice for each of the `athletes`, about the first of their `changes` that isn't in their own
 * past. A change is `{ athleteId, date, formerDate? }`.
 */
export const tellAthletes = (db, type, { coachId, athletes, changes, now }) => {
    const todays = new Map(athletes.map(({ id, timeZone }) => [id, dayInZone(now, timeZone)]));
    const notices = new Map();
    for (const { athleteId, date, formerDate = date } of changes) {
        const isComing = [date, formerDate].some((day) => day >= todays.get(athleteId));
        if (isComing && athleteId !== coachId && !notices.has(athleteId))
            notices.set(athleteId, { type, coachId, athleteId, date });
    }
    return queueNotices(db, [...notices.values()]);
};
