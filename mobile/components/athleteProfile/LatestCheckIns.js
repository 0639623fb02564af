import { daysBetween, REPORT_DAYS, reportsPainOrIllness } from '@plimsoll/core';
import { useState } from 'react';
import CoachedCheckIn from '../brief/CoachedCheckIn.js';

/** The newest check-in, and the week's last report of pain or illness if that is another one. */
const LatestCheckIns = ({ athlete: { id, today, checkIns } }) => {
    // A newer check-in must not take the card away from a reply that is being typed.
    const [repliedId, setRepliedId] = useState(null);
    const report = checkIns.find(
        (checkIn) =>
            reportsPainOrIllness(checkIn) && daysBetween(checkIn.date, today) <= REPORT_DAYS,
    );
    return checkIns
        .filter((checkIn, index) => index === 0 || checkIn === report || checkIn.id === repliedId)
        .map((checkIn) => (
            <CoachedCheckIn
                key={checkIn.id}
                athleteId={id}
                checkIn={checkIn}
                onReply={setRepliedId}
            />
        ));
};

export default LatestCheckIns;
