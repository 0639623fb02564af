import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import CoachedCheckIn from '../../components/brief/CoachedCheckIn.js';
import ExerciseRow from '../../components/exercises/ExerciseRow.js';
import DayFigures from '../../components/history/DayFigures.js';
import DaySection from '../../components/history/DaySection.js';
import DayStepper from '../../components/history/DayStepper.js';
import ImportedBy from '../../components/importing/ImportedBy.js';
import Page from '../../components/Page.js';
import RowGroup from '../../components/RowGroup.js';
import SnapshotGate from '../../components/states/SnapshotGate.js';
import LogRow from '../../components/training/LogRow.js';
import { useAthleteDay } from '../../src/hooks/useInsights.js';

const LogInFull = ({ log }) => (
    <RowGroup>
        <>
            <LogRow log={log} />
            <ImportedBy record={log} isInset />
        </>
        {log.exercises?.map((exercise, index) => (
            <ExerciseRow key={index} number={index + 1} exercise={exercise} />
        ))}
    </RowGroup>
);

const Day = ({ day }) => {
    const { t } = useTranslation();
    return (
        <Page isRefreshable>
            <AppText variant="section" role="heading">
                {day.displayName}
            </AppText>
            <DayFigures overview={day} />
            <DaySection title={t('history.day.checkIns')} note={t('history.day.noCheckIn')}>
                {day.checkIns.map((checkIn) => (
                    <CoachedCheckIn key={checkIn.id} athleteId={day.id} checkIn={checkIn}>
                        <ImportedBy record={checkIn} />
                    </CoachedCheckIn>
                ))}
            </DaySection>
            <DaySection title={t('history.day.sessions')} note={t('training.nothingLogged')}>
                {day.logs.map((log) => (
                    <LogInFull key={log.id} log={log} />
                ))}
            </DaySection>
        </Page>
    );
};

/** Params: `athleteId`, `date`, and the athlete's `today`. */
const AthleteDayScreen = ({ route }) => {
    const { athleteId, date, today } = route.params;
    return (
        <>
            <DayStepper date={date} today={today} />
            <SnapshotGate snapshot={useAthleteDay(athleteId, date)}>
                {(day) => <Day day={day} />}
            </SnapshotGate>
        </>
    );
};

export default AthleteDayScreen;
