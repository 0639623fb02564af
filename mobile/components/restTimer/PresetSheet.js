import { RANGES, recordSchema } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { usePrompts, useStores, useWorkspace } from '../../src/context/appContexts.js';
import { useAction } from '../../src/hooks/useAction.js';
import { useCloseGuard } from '../../src/hooks/useCloseGuard.js';
import { useFormId, useSchemaForm } from '../../src/hooks/useSchemaForm.js';
import Button from '../Button.js';
import NumberField from '../forms/NumberField.js';
import TextField from '../forms/TextField.js';
import Row from '../Row.js';
import Sheet from '../Sheet.js';

const COLLECTION = 'timer-presets';

/** A `preset` without an id is a new one. */
const PresetSheet = ({ preset, onClose }) => {
    const { t } = useTranslation();
    const { clock } = useStores();
    const { writer } = useWorkspace();
    const { confirm } = usePrompts();
    const id = useFormId(preset.id);
    const { label = '', seconds = null } = preset;
    const { control, formState, handleSubmit } = useSchemaForm(
        recordSchema(COLLECTION, clock.now()),
        { label, seconds },
    );
    const handleClose = useCloseGuard(formState.isDirty, onClose);
    const save = useAction((fields) => writer.save(COLLECTION, { ...fields, id }), {
        onDone: onClose,
    });
    const remove = useAction(() => writer.remove(COLLECTION, id), { onDone: onClose });

    const handleDelete = async () => {
        if (await confirm(t('restTimer.preset.deleteQuestion', { returnObjects: true })))
            remove.run();
    };

    return (
        <Sheet
            title={t(preset.id ? 'restTimer.preset.edit' : 'restTimer.preset.add')}
            onClose={handleClose}
            footer={
                <Row align="stretch">
                    {preset.id && (
                        <Button
                            isFilling
                            variant="danger"
                            label={t('common.delete')}
                            onPress={handleDelete}
                        />
                    )}
                    <Button isFilling label={t('common.save')} onPress={handleSubmit(save.run)} />
                </Row>
            }
        >
            <TextField
                control={control}
                name="label"
                label={t('restTimer.preset.label')}
                placeholder={t('restTimer.preset.labelExample')}
            />
            <NumberField
                control={control}
                name="seconds"
                label={t('restTimer.preset.seconds')}
                hint={t('restTimer.preset.range', RANGES.timerSeconds)}
            />
        </Sheet>
    );
};

export default PresetSheet;
