import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../src/i18n/format.js';
import Badge from '../Badge.js';
import Card from '../Card.js';
import MeetRow from './MeetRow.js';

const CompetitionCard = ({ meet, today }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { id, date, athleteCount, entryCount, resultCount, prCount } = meet;
    const note = joinDetails(
        t('terms.athleteCount', { count: athleteCount }),
        date > today
            ? t('competitions.entryCount', { count: entryCount })
            : t('competitions.resultsIn', { resultCount, entryCount }),
    );
    return (
        <Card isFlush stripe={date === today && 'violet'}>
            <MeetRow
                meet={meet}
                today={today}
                note={entryCount > 0 ? note : t('competitions.noEntries')}
                badge={
                    prCount > 0 && (
                        <Badge label={t('competitions.prCount', { count: prCount })} tone="good" />
                    )
                }
                onPress={() => navigation.navigate('Competition', { id })}
            />
        </Card>
    );
};

export default CompetitionCard;
