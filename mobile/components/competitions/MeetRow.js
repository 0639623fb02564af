import { daysBetween } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { formatDate, formatDay, joinDetails } from '../../src/i18n/format.js';
import DateTile from '../DateTile.js';
import ListRow from '../ListRow.js';

const COUNT_DOWN_DAYS = 30;

/** A competition's name, day and place, over a `note`. It takes a ListRow's other props. */
const MeetRow = ({ meet: { name, date, location }, today, note, ...props }) => {
    const { t } = useTranslation();
    const count = daysBetween(today, date);
    const countdown =
        count > 1 &&
        count <= COUNT_DOWN_DAYS &&
        t('competitions.inDays', { count, day: formatDate(date, 'dayName') });
    return (
        <ListRow
            leading={
                <DateTile date={date} above="monthName" tone={count < 0 ? 'soft' : 'violet'} />
            }
            title={name}
            detail={[joinDetails(countdown || formatDay(date, today), location), note]
                .filter(Boolean)
                .join('\n')}
            {...props}
        />
    );
};

export default MeetRow;
