import { isSeenIn } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { useCoachResponses } from '../../src/hooks/useCoachResponses.js';
import { formatDate } from '../../src/i18n/format.js';
import { listNames } from '../brief/briefWords.js';
import ReplyBubble from '../brief/ReplyBubble.js';
import SeenMark from '../brief/SeenMark.js';

/** The coaches' replies, and who has seen today's `checkIn` as it now stands. */
const CoachResponses = ({ checkIn, today }) => {
    const { t } = useTranslation();
    const { responses, replies } = useCoachResponses(today);
    const seenBy = responses
        .filter((response) => response.checkInId === checkIn?.id && isSeenIn(response, checkIn))
        .map(({ coachName }) => coachName);

    return (
        <>
            {replies.map(({ coachId, checkInId, coachName: name, date, reply }) => (
                <ReplyBubble
                    key={coachId + checkInId}
                    from={t(date === today ? 'home.coach.replied' : 'home.coach.repliedEarlier', {
                        name,
                        day: formatDate(date, 'weekday'),
                    })}
                    text={reply}
                />
            ))}
            {seenBy.length > 0 && (
                <SeenMark label={t('home.coach.seenBy', { names: listNames(t, seenBy) })} />
            )}
        </>
    );
};

export default CoachResponses;
