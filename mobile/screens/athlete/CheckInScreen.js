import {
    dailyCheckInId,
    PHONE_ONLY_FIELDS,
    WELLNESS_ITEMS,
    withoutUnanswered,
} from '@plimsoll/core';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Audience from '../../components/checkIn/Audience.js';
import CheckInExtras from '../../components/checkIn/CheckInExtras.js';
import HoursQuestion from '../../components/checkIn/HoursQuestion.js';
import OtherDayNote from '../../components/checkIn/OtherDayNote.js';
import WellnessQuestion from '../../components/checkIn/WellnessQuestion.js';
import Page from '../../components/Page.js';
import { useMe } from '../../src/context/appContexts.js';
import { useRecordForm } from '../../src/hooks/useRecordForm.js';
import { useRecord, useRecordAsOpened } from '../../src/hooks/useRecords.js';
import { useToday } from '../../src/hooks/useToday.js';

const UNANSWERED = Object.fromEntries(
    [...WELLNESS_ITEMS, ...PHONE_ONLY_FIELDS].map((field) => [field, null]),
);

const SaveButton = ({ control, onPress }) => {
    const { t } = useTranslation();
    const answers = useWatch({ control, name: WELLNESS_ITEMS });
    return <Button label={t('checkIn.save')} disabled={answers.includes(null)} onPress={onPress} />;
};

const CheckInForm = ({ id, kind, date, draft, today, openedOn, onNewDay }) => {
    const { t } = useTranslation();
    const me = useMe();
    const dailyIdOn = (day) => kind === 'daily' && dailyCheckInId(me.id, day);
    const recordId = id ?? dailyIdOn(date);
    const record = useRecordAsOpened('check-ins', recordId);
    const todays = useRecord('check-ins', today !== date && dailyIdOn(today));
    const isEdit = Boolean(record) || draft?.id === recordId;
    const { form, hasChanges, handleSave, handleDelete } = useRecordForm('check-ins', {
        blank: { date, kind, source: 'phone', ...UNANSWERED },
        record: record && { ...record, source: 'phone' },
        toWrite: !isEdit && withoutUnanswered,
    });
    const { control } = form;

    // Unsaved answers keep their day. Without any, this morning's would be saved as yesterday's.
    useEffect(() => {
        if (!hasChanges) onNewDay(today);
    }, [hasChanges, today, onNewDay]);

    const footer = (
        <>
            <OtherDayNote
                control={control}
                today={today}
                canMove={!isEdit && !todays && date === openedOn}
            />
            <Audience />
            <SaveButton control={control} onPress={handleSave} />
        </>
    );
    return (
        <Page footer={footer}>
            {WELLNESS_ITEMS.map((item) => (
                <WellnessQuestion key={item} control={control} item={item} />
            ))}
            {kind === 'daily' && <HoursQuestion control={control} />}
            <CheckInExtras control={control} getValues={form.getValues} />
            {isEdit && (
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

/** Params: `kind` and `date` (by default today's daily check-in), and `id` to edit a pre or post one. */
const CheckInScreen = ({ route: { params = {} } }) => {
    const today = useToday();
    const [openedOn, setOpenedOn] = useState(params.draft?.fields.date ?? today);
    const { id, kind = 'daily', date = openedOn } = params.refused?.write ?? params;
    return (
        <CheckInForm
            key={date}
            id={id}
            kind={kind}
            date={date}
            draft={params.draft}
            today={today}
            openedOn={openedOn}
            onNewDay={setOpenedOn}
        />
    );
};

export default CheckInScreen;
