import { recordsOn } from '@plimsoll/core';
import { useAssignments, useRecords } from '../../src/hooks/useRecords.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import RowGroup from '../RowGroup.js';
import AssignedCard from './AssignedCard.js';
import OwnLogRow from './OwnLogRow.js';

/** One day's workouts, each with its own log, and then the day's other logs. */
const DaySessions = ({ date, today, emptyText }) => {
    const logs = useRecords('logs');
    const assignments = useAssignments();
    const workouts = recordsOn(assignments, date);
    const otherLogs = recordsOn(logs, date)
        .map((log) => ({ log, workout: assignments.find(({ id }) => id === log.assignmentId) }))
        .filter(({ workout }) => workout?.date !== date);

    if (workouts.length === 0 && otherLogs.length === 0) {
        return (
            <Card>
                <AppText tone="soft">{emptyText}</AppText>
            </Card>
        );
    }
    return (
        <>
            {workouts.map((workout) => (
                <AssignedCard
                    key={workout.id}
                    workout={workout}
                    logs={logs.filter(({ assignmentId }) => assignmentId === workout.id)}
                    today={today}
                />
            ))}
            {otherLogs.length > 0 && (
                <RowGroup>
                    {otherLogs.map(({ log, workout }) => (
                        <OwnLogRow key={log.id} log={log} name={workout?.name} />
                    ))}
                </RowGroup>
            )}
        </>
    );
};

export default DaySessions;
