import { distinctExercises, suggestExercises } from '@plimsoll/core';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChipStrip from '../ChipStrip.js';

const MOST_SUGGESTIONS = 8;
const COPIED_FIELDS = ['sets', 'reps', 'load', 'restSec'];
const AS_TYPED = { shouldDirty: true, shouldValidate: true };

/** Choosing one sets the form's name, and fills only the fields that are still empty. */
const ExerciseSuggestions = ({ form, earlier }) => {
    const { t } = useTranslation();
    const values = useWatch({ control: form.control });
    const distinct = useMemo(() => distinctExercises(earlier), [earlier]);

    const fieldsFilledBy = (exercise) =>
        COPIED_FIELDS.filter((field) => values[field] === null && exercise[field] != null);
    const suggestions = suggestExercises(distinct, values.name)
        .filter((exercise) => exercise.name !== values.name || fieldsFilledBy(exercise).length > 0)
        .slice(0, MOST_SUGGESTIONS);

    const handleChoose = (exercise) => {
        for (const field of ['name', ...fieldsFilledBy(exercise)])
            form.setValue(field, exercise[field], AS_TYPED);
    };

    return (
        <ChipStrip
            chips={suggestions.map((exercise) => ({
                icon: 'history',
                label: exercise.name,
                'aria-label': t('exercises.useEarlier', { name: exercise.name }),
                onPress: () => handleChoose(exercise),
            }))}
        />
    );
};

export default ExerciseSuggestions;
