import { COMPETITION_LIMITS, entryIdOf, eventKey, invalidField, notFound } from '@plimsoll/core';
import { eraseEvent, listEvents, storeEvent } from '../../models/competitions.js';
import { listEntries, replaceEntries } from '../../models/entries.js';
import { lockUsers } from '../../models/users.js';
import { requireRoom } from '../planLimits.js';
import { idsOf, requireRecipients } from '../planning/recipients.js';
import { lockEntrants, requireCompetition } from './access.js';
import { refitResults } from './fitResults.js';
import { sheetOf } from './sheet.js';

const { events: MOST_EVENTS, entries: MOST_ENTRIES } = COMPETITION_LIMITS;

const slotOf = ({ event, round }) => `${eventKey(event)} ${eventKey(round ?? '')}`;

const checkFit = (event, athleteIds, { events, entries }) => {
    const others = events.filter(({ id }) => id !== event.id);
    const entered = entries.filter(({ eventId }) => eventId === event.id);
    if (others.length >= MOST_EVENTS)
        throw invalidField('event', `A competition has at most ${MOST_EVENTS} events.`);
    if (entries.length - entered.length + athleteIds.length > MOST_ENTRIES)
        throw invalidField('athleteIds', `A competition has at most ${MOST_ENTRIES} entries.`);
    if (others.some((other) => slotOf(other) === slotOf(event)))
        throw invalidField(
            'event',
            'This competition has that event. For another round of it, name the round.',
        );
    if (entered.some(({ resultId, unit }) => resultId && unit !== event.unit))
        throw invalidField('unit', "Clear this event's marks before you change its unit.");
};

export const saveEvent = ({ transaction, clock }, { user, params: { id, eventId }, body }) =>
    transaction(async (db) => {
        const { athleteIds: wanted, ...fields } = body;
        const { teamId } = await requireCompetition(db, user, id);
        const athleteIds = idsOf(await requireRecipients(db, user, { teamId, athleteIds: wanted }));
        await lockEntrants(db, user, id, athleteIds);
        // Again, since an athlete may have left while this waited for the locks.
        await requireRecipients(db, user, { teamId, athleteIds });
        const competition = await requireCompetition(db, user, id);
        const now = clock();

        const before = { events: await listEvents(db, id), entries: await listEntries(db, id) };
        const entries = athleteIds.map((athleteId) => ({
            id: entryIdOf(eventId, athleteId),
            eventId,
            athleteId,
        }));
        const known = new Set(idsOf(before.entries));
        const newcomers = entries.filter((entry) => !known.has(entry.id));
        await requireRoom(db, user.id, 'teams', [teamId], now);
        await requireRoom(
            db,
            user.id,
            'athletes',
            newcomers.map(({ athleteId }) => athleteId),
            now,
        );

        const event = await storeEvent(db, { ...fields, id: eventId, competitionId: id });
        if (!event) throw notFound('event');
        checkFit(event, athleteIds, before);
        await replaceEntries(db, eventId, entries);
        const isReversed = before.events.some(
            (old) => old.id === eventId && old.betterIs !== event.betterIs,
        );
        await refitResults(db, id, { now, reversedId: isReversed && eventId });
        return sheetOf(db, competition);
    });

export const deleteEvent = ({ transaction }, { user, params: { id, eventId } }) =>
    transaction(async (db) => {
        await lockUsers(db, [user.id]);
        const competition = await requireCompetition(db, user, id);
        await eraseEvent(db, id, eventId);
        return sheetOf(db, competition);
    });
