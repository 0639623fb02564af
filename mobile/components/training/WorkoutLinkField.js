import { logOfWorkout, recordsOn } from '@plimsoll/core';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAssignments } from '../../src/hooks/useRecords.js';
import { formatDate } from '../../src/i18n/format.js';
import Callout from '../Callout.js';

/**
 * Says which workout a log is for. A log that is for none is offered its day's open workouts, since
 * one left open would look missed to the coach and count twice in the forecast.
 */
const WorkoutLinkField = ({ form, log, today }) => {
    const { t } = useTranslation();
    const { field } = useController({ control: form.control, name: 'assignmentId' });
    const date = useWatch({ control: form.control, name: 'date' });
    const assignments = useAssignments();
    const linked = assignments.find(({ id }) => id === field.value);

    const handleLink = (workout) => {
        for (const [name, value] of Object.entries(logOfWorkout(workout, today))) {
            if (form.getValues(name) === null)
                form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
        }
    };

    if (linked) {
        return (
            <Callout
                icon="clipboard-check-outline"
                tone="violet"
                text={t('logSession.plan', {
                    name: linked.name,
                    day: formatDate(linked.date, 'weekday'),
                })}
                action={{ label: t('logSession.unlink'), onPress: () => field.onChange(null) }}
            />
        );
    }
    if (field.value && !log) {
        return (
            <Callout
                icon="calendar-remove-outline"
                tone="caution"
                text={t('logSession.cancelled')}
            />
        );
    }
    return recordsOn(assignments, date)
        .filter(({ id, status }) => status === 'assigned' || id === log?.assignmentId)
        .map((workout) => (
            <Callout
                key={workout.id}
                icon="clipboard-text-outline"
                text={t('logSession.offer', { name: workout.name })}
                action={{
                    label: t('logSession.link'),
                    'aria-label': t('logSession.linkNamed', { name: workout.name }),
                    onPress: () => handleLink(workout),
                }}
            />
        ));
};

export default WorkoutLinkField;
