import { loadOf, SESSION_TYPES } from '@plimsoll/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Column from '../../components/Column.js';
import ChoiceField from '../../components/forms/ChoiceField.js';
import DateField from '../../components/forms/DateField.js';
import EffortField from '../../components/forms/EffortField.js';
import NumberField from '../../components/forms/NumberField.js';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import { usePrompts } from '../../src/context/appContexts.js';
import { useRecordForm } from '../../src/hooks/useRecordForm.js';
import { useRecord } from '../../src/hooks/useRecords.js';
import { useToday } from '../../src/hooks/useToday.js';
import { formatNumber } from '../../src/i18n/format.js';
import { GAP } from '../../src/theme/index.js';

const LiveLoad = ({ control }) => {
    const { t } = useTranslation();
    const [rpe, minutes] = useWatch({ control, name: ['rpe', 'minutes'] });
    const load = loadOf({ rpe, minutes }) || null;
    return (
        <Card role="group" aria-label={t('logSession.load')} aria-live="polite">
            <Row>
                <Column isFilling gap={2}>
                    <AppText variant="label">{t('logSession.load')}</AppText>
                    <AppText variant="detail">
                        {load
                            ? t('logSession.loadSum', { rpe, minutes })
                            : t('logSession.loadHint')}
                    </AppText>
                </Column>
                <AppText variant="figure" tone={load ? 'blue' : 'faint'}>
                    {formatNumber(load)}
                </AppText>
            </Row>
        </Card>
    );
};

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
