import { earliestFirst, plannedLoadOf } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Column from '../../components/Column.js';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import EmptyState from '../../components/states/EmptyState.js';
import RecordsGate from '../../components/states/RecordsGate.js';
import StatTiles from '../../components/StatTiles.js';
import WorkoutLogRow from '../../components/training/WorkoutLogRow.js';
import WorkoutActions from '../../components/training/WorkoutActions.js';
import WorkoutBadges from '../../components/training/WorkoutBadges.js';
import WorkoutExercises from '../../components/training/WorkoutExercises.js';
import { useAssignments, useRecords } from '../../src/hooks/useRecords.js';
import { useToday } from '../../src/hooks/useToday.js';
import { formatDay, formatNumber } from '../../src/i18n/format.js';

const Workout = ({ workout }) => {
    const { t } = useTranslation();
    const today = useToday();
    const { id, name, date, note, status, exercises, plannedMinutes, plannedRpe } = workout;
    const logs = useRecords('logs')
        .filter(({ assignmentId }) => assignmentId === id)
        .sort(earliestFirst);
    const plan = [
        { value: plannedMinutes, caption: t('workout.minutes') },
        { value: plannedRpe, caption: t('workout.rpe') },
        { value: formatNumber(plannedLoadOf(workout)), caption: t('workout.load') },
    ];

    return (
        <Page
            isRefreshable
            footer={status !== 'done' && <WorkoutActions workout={workout} today={today} />}
        >
            <Column gap={4}>
                <Row isWrapping style={styles.dateLine}>
                    <AppText variant="label">{formatDay(date, today)}</AppText>
                    <WorkoutBadges workout={workout} today={today} />
                </Row>
                <AppText variant="title" role="heading">
                    {name}
                </AppText>
            </Column>
            <StatTiles tiles={plan} />
            {note ? (
                <Card stripe="violet">
                    <AppText variant="label">{t('workout.note')}</AppText>
                    <AppText>{note}</AppText>
                </Card>
            ) : null}
            {logs.length > 0 && (
                <RowGroup stripe="good">
                    {logs.map((log) => (
                        <WorkoutLogRow key={log.id} log={log} workout={workout} today={today} />
                    ))}
                </RowGroup>
            )}
            {exercises.length > 0 && (
                <WorkoutExercises workout={workout} log={logs[0]} today={today} />
            )}
        </Page>
    );
};

/** Params: the assignment's `id`. */
const WorkoutScreen = ({ route, navigation }) => {
    const { t } = useTranslation();
    const workout = useAssignments().find(({ id }) => id === route.params.id);
    if (workout) return <Workout workout={workout} />;
    return (
        <RecordsGate collections={['assignments']}>
            <Page isRefreshable>
                <EmptyState
                    icon="calendar-remove-outline"
                    title={t('workout.gone.title')}
                    hint={t('workout.gone.hint')}
                    action={{ label: t('workout.gone.action'), onPress: navigation.goBack }}
                />
            </Page>
        </RecordsGate>
    );
};

// As tall as a badge, so that nothing moves when one appears.
const styles = StyleSheet.create({ dateLine: { minHeight: 22 } });

export default WorkoutScreen;
