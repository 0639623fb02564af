import { dailyCheckInId, WELLNESS_ITEMS } from '@plimsoll/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import HoursQuestion from '../../components/checkIn/HoursQuestion.js';
import WellnessQuestion from '../../components/checkIn/WellnessQuestion.js';
import Chip from '../../components/Chip.js';
import TextField from '../../components/forms/TextField.js';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import { useMe } from '../../src/context/appContexts.js';
import { useRecordForm } from '../../src/hooks/useRecordForm.js';
import { useRecord } from '../../src/hooks/useRecords.js';
import { useToday } from '../../src/hooks/useToday.js';

const UNANSWERED = {
    sleep: null,
    energy: null,
    soreness: null,
    mood: null,
    hoursSlept: null,
    notes: null,
};

const SaveButton = ({ control, onPress }) => {
    const { t } = useTranslation();
    const answers = useWatch({ control, name: WELLNESS_ITEMS });
    return <Button label={t('checkIn.save')} disabled={answers.includes(null)} onPress={onPress} />;
};

/** Params: `kind` and `date` (by default today's daily check-in), and `id` to edit a pre or post one. */
const CheckInScreen = ({ route }) => {
    const { t } = useTranslation();
    const today = useToday();
    const { id, kind = 'daily', date = today } = route.params ?? {};
    const me = useMe();
    const record = useRecord('check-ins', id ?? (kind === 'daily' && dailyCheckInId(me.id, date)));
    const { form, handleSave, handleDelete } = useRecordForm('check-ins', {
        blank: { date, kind, source: 'phone', ...UNANSWERED },
        record: record && { ...record, source: 'phone' },
    });
    const { control } = form;
    const [hasNote, setHasNote] = useState(Boolean(form.getValues('notes')));

    return (
        <Page footer={<SaveButton control={control} onPress={handleSave} />}>
            {WELLNESS_ITEMS.map((item) => (
                <WellnessQuestion key={item} control={control} item={item} />
            ))}
            {kind === 'daily' && <HoursQuestion control={control} />}
            {hasNote ? (
                <TextField
                    control={control}
                    name="notes"
                    label={t('checkIn.notes')}
                    placeholder={t('checkIn.notesExample')}
                    autoFocus={!form.getValues('notes')}
                    isOptional
                    multiline
                />
            ) : (
                <Row isWrapping>
                    <Chip
                        icon="note-text-outline"
                        label={t('checkIn.addNote')}
                        onPress={() => setHasNote(true)}
                    />
                </Row>
            )}
            {record && (
                <Button
                    variant="danger"
                    label={t('checkIn.delete')}
                    onPress={() =>
                        handleDelete(t('checkIn.deleteQuestion', { returnObjects: true }))
                    }
                />
            )}
        </Page>
    );
};

export default CheckInScreen;
