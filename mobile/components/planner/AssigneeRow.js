import { ownEffort, percentFromPlan, plannedLoadOf } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../src/i18n/format.js';
import Card from '../Card.js';
import Disc from '../Disc.js';
import ListRow from '../ListRow.js';
import AvailabilityBadge from '../teams/AvailabilityBadge.js';
import LoadAgainstPlan from './LoadAgainstPlan.js';
import { effortText } from './wording.js';

const WORTH_A_WORD_PERCENT = 25;

const MARKS = {
    done: { icon: 'check', tone: 'good' },
    skipped: { icon: 'debug-step-over', tone: 'caution' },
    missed: { icon: 'help', tone: 'soft' },
    assigned: { icon: 'clock-outline', tone: 'violet' },
};

/** One athlete's part in a session. What they share with the others is left unsaid. */
const AssigneeRow = ({ athlete, assignment, session, today, onAdjust }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { status, date, actualLoad } = assignment;
    const state = status === 'assigned' && date < today ? 'missed' : status;
    const own = ownEffort(assignment, session) ?? {};
    const isDone = status === 'done';
    const offPlan = isDone ? percentFromPlan(assignment) : 0;
    const percent = Math.abs(offPlan);
    const action =
        onAdjust && !isDone
            ? { endIcon: 'tune-variant', onPress: onAdjust }
            : { onPress: () => navigation.navigate('AthleteProfile', { athleteId: athlete.id }) };
    return (
        <Card isFlush>
            <ListRow
                leading={<Disc size={36} {...MARKS[state]} />}
                title={athlete.displayName}
                badge={<AvailabilityBadge availability={athlete.availability} />}
                detail={joinDetails(
                    t(`planner.session.status.${state}`),
                    percent >= WORTH_A_WORD_PERCENT &&
                        t(offPlan > 0 ? 'planner.session.over' : 'planner.session.under', {
                            percent,
                        }),
                    effortText(own),
                    own.note,
                )}
                trailing={
                    <LoadAgainstPlan planned={plannedLoadOf(assignment)} actual={actualLoad} />
                }
                {...action}
            />
        </Card>
    );
};

export default AssigneeRow;
