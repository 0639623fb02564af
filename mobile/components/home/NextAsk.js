import { addDays, checkInOn, isDayKnown } from '@plimsoll/core';
import { useRecordsProgress } from '../../src/hooks/useRecords.js';
import { useReminderSetting } from '../../src/hooks/useReminderSetting.js';
import { useLocalValue } from '../../src/hooks/useSavedValue.js';
import ReminderOffer from '../reminders/ReminderOffer.js';
import JoinTeamPrompt from '../teams/JoinTeamPrompt.js';
import YesterdayQuestion from './YesterdayQuestion.js';

/** Home asks one thing at a time, and keeps its questions until the check-in is done. */
const NextAsk = ({ history, today }) => {
    const yesterday = addDays(today, -1);
    const [askedAbout, setAskedAbout] = useLocalValue('askedAboutDay');
    const { hasFetched } = useRecordsProgress(['logs', 'rest-days']);
    const { isOn } = useReminderSetting();

    const hasCheckedIn = Boolean(checkInOn(history, today));
    const offersReminder = hasCheckedIn && isOn === null;
    const asksYesterday =
        hasCheckedIn && hasFetched && askedAbout !== yesterday && !isDayKnown(history, yesterday);
    const isFirstCheckIn = history.checkIns.size === 1;

    if (offersReminder && (isFirstCheckIn || !asksYesterday)) return <ReminderOffer />;
    if (asksYesterday)
        return <YesterdayQuestion date={yesterday} onAnswered={() => setAskedAbout(yesterday)} />;
    return <JoinTeamPrompt />;
};

export default NextAsk;
