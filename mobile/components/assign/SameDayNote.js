import { startOfWeek } from '@plimsoll/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePlannedWeek } from '../../src/hooks/usePlannedWeek.js';
import Callout from '../Callout.js';

/** Names what the team has on the draft's date, so that nothing is assigned twice by mistake. */
const SameDayNote = ({ control, teamId }) => {
    const { t } = useTranslation();
    const date = useWatch({ control, name: 'date' });
    const { days } = usePlannedWeek(teamId, startOfWeek(date));
    const sessions = days?.find((day) => day.date === date).sessions ?? [];
    const names = sessions.map(({ name }) => name).join(', ');
    return names ? (
        <Callout icon="calendar-check-outline" text={t('planner.assign.sameDay', { names })} />
    ) : null;
};

export default SameDayNote;
