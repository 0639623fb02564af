import { LIMITS } from '@plimsoll/core';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEarlierExercises } from '../../src/hooks/useEarlierExercises.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import ExerciseSection from '../exercises/ExerciseSection.js';
import ExerciseSheet from '../exercises/ExerciseSheet.js';
import SectionHeading from '../SectionHeading.js';

/** A log's optional exercises, each beside what the athlete did last time. */
const LoggedExercisesField = ({ control, log, today }) => {
    const { t } = useTranslation();
    const { field } = useController({ control, name: 'exercises' });
    const date = useWatch({ control, name: 'date' });
    const { earlier, lastLog, lastTime } = useEarlierExercises({ log, date, today });
    // One past the end is a new exercise.
    const [editedIndex, setEditedIndex] = useState(null);
    const exercises = field.value ?? [];
    const count = exercises.length;

    const replaceEdited = (...replacement) => {
        const next = [...exercises];
        next.splice(editedIndex, 1, ...replacement);
        field.onChange(next.length > 0 ? next : null);
    };
    const copyLast = lastLog && {
        label: t('logSession.copyLast'),
        // Notes were about that day.
        onPress: () => field.onChange(lastLog.exercises.map(({ notes, ...exercise }) => exercise)),
    };

    return (
        <>
            {count === 0 ? (
                <SectionHeading title={t('exercises.heading')} action={copyLast} />
            ) : (
                <ExerciseSection
                    exercises={exercises}
                    rowProps={({ name }, index) => ({
                        footnote: lastTime(name),
                        onPress: () => setEditedIndex(index),
                    })}
                />
            )}
            {count < LIMITS.exercises ? (
                <Button
                    variant="dashed"
                    icon="plus"
                    label={t('exercises.add')}
                    onPress={() => setEditedIndex(count)}
                />
            ) : (
                <AppText variant="detail" isCentered>
                    {t('exercises.full', { count })}
                </AppText>
            )}
            {editedIndex !== null && (
                <ExerciseSheet
                    exercise={exercises[editedIndex]}
                    earlier={earlier}
                    hintFor={lastTime}
                    onSave={replaceEdited}
                    onRemove={replaceEdited}
                    onClose={() => setEditedIndex(null)}
                />
            )}
        </>
    );
};

export default LoggedExercisesField;
