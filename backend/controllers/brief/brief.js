import { hasFeature, mostPressingFirst, reportIn } from '@plimsoll/core';
import { openTeamView } from '../teams.js';
import { owesSomething, readMornings } from './mornings.js';

// The day's check-in and recent reports, in the form in which they are marked seen.
const unseenOf = ({ id: athleteId, checkIn, reports }) => {
    const unseen = reports.filter(({ seen }) => !seen);
    if (checkIn && !checkIn.isMarked && !unseen.some(({ id }) => id === checkIn.id))
        unseen.push(checkIn);
    return unseen.map((one) => ({ athleteId, checkInId: one.id, report: reportIn(one) }));
};

const asOwing = ({ id, displayName, reminded }) => ({ id, displayName, reminded });

export const getBrief = async (context, request) => {
    const { user } = request;
    const { date, members } = await openTeamView(context, request);
    const withAttention = hasFeature(user.tier, 'attention');
    const mornings = await readMornings(context.db, members, { coachId: user.id, withAttention });
    const owing = mornings.filter(owesSomething);
    const unseen = mornings.flatMap(unseenOf);
    const withUnseen = new Set(unseen.map(({ athleteId }) => athleteId));
    const present = mornings
        .filter(({ checkIn }) => checkIn)
        .map(({ id, displayName, checkIn: { readiness, hasNote } }) => ({
            id,
            displayName,
            readiness,
            hasNote,
            seen: !withUnseen.has(id),
        }));
    const flagged = mornings
        .filter(({ reasons }) => reasons.length > 0)
        .map(({ id, displayName, date: today, reasons }) => ({
            id,
            displayName,
            date: today,
            reasons,
        }))
        .sort(mostPressingFirst);

    return {
        date,
        checkedIn: present.length,
        total: members.length,
        missing: owing.filter(({ checkIn }) => !checkIn).map(asOwing),
        unlogged: owing
            .filter(({ unlogged }) => unlogged.length > 0)
            .map((morning) => ({ ...asOwing(morning), sessions: morning.unlogged })),
        present,
        attention: withAttention ? flagged : null,
        painReports: withAttention ? null : flagged,
        unseen,
    };
};
