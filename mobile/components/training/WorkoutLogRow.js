import { useTranslation } from 'react-i18next';
import { formatDay } from '../../src/i18n/format.js';
import OwnLogRow from './OwnLogRow.js';

/** A log beneath its workout. It names its day when that isn't the planned one. */
const WorkoutLogRow = ({ log, workout, today }) => {
    const { t } = useTranslation();
    const day = log.date !== workout.date && formatDay(log.date, today);
    return <OwnLogRow log={log} name={t('workout.yourLog')} day={day} />;
};

export default WorkoutLogRow;
