import { earliestFirst, stillDue } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAssignments } from '../../src/hooks/useRecords.js';
import { formatDay, joinDetails } from '../../src/i18n/format.js';
import Card from '../Card.js';
import Disc from '../Disc.js';
import ListRow from '../ListRow.js';
import SectionHeading from '../SectionHeading.js';
import DaySessions from './DaySessions.js';

/** Home's workouts and logs. With nothing left to do today, it names the next workout. */
const TodaysTraining = ({ today }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const assignments = useAssignments();
    const hasWorkout = assignments.some(({ date }) => date === today);
    const [next] = stillDue(assignments, today).sort(earliestFirst);
    return (
        <>
            <SectionHeading
                title={t(hasWorkout ? 'workout.today' : 'logSession.today')}
                action={{
                    label: t('logSession.log'),
                    onPress: () => navigation.navigate('LogSession'),
                }}
            />
            <DaySessions date={today} today={today} emptyText={t('logSession.nothingToday')} />
            {next && next.date > today && (
                <Card isFlush>
                    <ListRow
                        leading={<Disc icon="calendar-arrow-right" tone="blue" />}
                        title={next.name}
                        detail={joinDetails(t('workout.next'), formatDay(next.date, today))}
                        onPress={() => navigation.navigate('Workout', { id: next.id })}
                    />
                </Card>
            )}
        </>
    );
};

export default TodaysTraining;
