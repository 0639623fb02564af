import { WELLNESS_ITEMS } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { formatDate, formatNumber, joinDetails } from '../../src/i18n/format.js';
import { readinessTone } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Disc from '../Disc.js';
import ListRow from '../ListRow.js';
import RowGroup from '../RowGroup.js';
import SectionHeading from '../SectionHeading.js';
import LogRow from '../training/LogRow.js';

// In words, since a scale read upside down is easy to miss in numbers.
const CheckInRow = ({ checkIn, name, day }) => {
    const { t } = useTranslation();
    const { kind, readiness, hoursSlept } = checkIn;
    const answers = WELLNESS_ITEMS.map((item) =>
        t('importing.rating', {
            item: t(`checkIn.items.${item}`),
            word: t(`terms.answers.${item}.${checkIn[item] - 1}`).toLowerCase(),
        }),
    );
    const slept = hoursSlept !== null && t('checkIn.slept', { hours: formatNumber(hoursSlept, 1) });
    return (
        <ListRow
            leading={<Disc text={readiness} tone={readinessTone(readiness)} />}
            title={name ?? t(`terms.checkInKinds.${kind}`)}
            detail={`${joinDetails(day, slept)}\n${joinDetails(...answers)}`}
        />
    );
};

const FirstRows = ({ preview: { checkIns, logs, questions }, hasNames }) => {
    const { t } = useTranslation();
    if (checkIns.length + logs.length === 0) return null;
    const headingOf = ({ athlete, date }) => ({
        name: (hasNames && athlete) || undefined,
        day: formatDate(date, 'withYear'),
    });
    return (
        <>
            <SectionHeading title={t('importing.firstRows')} />
            {questions.length > 0 && (
                <AppText variant="detail">{t('importing.provisional')}</AppText>
            )}
            <RowGroup>
                {checkIns.map((checkIn) => (
                    <CheckInRow key={checkIn.line} checkIn={checkIn} {...headingOf(checkIn)} />
                ))}
                {logs.map((log) => (
                    <LogRow key={log.line} log={log} {...headingOf(log)} />
                ))}
            </RowGroup>
        </>
    );
};

export default FirstRows;
