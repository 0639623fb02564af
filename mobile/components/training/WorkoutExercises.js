import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useEarlierExercises } from '../../src/hooks/useEarlierExercises.js';
import { useRestTimer } from '../../src/hooks/useRestTimer.js';
import { formatSeconds } from '../../src/i18n/format.js';
import ExerciseRow from '../exercises/ExerciseRow.js';
import IconButton from '../IconButton.js';
import RowGroup from '../RowGroup.js';
import SectionHeading from '../SectionHeading.js';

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

    return (
        <>
            <SectionHeading title={t('exercises.counted', { count: exercises.length })} />
            <RowGroup>
                {exercises.map((exercise, index) => (
                    <ExerciseRow
                        key={index}
                        number={index + 1}
                        exercise={exercise}
                        footnote={lastTime(exercise.name)}
                        trailing={exercise.restSec > 0 && restButton(exercise)}
                    />
                ))}
            </RowGroup>
        </>
    );
};

export default WorkoutExercises;
