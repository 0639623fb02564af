import { competitionSchema } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import DateField from '../../components/forms/DateField.js';
import TextField from '../../components/forms/TextField.js';
import Page from '../../components/Page.js';
import SnapshotGate from '../../components/states/SnapshotGate.js';
import { usePrompts } from '../../src/context/appContexts.js';
import {
    useCompetition,
    useDeleteCompetition,
    useSaveCompetition,
} from '../../src/hooks/useCompetitions.js';
import { useHeldSnapshot } from '../../src/hooks/useHeldSnapshot.js';
import { useLeaveGuard } from '../../src/hooks/useLeaveGuard.js';
import { useFormId, useSchemaForm } from '../../src/hooks/useSchemaForm.js';
import { useToday } from '../../src/hooks/useToday.js';

const CompetitionForm = ({ meet }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { confirm } = usePrompts();
    const today = useToday();
    const { teamId, name = '', date = today, location = null, entries = [] } = meet;
    const id = useFormId(meet.id);
    const form = useSchemaForm(competitionSchema, { teamId, name, date, location });
    const leave = useLeaveGuard(form.formState.isDirty);
    const hasResults = entries.some(({ resultId }) => resultId);

    const openNew = () => navigation.replace('Competition', { id });
    const save = useSaveCompetition({ form, onDone: () => leave(!meet.id && openNew) });
    const remove = useDeleteCompetition({ onDone: () => leave(navigation.popToTop) });
    const handleDelete = async () =>
        (await confirm(t('competitions.form.deleteQuestion', { returnObjects: true }))) &&
        remove.run(id);

    return (
        <Page
            footer={
                <Button
                    label={t('competitions.form.save')}
                    isBusy={save.isBusy}
                    onPress={form.handleSubmit((fields) => save.run(id, fields))}
                />
            }
        >
            <TextField
                control={form.control}
                name="name"
                label={t('competitions.form.name')}
                placeholder={t('competitions.form.nameExample')}
                autoCapitalize="words"
            />
            <DateField control={form.control} latest={hasResults ? today : undefined} />
            {hasResults && (
                <AppText variant="detail">{t('competitions.form.movesResults')}</AppText>
            )}
            <TextField
                control={form.control}
                name="location"
                label={t('competitions.form.location')}
                autoCapitalize="words"
                isOptional
            />
            {meet.id && (
                <Button
                    variant="danger"
                    label={t('competitions.form.delete')}
                    isBusy={remove.isBusy}
                    onPress={handleDelete}
                />
            )}
        </Page>
    );
};

/** Params: `id` to edit a competition, or the `teamId` of a new one. */
const CompetitionEditorScreen = ({ route: { params } }) => {
    const snapshot = useHeldSnapshot(useCompetition(params.id));
    if (!params.id) return <CompetitionForm meet={params} />;
    return (
        <SnapshotGate snapshot={snapshot}>{(meet) => <CompetitionForm meet={meet} />}</SnapshotGate>
    );
};

export default CompetitionEditorScreen;
