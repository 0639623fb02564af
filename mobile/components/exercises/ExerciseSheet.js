import { exerciseSchema } from '@plimsoll/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import { useAction } from '../../src/hooks/useAction.js';
import { useCloseGuard } from '../../src/hooks/useCloseGuard.js';
import { useSchemaForm } from '../../src/hooks/useSchemaForm.js';
import { GAP } from '../../src/theme/index.js';
import Button from '../Button.js';
import NumberField from '../forms/NumberField.js';
import TextField from '../forms/TextField.js';
import Row from '../Row.js';
import Sheet from '../Sheet.js';
import ExerciseSuggestions from './ExerciseSuggestions.js';

const BLANK = { name: '', sets: null, reps: null, load: null, restSec: null, notes: null };

/**
 * Edits `exercise`, or without one makes a new one. `earlier` are exercises to suggest, latest
 * first, and `hintFor(name)` is a line to show under the name. It calls `onClose` itself after
 * `onSave(exercise)` or `onRemove()`.
 */
const ExerciseSheet = ({ exercise, earlier, hintFor, onSave, onRemove, onClose }) => {
    const { t } = useTranslation();
    const { confirm } = usePrompts();
    const form = useSchemaForm(exerciseSchema, { ...BLANK, ...exercise });
    const { control } = form;
    const name = useWatch({ control, name: 'name' });
    const handleClose = useCloseGuard(form.formState.isDirty, onClose);
    const save = useAction(onSave, { onDone: () => onClose() });
    const field = (key) => ({ control, name: key, label: t(`exercises.${key}`) });

    const handleRemove = async () => {
        const question = t('exercises.removeQuestion', { returnObjects: true });
        if (!(await confirm(question))) return;
        onRemove();
        onClose();
    };

    const buttons = (
        <Row align="stretch">
            {exercise && onRemove && (
                <Button
                    isFilling
                    variant="danger"
                    label={t('common.remove')}
                    onPress={handleRemove}
                />
            )}
            <Button
                isFilling
                label={t(exercise ? 'common.done' : 'common.add')}
                onPress={form.handleSubmit((fields) => save.run(fields))}
            />
        </Row>
    );

    return (
        <Sheet
            title={t(exercise ? 'exercises.edit' : 'exercises.add')}
            onClose={handleClose}
            footer={buttons}
        >
            <TextField
                {...field('name')}
                placeholder={t('exercises.nameExample')}
                hint={hintFor?.(name)}
            />
            {earlier && <ExerciseSuggestions form={form} earlier={earlier} />}
            <Row align="flex-start" gap={GAP}>
                <NumberField {...field('sets')} isFilling />
                <TextField
                    {...field('reps')}
                    placeholder={t('exercises.repsExample')}
                    autoCapitalize="none"
                    isOptional
                    isFilling
                />
            </Row>
            <Row align="flex-start" gap={GAP}>
                <TextField
                    {...field('load')}
                    placeholder={t('exercises.loadExample')}
                    autoCapitalize="none"
                    isOptional
                    isFilling
                />
                <NumberField {...field('restSec')} isFilling />
            </Row>
            <TextField {...field('notes')} multiline isOptional />
        </Sheet>
    );
};

export default ExerciseSheet;
