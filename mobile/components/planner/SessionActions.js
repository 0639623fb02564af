import { targetDaySchema } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import { useCancelSession, useMoveSession } from '../../src/hooks/usePlannedWeek.js';
import { useSchemaForm } from '../../src/hooks/useSchemaForm.js';
import { formatDate } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import DateField from '../forms/DateField.js';
import Row from '../Row.js';
import Sheet from '../Sheet.js';

const MoveSheet = ({ session, today, onMoved, onClose }) => {
    const { t } = useTranslation();
    const form = useSchemaForm(targetDaySchema, {
        date: session.date < today ? today : session.date,
    });
    const move = useMoveSession({
        form,
        onDone: ({ date }) => onMoved(t('planner.move.done', { day: formatDate(date, 'weekday') })),
    });
    const button = (
        <Button
            label={t('planner.move.title')}
            isBusy={move.isBusy}
            disabled={form.watch('date') === session.date}
            onPress={form.handleSubmit(({ date }) => move.run(session.id, date))}
        />
    );
    return (
        <Sheet title={t('planner.move.title')} onClose={onClose} footer={button}>
            <AppText tone="soft">{t('planner.move.hint')}</AppText>
            <DateField control={form.control} label={t('planner.move.date')} earliest={today} />
        </Sheet>
    );
};

const SessionActions = ({ session, today }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { confirm, notify } = usePrompts();
    const [isMoving, setMoving] = useState(false);

    const leaveWith = (notice) => {
        setMoving(false);
        notify(notice);
        if (navigation.isFocused()) navigation.goBack();
    };
    const cancel = useCancelSession({ onDone: () => leaveWith(t('planner.cancel.done')) });
    const handleCancel = async () => {
        const question = {
            title: t('planner.cancel.title'),
            message: t('planner.cancel.message'),
            action: t('planner.cancel.action'),
            cancel: t('planner.cancel.keep'),
        };
        if (await confirm(question)) cancel.run(session.id);
    };

    return (
        <Row align="stretch">
            <Button
                isFilling
                variant="danger"
                label={t('planner.cancel.action')}
                isBusy={cancel.isBusy}
                onPress={handleCancel}
            />
            {!session.cancelled && (
                <Button
                    isFilling
                    icon="calendar-arrow-right"
                    label={t('planner.move.action')}
                    onPress={() => setMoving(true)}
                />
            )}
            {isMoving && (
                <MoveSheet
                    session={session}
                    today={today}
                    onMoved={leaveWith}
                    onClose={() => setMoving(false)}
                />
            )}
        </Row>
    );
};

export default SessionActions;
