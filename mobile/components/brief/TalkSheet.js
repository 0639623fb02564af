import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecentCheckIns } from '../../src/hooks/useBrief.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Sheet from '../Sheet.js';
import SnapshotGate from '../states/SnapshotGate.js';
import { describeReasons } from './briefWords.js';
import CoachedCheckIn from './CoachedCheckIn.js';

/** One athlete of the brief: why they are in it, today's check-ins, and earlier unseen reports. */
const TalkSheet = ({ athlete: { id, displayName }, brief, onClose }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const snapshot = useRecentCheckIns(id);
    // As the sheet opened, so that a report doesn't vanish under the finger that marks it seen.
    const [{ unseen, attention, painReports }] = useState(brief);
    const flagged = (attention ?? painReports).find((one) => one.id === id);
    const wasUnseen = (checkIn) => unseen.some(({ checkInId }) => checkInId === checkIn.id);

    const handleProfile = () => {
        onClose();
        navigation.navigate('AthleteProfile', { athleteId: id });
    };

    const renderCheckIns = ({ date, items }) => {
        const checkIns = items.filter((checkIn) => checkIn.date === date || wasUnseen(checkIn));
        if (checkIns.length === 0) return <AppText tone="soft">{t('brief.noCheckIn')}</AppText>;
        return checkIns.map((checkIn) => (
            <CoachedCheckIn key={checkIn.id} athleteId={id} checkIn={checkIn} />
        ));
    };

    return (
        <Sheet
            title={displayName}
            onClose={onClose}
            footer={
                <Button variant="outline" label={t('brief.openProfile')} onPress={handleProfile} />
            }
        >
            {flagged && <AppText tone="soft">{describeReasons(t, flagged)}</AppText>}
            <SnapshotGate snapshot={snapshot}>{renderCheckIns}</SnapshotGate>
        </Sheet>
    );
};

export default TalkSheet;
