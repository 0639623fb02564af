import { effortSchema, ownEffort } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { useCloseGuard } from '../../src/hooks/useCloseGuard.js';
import { useSchemaForm } from '../../src/hooks/useSchemaForm.js';
import Button from '../Button.js';
import EffortField from '../forms/EffortField.js';
import NumberField from '../forms/NumberField.js';
import TextField from '../forms/TextField.js';
import Sheet from '../Sheet.js';

/**
 * One athlete's own RPE, minutes and note. `onSave` gets only what differs from the `common` ones,
 * so that the rest keeps following the draft, or null if nothing does.
 */
const AdjustSheet = ({
    recipient: { displayName, own },
    common,
    isBusy,
    onSave,
    onClose,
    children,
}) => {
    const { t } = useTranslation();
    const { plannedRpe, plannedMinutes, note } = { ...common, ...own };
    const form = useSchemaForm(effortSchema, { plannedRpe, plannedMinutes, note });
    const { control } = form;
    const handleClose = useCloseGuard(form.formState.isDirty, onClose);

    const handleDone = form.handleSubmit((fields) => onSave(ownEffort(fields, common)));
    const buttons = (
        <>
            <Button label={t('common.done')} isBusy={isBusy} onPress={handleDone} />
            {own && (
                <Button
                    variant="quiet"
                    label={t('planner.assign.sameAsOthers')}
                    onPress={() => onSave(null)}
                />
            )}
        </>
    );

    return (
        <Sheet title={displayName} onClose={handleClose} footer={buttons}>
            <NumberField
                control={control}
                name="plannedMinutes"
                label={t('planner.assign.minutes')}
            />
            <EffortField control={control} name="plannedRpe" label={t('planner.assign.rpe')} />
            <TextField
                control={control}
                name="note"
                label={t('planner.assign.note')}
                hint={t('planner.assign.adjustHint')}
                multiline
                isOptional
            />
            {children}
        </Sheet>
    );
};

export default AdjustSheet;
