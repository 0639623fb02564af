import { addDays } from '@plimsoll/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../src/i18n/format.js';
import Callout from '../Callout.js';

/** Names the form's day unless that is today. With `canMove`, offers to make it today's. */
const OtherDayNote = ({ control, today, canMove }) => {
    const { t } = useTranslation();
    const { value: date, onChange } = useController({ control, name: 'date' }).field;
    if (date === today) return null;
    const text =
        date === addDays(today, -1)
            ? t('checkIn.forYesterday', { day: formatDate(date, 'weekday') })
            : t('checkIn.forDay', { day: formatDate(date, 'full') });
    const move = { label: t('checkIn.useToday'), onPress: () => onChange(today) };
    return (
        <Callout
            icon="calendar-blank-outline"
            tone="caution"
            text={text}
            action={canMove && move}
        />
    );
};

export default OtherDayNote;
