import { teamSchema } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import { useCloseGuard } from '../../src/hooks/useCloseGuard.js';
import { useFormId, useSchemaForm } from '../../src/hooks/useSchemaForm.js';
import { useSaveTeam } from '../../src/hooks/useTeamActions.js';
import Button from '../Button.js';
import TextField from '../forms/TextField.js';
import Sheet from '../Sheet.js';

/** Renames `team`, or without one creates a team. */
const TeamNameSheet = ({ team, onSaved, onClose }) => {
    const { t } = useTranslation();
    const { notify } = usePrompts();
    const id = useFormId(team?.id);
    const form = useSchemaForm(teamSchema, { name: team?.name ?? '' });
    const handleClose = useCloseGuard(form.formState.isDirty, onClose);

    const save = useSaveTeam({
        form,
        onDone: (saved) => {
            notify(t(team ? 'teams.renamed' : 'teams.created', { team: saved.name }));
            onClose();
            return onSaved?.(saved);
        },
    });
    const handleSave = form.handleSubmit(({ name }) => save.run({ id, name }));

    return (
        <Sheet
            title={t(team ? 'teams.rename' : 'teams.new')}
            onClose={handleClose}
            footer={
                <Button
                    label={t(team ? 'common.save' : 'teams.create')}
                    isBusy={save.isBusy}
                    onPress={handleSave}
                />
            }
        >
            <TextField
                control={form.control}
                name="name"
                label={t('teams.name')}
                placeholder={t('teams.nameExample')}
                autoFocus
                enterKeyHint="done"
                onSubmitEditing={handleSave}
            />
        </Sheet>
    );
};

export default TeamNameSheet;
