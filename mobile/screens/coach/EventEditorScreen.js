import { eventSchema } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import EntrantsPage from '../../components/competitions/EntrantsPage.js';
import TextField from '../../components/forms/TextField.js';
import EventField from '../../components/results/EventField.js';
import MeasureFields from '../../components/results/MeasureFields.js';
import SnapshotGate from '../../components/states/SnapshotGate.js';
import { usePrompts } from '../../src/context/appContexts.js';
import { useCompetition, useDeleteEvent, useSaveEvent } from '../../src/hooks/useCompetitions.js';
import { useHeldSnapshot } from '../../src/hooks/useHeldSnapshot.js';
import { useLeaveGuard } from '../../src/hooks/useLeaveGuard.js';
import { useFormId, useSchemaForm } from '../../src/hooks/useSchemaForm.js';
import { useRoster } from '../../src/hooks/useTeams.js';

const BLANK = { event: '', round: null, unit: 's', betterIs: 'lower' };

const EventForm = ({ meet, eventId, athletes }) => {
    const { t } = useTranslation();
    const { confirm, notify } = usePrompts();
    const id = useFormId(eventId);
    const { event, round, unit, betterIs } = meet.events.find((one) => one.id === id) ?? BLANK;
    const entries = meet.entries.filter((entry) => entry.eventId === id);
    const others = meet.events.filter((one) => one.id !== id);
    const form = useSchemaForm(eventSchema, {
        event,
        round,
        unit,
        betterIs,
        athleteIds: entries.map(({ athleteId }) => athleteId),
    });
    const leave = useLeaveGuard(form.formState.isDirty);

    const save = useSaveEvent({ form, onDone: () => leave() });
    const remove = useDeleteEvent({ onDone: () => leave() });
    const handleDelete = async () =>
        (await confirm(t('competitions.event.deleteQuestion', { returnObjects: true }))) &&
        remove.run(meet.id, id);

    const handleSave = async () => {
        // Someone may have left the team while the form was open.
        const isMember = (athleteId) => athletes.some((athlete) => athlete.id === athleteId);
        await form.handleSubmit((fields) =>
            save.run(meet.id, id, { ...fields, athleteIds: fields.athleteIds.filter(isMember) }),
        )();
        // The fields may be far above the athlete who was ticked last.
        if (Object.keys(form.getValues()).some((name) => form.getFieldState(name).invalid))
            notify(t('common.checkFields'), 'bad');
    };

    return (
        <EntrantsPage
            control={form.control}
            athletes={athletes}
            entries={entries}
            ListFooterComponent={
                eventId && (
                    <Button
                        variant="danger"
                        label={t('competitions.event.delete')}
                        isBusy={remove.isBusy}
                        onPress={handleDelete}
                    />
                )
            }
            footer={
                <Button
                    label={t('competitions.event.save')}
                    isBusy={save.isBusy}
                    onPress={handleSave}
                />
            }
        >
            <EventField form={form} earlier={others} keepsUnit={Boolean(eventId)} />
            <MeasureFields form={form} earlier={others} />
            <TextField
                control={form.control}
                name="round"
                label={t('competitions.event.round')}
                placeholder={t('competitions.event.roundExample')}
                isOptional
            />
        </EntrantsPage>
    );
};

/** Params: `competitionId`, and `eventId` to edit one of its events. */
const EventEditorScreen = ({ route: { params } }) => {
    const competition = useHeldSnapshot(useCompetition(params.competitionId));
    const roster = useHeldSnapshot(useRoster(competition.data?.teamId));
    return (
        <SnapshotGate snapshot={competition.data ? roster : competition}>
            {({ items }) => (
                <EventForm meet={competition.data} eventId={params.eventId} athletes={items} />
            )}
        </SnapshotGate>
    );
};

export default EventEditorScreen;
