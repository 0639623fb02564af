import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useEarlierExercises } from '../../src/hooks/useEarlierExercises.js';
import { useRestTimer } from '../../src/hooks/useRestTimer.js';
import { formatSeconds } from '../../src/i18n/format.js';
import ExerciseSection from '../exercises/ExerciseSection.js';
import IconButton from '../IconButton.js';

/** `log` is the workout's own, once it is done. */
const WorkoutExercises = ({ workout: { exercises, date }, log, today }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { start } = useRestTimer();
    const { lastTime } = useEarlierExercises({ log, date: log?.date ?? date, today });

    const restButton = ({ name: label, restSec: seconds }) => (
        <IconButton
            icon="timer-play-outline"
            tone="violet"
            label={t('restTimer.start', { label, time: formatSeconds(seconds) })}
            onPress={() => {
                start({ label, seconds });
                navigation.navigate('RestTimer');
            }}
        />
    );

    const rowProps = (exercise) => ({
        footnote: lastTime(exercise.name),
        trailing: exercise.restSec > 0 && restButton(exercise),
    });
    return <ExerciseSection exercises={exercises} rowProps={rowProps} />;
};

export default WorkoutExercises;
