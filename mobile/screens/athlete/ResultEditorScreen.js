import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Callout from '../../components/Callout.js';
import Card from '../../components/Card.js';
import DateField from '../../components/forms/DateField.js';
import Page from '../../components/Page.js';
import EventField from '../../components/results/EventField.js';
import MarkField from '../../components/results/MarkField.js';
import MeasureFields from '../../components/results/MeasureFields.js';
import { eventTitle } from '../../components/results/wording.js';
import { useResultForm } from '../../src/hooks/useResultForm.js';
import { useResultGroups } from '../../src/hooks/useResults.js';
import { useToday } from '../../src/hooks/useToday.js';
import { formatDate, joinDetails } from '../../src/i18n/format.js';

const EntryFacts = ({ entry }) => {
    const { t } = useTranslation();
    return (
        <Card stripe="violet">
            <AppText variant="label">
                {joinDetails(entry.competitionName, formatDate(entry.date, 'withYear'))}
            </AppText>
            <AppText variant="title">{eventTitle(entry)}</AppText>
            <AppText variant="detail">{t('results.form.setByCoach')}</AppText>
        </Card>
    );
};

/** Params: `id` to edit a result, or `values` to start a new one from. */
const ResultEditorScreen = ({ route }) => {
    const { t } = useTranslation();
    const today = useToday();
    const groups = useResultGroups();
    const { form, record, entry, isFixed, handleSave, handleDelete } = useResultForm(route.params);

    return (
        <Page footer={<Button label={t('results.form.save')} onPress={handleSave} />}>
            {isFixed ? (
                <EntryFacts entry={entry ?? form.getValues()} />
            ) : (
                <EventField form={form} earlier={groups} keepsUnit={Boolean(record)} />
            )}
            <MarkField
                control={form.control}
                groups={groups}
                editedId={record?.id}
                autoFocus={Boolean(route.params?.values)}
            />
            {!isFixed && (
                <>
                    <DateField control={form.control} latest={today} />
                    {entry && (
                        <Callout
                            icon="flag-checkered"
                            text={t('results.form.linked', {
                                meet: joinDetails(entry.competitionName, entry.round),
                            })}
                        />
                    )}
                    <MeasureFields
                        form={form}
                        earlier={groups}
                        reversalHint={t('results.form.changesGroup')}
                    />
                </>
            )}
            {record && (
                <Button
                    variant="danger"
                    label={t('results.form.delete')}
                    onPress={() =>
                        handleDelete(t('results.form.deleteQuestion', { returnObjects: true }))
                    }
                />
            )}
        </Page>
    );
};

export default ResultEditorScreen;
