import { useTranslation } from 'react-i18next';
import { formatDate, joinDetails } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import CheckInSummary from '../checkIn/CheckInSummary.js';
import RowGroup from '../RowGroup.js';
import SectionHeading from '../SectionHeading.js';
import LogRow from '../training/LogRow.js';

const CHECK_INS_SHOWN = 2;

/** Drawn as they will look once imported, where a scale that was read upside down stands out. */
const FirstRows = ({ preview: { checkIns, logs, questions }, hasNames }) => {
    const { t } = useTranslation();
    if (checkIns.length + logs.length === 0) return null;
    const nameOf = ({ athlete }) => (hasNames && athlete) || undefined;
    const dayOf = ({ date }) => formatDate(date, 'withYear');
    return (
        <>
            <SectionHeading title={t('importing.firstRows')} />
            {questions.length > 0 && (
                <AppText variant="detail">{t('importing.provisional')}</AppText>
            )}
            {checkIns.slice(0, CHECK_INS_SHOWN).map((checkIn) => (
                <Card key={checkIn.line}>
                    <CheckInSummary
                        checkIn={checkIn}
                        title={joinDetails(nameOf(checkIn), dayOf(checkIn))}
                    />
                </Card>
            ))}
            {logs.length > 0 && (
                <RowGroup>
                    {logs.map((log) => (
                        <LogRow key={log.line} log={log} name={nameOf(log)} day={dayOf(log)} />
                    ))}
                </RowGroup>
            )}
        </>
    );
};

export default FirstRows;
