import {
    addDays,
    addMonths,
    dayInZone,
    isoTime,
    MS_PER_DAY,
    notFound,
    REPORT_DAYS,
    reportIn,
    startOfMonth,
} from '@plimsoll/core';
import { listMembers } from '../../models/memberships.js';
import { collections } from '../../models/records.js';
import {
    findCheckInDates,
    listResponsesBy,
    listResponsesTo,
    storeReply,
    storeSeen,
} from '../../models/responses.js';
import { lockUsers } from '../../models/users.js';
import { requireAthlete } from '../coachings.js';
import { queueNotices } from '../notices.js';
import { requireRoom } from '../planLimits.js';
import { requireTeam } from '../teams.js';

const keyOf = ({ athleteId, checkInId }) => athleteId + checkInId;

/** For locked athletes of this coach. A check-in that has been deleted meanwhile is passed over. */
const markSeen = async (db, coachId, seen, now) => {
    const reports = new Map(seen.map((one) => [keyOf(one), reportIn(one.report)]));
    const rows = (await findCheckInDates(db, seen)).map((checkIn) => ({
        ...checkIn,
        coachId,
        report: reports.get(keyOf(checkIn)),
        seenAt: isoTime(now),
    }));
    return rows.length > 0 ? storeSeen(db, rows) : [];
};

export const markTeamSeen = ({ transaction, clock }, { user, params, body }) =>
    transaction(async (db) => {
        const team = await requireTeam(db, user, params.id);
        const ofMembers = async (checkIns) => {
            const ids = new Set((await listMembers(db, team.id)).map(({ id }) => id));
            return checkIns.filter(({ athleteId }) => ids.has(athleteId));
        };
        const wanted = await ofMembers(body.checkIns);
        await lockUsers(db, [user.id, ...wanted.map(({ athleteId }) => athleteId)]);
        // Again, for anyone who left while this waited for the locks.
        return { seen: (await markSeen(db, user.id, await ofMembers(wanted), clock())).length };
    });

export const respond = ({ transaction, clock }, { user, params, body: { report, reply } }) =>
    transaction(async (db) => {
        const { id: athleteId, checkInId } = params;
        const coachId = user.id;
        await lockUsers(db, [coachId, athleteId]);
        await requireAthlete(db, user, athleteId);
        const now = clock();
        const [response] = await markSeen(db, coachId, [{ athleteId, checkInId, report }], now);
        if (!response) throw notFound('check-in');
        if (reply === undefined || reply === response.reply) return response;

        if (reply) {
            await requireRoom(db, coachId, 'athletes', [athleteId], now);
            await queueNotices(db, [{ type: 'reply', coachId, athleteId }]);
        }
        const repliedAt = reply && isoTime(now);
        return storeReply(db, { athleteId, checkInId, coachId }, { reply, repliedAt });
    });

export const listResponses = async ({ db, clock }, { user, params, query }) => {
    const athlete = await requireAthlete(db, user, params.id);
    const from = startOfMonth(query.month ?? dayInZone(clock(), athlete.timeZone));
    const pair = { athleteId: athlete.id, coachId: user.id };
    return { items: await listResponsesBy(db, pair, from, addDays(addMonths(from, 1), -1)) };
};

export const listRecentCheckIns = async ({ db, clock }, { user, params }) => {
    const athlete = await requireAthlete(db, user, params.id);
    const date = dayInZone(clock(), athlete.timeZone);
    const from = addDays(date, 1 - REPORT_DAYS);
    const oldestFirst = await collections['check-ins'].listBetween(db, athlete.id, from, date);
    return { date, items: oldestFirst.reverse() };
};

export const listReplies = async ({ db, clock }, { user }) => ({
    items: await listResponsesTo(db, user.id, isoTime(clock() - REPORT_DAYS * MS_PER_DAY)),
});
