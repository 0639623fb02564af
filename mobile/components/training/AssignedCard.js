import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatPrescription, joinDetails } from '../../src/i18n/format.js';
import { GAP, GUTTER, SMALL_GAP } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Column from '../Column.js';
import Icon from '../Icon.js';
import ListRow from '../ListRow.js';
import Row from '../Row.js';
import RowGroup from '../RowGroup.js';
import LogAsDoneButton from './LogAsDoneButton.js';
import WorkoutLogRow from './WorkoutLogRow.js';
import WorkoutBadges from './WorkoutBadges.js';

const PREVIEWED_EXERCISES = 2;
const STRIPES = { assigned: 'violet', done: 'good', skipped: 'faint' };

const Preview = ({ workout: { exercises, note } }) => (
    <Column gap={6}>
        {exercises.slice(0, PREVIEWED_EXERCISES).map(({ name, sets, reps, load }, index) => (
            <Row key={index} isSpread gap={GAP}>
                <AppText numberOfLines={1} style={styles.filling}>
                    {name}
                </AppText>
                <AppText variant="detail" numberOfLines={1} style={styles.prescription}>
                    {formatPrescription({ sets, reps, load })}
                </AppText>
            </Row>
        ))}
        {note ? (
            <Row align="flex-start" gap={SMALL_GAP}>
                <Icon name="message-text-outline" size={18} tone="violet" />
                <AppText variant="detail" numberOfLines={2} style={styles.filling}>
                    {note}
                </AppText>
            </Row>
        ) : null}
    </Column>
);

/** A coach's workout: a preview while it is still to do, and its `logs` once it is done. */
const AssignedCard = ({ workout, logs, today }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { id, name, date, status, exercises, note, plannedMinutes, plannedRpe } = workout;
    const hasPreview = exercises.length > 0 || Boolean(note);
    const hasCome = date <= today;
    return (
        <RowGroup stripe={STRIPES[status]}>
            <ListRow
                title={name}
                badge={<WorkoutBadges workout={workout} today={today} />}
                detail={joinDetails(
                    exercises.length > 0 && t('terms.exerciseCount', { count: exercises.length }),
                    t('terms.minutes', { minutes: plannedMinutes }),
                    t('terms.rpe', { rpe: plannedRpe }),
                )}
                onPress={() => navigation.navigate('Workout', { id })}
            />
            {status === 'assigned' && (hasPreview || hasCome) && (
                <Column gap={GAP} style={styles.body}>
                    {hasPreview && <Preview workout={workout} />}
                    {hasCome && <LogAsDoneButton workout={workout} today={today} />}
                </Column>
            )}
            {logs.map((log) => (
                <WorkoutLogRow key={log.id} log={log} workout={workout} today={today} />
            ))}
        </RowGroup>
    );
};

const styles = StyleSheet.create({
    body: { padding: GUTTER, paddingTop: GAP },
    filling: { flex: 1 },
    prescription: { maxWidth: '55%' },
});

export default AssignedCard;
