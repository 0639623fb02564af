import { NOTICES, noticeMail } from '../mail/notices.js';
import { enqueueJobs } from '../models/jobs.js';
import { listMembershipsOf } from '../models/memberships.js';
import { deletePushTokens, listPushTokens } from '../models/pushTokens.js';
import { findUser } from '../models/users.js';

/**
 * A notice is `{ type, coachId, athleteId, ...details }`, with `type` a key of NOTICES. The whole of
 * it becomes the push's data, so details are strings, and never names or health figures.
 */
export const queueNotices = (db, notices) => enqueueJobs(db, 'sendNotice', notices);

export const sendNotice = async ({ db, pushSender, mailer }, notice) => {
    const { type, coachId, athleteId } = notice;
    const { to, toggle, byEmail, wording } = NOTICES[type];

    // The athlete may have left since the notice was queued.
    const membership = (await listMembershipsOf(db, athleteId)).find(
        (one) => one.coachId === coachId,
    );
    const athlete = membership && (await findUser(db, athleteId));
    const recipient = athlete && to === 'coach' ? await findUser(db, coachId) : athlete;
    if (!recipient || recipient.notifications[toggle] === false) return;
    // Without the role, a coach could neither open the notice nor turn it off.
    if (to === 'coach' && !recipient.roles.includes('coach')) return;

    const message = wording({ ...membership, ...notice, athleteName: athlete.displayName });
    const tokens = pushSender ? await listPushTokens(db, recipient.id) : [];
    if (tokens.length > 0) {
        const { deadTokens } = await pushSender.send({ tokens, ...message, data: notice });
        await deletePushTokens(db, recipient.id, deadTokens);
        if (deadTokens.length < tokens.length) return;
    }
    if (byEmail && recipient.email && recipient.notifications.email !== false) {
        await mailer.send({ to: recipient.email, ...noticeMail(message) });
    }
};
