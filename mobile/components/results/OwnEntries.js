import { addDays, formatMark, groupBy, settledBetterIs } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../src/hooks/useRecords.js';
import { useEntries } from '../../src/hooks/useResults.js';
import AppText from '../AppText.js';
import MeetRow from '../competitions/MeetRow.js';
import ListRow from '../ListRow.js';
import RowGroup from '../RowGroup.js';
import SectionHeading from '../SectionHeading.js';
import PrBadge from './PrBadge.js';
import { eventTitle } from './wording.js';

const ASK_FOR_DAYS = 14;

const EntryRow = ({ entry }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const results = useRecords('results');
    const { id: entryId, event, unit, date, result } = entry;
    const betterIs = settledBetterIs(results, entry) ?? entry.betterIs;
    const params = result
        ? { id: result.id }
        : { values: { entryId, event, unit, date, betterIs } };
    return (
        <ListRow
            title={eventTitle(entry)}
            titleVariant="strong"
            badge={result && <PrBadge result={result} />}
            trailing={
                <AppText variant="strong" tone="blue">
                    {result ? formatMark(result) : t('results.add')}
                </AppText>
            }
            onPress={() => navigation.navigate('ResultEditor', params)}
        />
    );
};

/** The athlete's coming competitions, and recent ones that still lack a result. */
const OwnEntries = ({ today }) => {
    const { t } = useTranslation();
    const isOpen = ({ date, result }) => date >= (result ? today : addDays(today, -ASK_FOR_DAYS));
    const meets = [...groupBy(useEntries() ?? [], ({ competitionId }) => competitionId)]
        .filter(([, entries]) => entries.some(isOpen))
        .reverse();
    if (meets.length === 0) return null;

    return (
        <>
            <SectionHeading title={t('results.entries')} />
            {meets.map(([id, entries]) => {
                const [{ competitionName: name, date, location }] = entries;
                const isComing = date > today;
                return (
                    <RowGroup key={id}>
                        <MeetRow
                            meet={{ name, date, location }}
                            today={today}
                            note={isComing && entries.map(eventTitle).join(', ')}
                        />
                        {!isComing &&
                            entries.map((entry) => <EntryRow key={entry.id} entry={entry} />)}
                    </RowGroup>
                );
            })}
        </>
    );
};

export default OwnEntries;
