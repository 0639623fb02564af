import { logOfWorkout } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePrompts, useWorkspace } from '../../src/context/appContexts.js';
import { useAction } from '../../src/hooks/useAction.js';
import { useAssignments } from '../../src/hooks/useRecords.js';
import Chip from '../Chip.js';
import AskCard from './AskCard.js';

/** Tells a day of rest from a day that was never logged. */
const YesterdayQuestion = ({ date, onAnswered }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { writer } = useWorkspace();
    const { notify } = usePrompts();
    const open = useAssignments().filter((one) => one.date === date && one.status === 'assigned');
    const [workout] = open;

    const skip = useAction(onAnswered);
    const rested = useAction(
        async () => {
            await writer.save('rest-days', { date });
            for (const { id } of open) await writer.save('assignments', { id, status: 'skipped' });
            notify(t('home.yesterday.noted'));
        },
        { onDone: onAnswered },
    );
    const trained = useAction(
        () =>
            navigation.navigate('LogSession', {
                values: { ...(workout && logOfWorkout(workout, date)), date },
            }),
        { onDone: onAnswered },
    );

    return (
        <AskCard
            title={t('home.yesterday.title')}
            hint={
                workout
                    ? t('home.yesterday.assigned', { name: workout.name })
                    : t('home.yesterday.hint')
            }
            decline={{ label: t('home.yesterday.skip'), onPress: skip.run }}
        >
            <Chip isFilling icon="sleep" label={t('home.yesterday.rested')} onPress={rested.run} />
            <Chip isFilling icon="run" label={t('home.yesterday.trained')} onPress={trained.run} />
        </AskCard>
    );
};

export default YesterdayQuestion;
