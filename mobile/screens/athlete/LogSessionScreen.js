import { SESSION_TYPES } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import ChoiceField from '../../components/forms/ChoiceField.js';
import DateField from '../../components/forms/DateField.js';
import EffortField from '../../components/forms/EffortField.js';
import NumberField from '../../components/forms/NumberField.js';
import ImportedBy from '../../components/importing/ImportedBy.js';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import LiveLoad from '../../components/training/LiveLoad.js';
import LoggedExercisesField from '../../components/training/LoggedExercisesField.js';
import WorkoutLinkField from '../../components/training/WorkoutLinkField.js';
import { usePrompts } from '../../src/context/appContexts.js';
import { useRecordForm } from '../../src/hooks/useRecordForm.js';
import { useRecord } from '../../src/hooks/useRecords.js';
import { useToday } from '../../src/hooks/useToday.js';
import { formatNumber } from '../../src/i18n/format.js';
import { GAP } from '../../src/theme/index.js';

/** Params: `id` to edit a log, or `values` to start a new one from. */
const LogSessionScreen = ({ route }) => {
    const { t } = useTranslation();
    const today = useToday();
    const { notify } = usePrompts();
    const record = useRecord('logs', route.params?.id);
    const { form, handleSave, handleDelete } = useRecordForm('logs', {
        blank: {
            type: 'training',
            date: today,
            minutes: null,
            rpe: null,
            exercises: null,
            assignmentId: null,
        },
        record,
        onSaved: ({ load }) => notify(t('logSession.saved', { load: formatNumber(load) })),
    });
    const { control } = form;
    const types = SESSION_TYPES.map((value) => ({
        value,
        label: t(`terms.sessionTypes.${value}`),
    }));

    return (
        <Page footer={<Button label={t('logSession.save')} onPress={handleSave} />}>
            <ImportedBy record={record} />
            <WorkoutLinkField form={form} log={record} today={today} />
            <ChoiceField
                control={control}
                name="type"
                label={t('logSession.type')}
                options={types}
            />
            <Row align="flex-start" gap={GAP}>
                <DateField control={control} latest={today} isFilling />
                <NumberField
                    control={control}
                    name="minutes"
                    label={t('logSession.minutes')}
                    isFilling
                />
            </Row>
            <EffortField control={control} name="rpe" label={t('logSession.effort')} />
            <LiveLoad control={control} />
            <LoggedExercisesField control={control} log={record} today={today} />
            {record && (
                <Button
                    variant="danger"
                    label={t('logSession.delete')}
                    onPress={() =>
                        handleDelete(t('logSession.deleteQuestion', { returnObjects: true }))
                    }
                />
            )}
        </Page>
    );
};

export default LogSessionScreen;
