import { useTranslation } from 'react-i18next';
import Badge from '../Badge.js';
import PendingBadge from '../PendingBadge.js';

const TONES = { done: 'good', skipped: 'soft', overdue: 'caution' };

/** A workout that is simply still to come has no badge. */
const WorkoutBadges = ({ workout, today }) => {
    const { t } = useTranslation();
    const state =
        workout.status === 'assigned' && workout.date < today ? 'overdue' : workout.status;
    return (
        <>
            {state in TONES && <Badge label={t(`workout.states.${state}`)} tone={TONES[state]} />}
            <PendingBadge record={workout} />
        </>
    );
};

export default WorkoutBadges;
