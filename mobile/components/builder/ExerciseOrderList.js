import { LIMITS } from '@plimsoll/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTemplateExercises } from '../../src/hooks/useTemplates.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Callout from '../Callout.js';
import Card from '../Card.js';
import ExerciseSheet from '../exercises/ExerciseSheet.js';
import SectionHeading from '../SectionHeading.js';
import OrderedExercise from './OrderedExercise.js';

/** `exercises` is the form's field array, and `order` its `useDragOrder`. */
const ExerciseOrderList = ({ exercises: { fields, append, update, remove, move }, order }) => {
    const { t } = useTranslation();
    const earlier = useTemplateExercises();
    const [hasArrows, setArrows] = useState(false);
    const [openIndex, setOpenIndex] = useState(null);
    const count = fields.length;
    const arrowsToggle = {
        label: t(hasArrows ? 'builder.stopReordering' : 'builder.reorder'),
        onPress: () => setArrows(!hasArrows),
    };

    return (
        <>
            <SectionHeading
                title={count > 0 ? t('exercises.counted', { count }) : t('exercises.heading')}
                action={count > 1 && arrowsToggle}
            />
            {count === 0 ? (
                <AppText tone="soft">{t('builder.noExercises')}</AppText>
            ) : (
                <Card isFlush role="group" aria-label={t('exercises.heading')}>
                    {fields.map((exercise, index) => (
                        <OrderedExercise
                            key={exercise.id}
                            exercise={exercise}
                            index={index}
                            count={count}
                            order={order}
                            hasArrows={hasArrows && count > 1}
                            onMove={move}
                            onPress={() => setOpenIndex(index)}
                        />
                    ))}
                </Card>
            )}
            {count < LIMITS.exercises ? (
                <Button
                    variant="dashed"
                    icon="plus"
                    label={t('exercises.add')}
                    onPress={() => setOpenIndex(count)}
                />
            ) : (
                <Callout text={t('exercises.full', { count })} />
            )}
            {openIndex !== null && (
                <ExerciseSheet
                    exercise={fields[openIndex]}
                    earlier={earlier}
                    onSave={(exercise) =>
                        openIndex < count ? update(openIndex, exercise) : append(exercise)
                    }
                    onRemove={() => remove(openIndex)}
                    onClose={() => setOpenIndex(null)}
                />
            )}
        </>
    );
};

export default ExerciseOrderList;
