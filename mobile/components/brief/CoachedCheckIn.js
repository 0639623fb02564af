import { isSeenIn } from '@plimsoll/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRespond, useResponse } from '../../src/hooks/useBrief.js';
import { formatDate } from '../../src/i18n/format.js';
import { GAP } from '../../src/theme/index.js';
import Card from '../Card.js';
import CheckInSummary from '../checkIn/CheckInSummary.js';
import Chip from '../Chip.js';
import Row from '../Row.js';
import ReplyBubble from './ReplyBubble.js';
import ReplySheet from './ReplySheet.js';
import SeenMark from './SeenMark.js';

/** A card with an athlete's check-in, which their coach can mark seen and reply to. */
const CoachedCheckIn = ({ athleteId, checkIn, onReply, children }) => {
    const { t } = useTranslation();
    const { response, canRespond } = useResponse(athleteId, checkIn);
    const markSeen = useRespond(athleteId, checkIn);
    // The version that the coach read, since a newer one may arrive behind the sheet.
    const [replyingTo, setReplyingTo] = useState(null);
    const isSeen = isSeenIn(response, checkIn);
    const reply = response?.reply;

    const handleReply = () => {
        setReplyingTo(checkIn);
        onReply?.(checkIn.id);
    };

    return (
        <Card style={{ gap: GAP }}>
            <CheckInSummary checkIn={checkIn} title={formatDate(checkIn.date, 'weekday')} />
            {children}
            {reply ? <ReplyBubble from={t('brief.response.yours')} text={reply} /> : null}
            {(isSeen || canRespond) && (
                <Row isSpread isWrapping>
                    {isSeen ? (
                        <SeenMark label={t('brief.response.seen')} />
                    ) : (
                        <Chip
                            icon="check"
                            label={t('brief.response.markSeen')}
                            disabled={markSeen.isBusy}
                            onPress={() => markSeen.run()}
                        />
                    )}
                    {canRespond && (
                        <Chip
                            icon="reply-outline"
                            label={t(reply ? 'brief.response.editReply' : 'brief.response.reply')}
                            isChosen={!reply}
                            onPress={handleReply}
                        />
                    )}
                </Row>
            )}
            {replyingTo && (
                <ReplySheet
                    athleteId={athleteId}
                    checkIn={replyingTo}
                    reply={reply}
                    onClose={() => setReplyingTo(null)}
                />
            )}
        </Card>
    );
};

export default CoachedCheckIn;
