import { CHECK_IN_KINDS, earliestFirst } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../src/hooks/useRecords.js';
import ListRow from '../ListRow.js';
import SectionHeading from '../SectionHeading.js';
import LogRow from '../training/LogRow.js';
import RowsOrNote from './RowsOrNote.js';

const useRecordsOn = (collection, date) =>
    useRecords(collection)
        .filter((record) => record.date === date)
        .sort(earliestFirst);

const byKind = (a, b) => CHECK_IN_KINDS.indexOf(a.kind) - CHECK_IN_KINDS.indexOf(b.kind);

/** A day's check-ins and logs, each of which opens for editing. What is missing can be added. */
const DayRecords = ({ date }) => {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const checkIns = useRecordsOn('check-ins', date).sort(byKind);
    const logs = useRecordsOn('logs', date);
    const hasRested = useRecordsOn('rest-days', date).length > 0;
    const addCheckIn = {
        label: t('history.day.addCheckIn'),
        onPress: () => navigate('CheckIn', { date }),
    };
    const addLog = {
        label: t('history.day.addLog'),
        onPress: () => navigate('LogSession', { values: { date } }),
    };
    return (
        <>
            <SectionHeading
                title={t('history.day.checkIns')}
                action={checkIns[0]?.kind !== 'daily' && addCheckIn}
            />
            <RowsOrNote note={t('history.day.noCheckIn')}>
                {checkIns.map((checkIn) => (
                    <ListRow
                        key={checkIn.id}
                        title={t(`terms.checkInKinds.${checkIn.kind}`)}
                        detail={checkIn.notes}
                        onPress={() =>
                            navigate('CheckIn', { id: checkIn.id, kind: checkIn.kind, date })
                        }
                    />
                ))}
            </RowsOrNote>
            <SectionHeading title={t('history.day.sessions')} action={addLog} />
            <RowsOrNote note={t(hasRested ? 'history.day.rested' : 'history.day.noLog')}>
                {logs.map((log) => (
                    <LogRow
                        key={log.id}
                        log={log}
                        onPress={() => navigate('LogSession', { id: log.id })}
                    />
                ))}
            </RowsOrNote>
        </>
    );
};

export default DayRecords;
