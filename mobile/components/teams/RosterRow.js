import { daysBetween } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, joinDetails } from '../../src/i18n/format.js';
import Card from '../Card.js';
import PainBadge from '../checkIn/PainBadge.js';
import { describeReport } from '../checkIn/painWords.js';
import Disc from '../Disc.js';
import ListRow from '../ListRow.js';
import ReadinessDisc from '../ReadinessDisc.js';
import AvailabilityBadge from './AvailabilityBadge.js';
import ReadOnlyBadge from './ReadOnlyBadge.js';

const COUNTED_DAYS = 30;

// Days are the athlete's own, so an athlete a day ahead of the coach still checked in "today".
const whenText = (t, date, today) => {
    const count = daysBetween(date, today);
    if (count > COUNTED_DAYS) return t('roster.when.on', { date: formatDate(date, 'withYear') });
    return t(`roster.when.${['today', 'yesterday'][count] ?? 'daysAgo'}`, { count });
};

const RosterRow = ({ member }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { id, displayName, label, date, lastCheckIn, report, availability, readOnly } = member;
    // An older score goes in the small print, so that it never passes for today's.
    const readiness = lastCheckIn?.date === date ? lastCheckIn.readiness : null;

    const checkInLine = lastCheckIn
        ? t(readiness === null ? 'roster.readinessThen' : 'roster.checkedIn', {
              readiness: lastCheckIn.readiness,
              when: whenText(t, lastCheckIn.date, date),
          })
        : t('roster.noCheckIn');
    const reportLine =
        report && joinDetails(describeReport(t, report), whenText(t, report.date, date));
    const badges = (
        <>
            <PainBadge checkIn={report} />
            <AvailabilityBadge availability={availability} />
            {readOnly && <ReadOnlyBadge />}
        </>
    );

    return (
        <Card isFlush stripe={report ? 'bad' : undefined}>
            <ListRow
                leading={<Disc name={displayName} />}
                title={label}
                badge={badges}
                detail={[checkInLine, reportLine].filter(Boolean).join('\n')}
                trailing={readiness !== null && <ReadinessDisc readiness={readiness} />}
                endIcon={null}
                onPress={() => navigation.navigate('AthleteProfile', { athleteId: id })}
            />
        </Card>
    );
};

export default memo(RosterRow);
