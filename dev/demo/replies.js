import { dailyCheckInId, lastDays } from '@plimsoll/core';

const SEEN_DAYS = 6;

// To the athlete's last check-in before today.
const REPLIES = {
    'Ingrid Dahl': 'Good work lately. Keep the first sets light, and tell me how the legs feel.',
    'Tom Berg': 'Exams come first. Halve the sessions this week, and get to bed.',
    'Amara Diallo': 'Thanks for telling me. Easy running only until the exams are over.',
};

/** The coach has kept up until yesterday, which leaves this morning's brief to be read. */
export const seedReplies = async (coach, today) => {
    const days = lastDays(today, SEEN_DAYS + 1).slice(0, -1);
    for (const team of coach.teams) {
        const checkIns = team.athletes.flatMap(({ id }) =>
            days.map((date) => ({ athleteId: id, checkInId: dailyCheckInId(id, date) })),
        );
        await coach.post(`/teams/${team.id}/seen`, { checkIns });

        for (const { id, name } of team.athletes.filter((athlete) => athlete.name in REPLIES)) {
            const { items } = await coach.get(`/athletes/${id}/check-ins`);
            const last = items.find(({ date }) => date < today);
            await coach.put(`/athletes/${id}/responses/${last.id}`, { reply: REPLIES[name] });
        }
    }
};
