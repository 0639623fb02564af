import { fitnessForecast, plannedLoadOf, stillDue } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAssignments } from '../../src/hooks/useRecords.js';
import { formatNumber } from '../../src/i18n/format.js';
import Callout from '../Callout.js';
import Card from '../Card.js';
import Disc from '../Disc.js';
import ListRow from '../ListRow.js';
import ModelTiles from './ModelTiles.js';
import DaySection from './DaySection.js';

/** A day of the forecast, and the sessions that it counts on. */
const DayAhead = ({ history, date, today }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const due = stillDue(useAssignments(), today);
    const isThisDay = (item) => item.date === date;
    return (
        <>
            <ModelTiles figures={fitnessForecast(history, today, due).find(isThisDay) ?? {}} />
            <Callout text={t('history.model.caveat')} />
            <DaySection title={t('history.day.planned')} note={t('history.day.nothingPlanned')}>
                {due.filter(isThisDay).map((session) => (
                    <Card key={session.id} isFlush>
                        <ListRow
                            leading={<Disc icon="calendar-outline" />}
                            title={session.name}
                            detail={t('history.day.plannedLoad', {
                                load: formatNumber(plannedLoadOf(session)),
                            })}
                            onPress={() => navigation.navigate('Workout', { id: session.id })}
                        />
                    </Card>
                ))}
            </DaySection>
        </>
    );
};

export default DayAhead;
