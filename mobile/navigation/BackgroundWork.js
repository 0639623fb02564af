import MeetsOnDevice from '../components/competitions/MeetsOnDevice.js';
import { useMe, useServices } from '../src/context/appContexts.js';
import { useAlertNotifications } from '../src/hooks/useAlertNotifications.js';
import { useBillingUpdates } from '../src/hooks/useBillingUpdates.js';
import { useDailyReminders } from '../src/hooks/useDailyReminders.js';
import { useForgetDeparted } from '../src/hooks/useForgetDeparted.js';
import { useSaveJournalDrafts } from '../src/hooks/useJournalDrafts.js';
import { useKeepInSync } from '../src/hooks/useKeepInSync.js';
import { useNotificationRouting } from '../src/hooks/useNotificationRouting.js';
import { usePushMessages } from '../src/hooks/usePushMessages.js';
import { useReopenForms } from '../src/hooks/useReopenForms.js';
import { useRestTimerCues } from '../src/hooks/useRestTimerCues.js';
import { useEntries } from '../src/hooks/useResults.js';
import { useAthletePermission, useCoachPermission } from '../src/hooks/useTimelyPermission.js';
import { useWatchLink } from '../src/hooks/useWatchLink.js';

const NotificationWork = () => {
    useNotificationRouting();
    usePushMessages();
    return null;
};

const AthleteWork = () => {
    useAthletePermission();
    useDailyReminders();
    useEntries();
    useRestTimerCues();
    useSaveJournalDrafts();
    return null;
};

const WatchWork = () => {
    useWatchLink();
    return null;
};

const CoachWork = () => {
    useAlertNotifications();
    useBillingUpdates();
    useCoachPermission();
    useForgetDeparted();
    return <MeetsOnDevice />;
};

/** What goes on for a signed-in user whichever screen, and whichever of their roles, is showing. */
const BackgroundWork = () => {
    const { roles } = useMe();
    const { watchLink } = useServices();
    useKeepInSync();
    // A tap that started the app waits for this, and then finds the forms as they were left.
    const areFormsOpen = useReopenForms();
    return (
        <>
            {areFormsOpen && <NotificationWork />}
            {roles.includes('athlete') && <AthleteWork />}
            {roles.includes('athlete') && watchLink && <WatchWork />}
            {roles.includes('coach') && <CoachWork />}
        </>
    );
};

export default BackgroundWork;
