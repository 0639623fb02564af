import { CHECK_IN_KINDS, earliestFirst } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../src/hooks/useRecords.js';
import Card from '../Card.js';
import CheckInSummary from '../checkIn/CheckInSummary.js';
import ImportedBy from '../importing/ImportedBy.js';
import LinkButton from '../LinkButton.js';
import LogRow from '../training/LogRow.js';
import DaySection from './DaySection.js';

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
        label: t('logSession.log'),
        onPress: () => navigate('LogSession', { values: { date } }),
    };
    return (
        <>
            <DaySection
                title={t('history.day.checkIns')}
                action={checkIns[0]?.kind !== 'daily' && addCheckIn}
                note={t('history.day.noCheckIn')}
            >
                {checkIns.map((checkIn) => (
                    <Card key={checkIn.id}>
                        <CheckInSummary checkIn={checkIn} />
                        <ImportedBy record={checkIn} />
                        <LinkButton
                            label={t('common.edit')}
                            aria-label={t('history.day.edit', {
                                kind: t(`terms.checkInKinds.${checkIn.kind}`),
                            })}
                            onPress={() =>
                                navigate('CheckIn', { id: checkIn.id, kind: checkIn.kind, date })
                            }
                        />
                    </Card>
                ))}
            </DaySection>
            <DaySection
                title={t('history.day.sessions')}
                action={addLog}
                note={t(hasRested ? 'training.restDay' : 'training.nothingLogged')}
            >
                {logs.map((log) => (
                    <Card key={log.id} isFlush>
                        <LogRow log={log} onPress={() => navigate('LogSession', { id: log.id })} />
                        <ImportedBy record={log} isInset />
                    </Card>
                ))}
            </DaySection>
        </>
    );
};

export default DayRecords;
