import { plannedLoadOf } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatNumber, joinDetails } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Column from '../Column.js';
import Disc from '../Disc.js';
import ListRow from '../ListRow.js';
import AvailabilityBadge from '../teams/AvailabilityBadge.js';
import { effortText } from './wording.js';

const MARKS = {
    done: { icon: 'check', tone: 'good' },
    skipped: { icon: 'debug-step-over', tone: 'caution' },
    missed: { icon: 'help', tone: 'soft' },
    assigned: { icon: 'clock-outline', tone: 'violet' },
};

/** One athlete's part in a session. What they share with the others is left unsaid. */
const AssigneeRow = ({ athlete, assignment, session, today }) => {
    const { t } = useTranslation('translation', { keyPrefix: 'planner.session' });
    const navigation = useNavigation();
    const { status, date, note, actualLoad } = assignment;
    const state = status === 'assigned' && date < today ? 'missed' : status;
    const planned = formatNumber(plannedLoadOf(assignment));
    const effort = effortText(assignment);
    const isDone = status === 'done';
    return (
        <Card isFlush>
            <ListRow
                leading={<Disc size={36} {...MARKS[state]} />}
                title={athlete.displayName}
                badge={<AvailabilityBadge availability={athlete.availability} />}
                detail={joinDetails(
                    t(`status.${state}`),
                    effort !== effortText(session) && effort,
                    note !== session.note && note,
                )}
                trailing={
                    <Column align="flex-end">
                        <AppText variant="row" tone={isDone ? 'blue' : 'faint'}>
                            {isDone ? formatNumber(actualLoad) : planned}
                        </AppText>
                        <AppText variant="caption">
                            {isDone ? t('ofPlanned', { load: planned }) : t('plannedOnly')}
                        </AppText>
                    </Column>
                }
                onPress={() => navigation.navigate('AthleteProfile', { athleteId: athlete.id })}
            />
        </Card>
    );
};

export default AssigneeRow;
