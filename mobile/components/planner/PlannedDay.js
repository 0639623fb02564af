import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate, joinDetails } from '../../src/i18n/format.js';
import { SMALL_GAP, TOUCH_SIZE } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Column from '../Column.js';
import IconButton from '../IconButton.js';
import Row from '../Row.js';
import PlannedSessionCard from './PlannedSessionCard.js';

const PlannedDay = ({ day: { date, sessions }, today, teamId, otherTeams, canAssign }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isToday = date === today;
    return (
        <Column gap={SMALL_GAP} role="group" aria-label={formatDate(date, 'long')}>
            <Row style={styles.heading}>
                <AppText
                    variant="label"
                    role="heading"
                    tone={isToday ? 'blue' : 'soft'}
                    style={styles.date}
                >
                    {joinDetails(isToday && t('common.today'), formatDate(date, 'weekday'))}
                </AppText>
                {sessions.length === 0 && (
                    <AppText variant="detail" tone="faint">
                        {t('planner.week.rest')}
                    </AppText>
                )}
                {canAssign && date >= today && (
                    <IconButton
                        icon="plus"
                        size={22}
                        tone="blue"
                        label={t('planner.week.assignOn', { day: formatDate(date, 'long') })}
                        onPress={() => navigation.navigate('Assign', { date })}
                    />
                )}
            </Row>
            {sessions.map((session) => (
                <PlannedSessionCard
                    key={session.id}
                    session={session}
                    today={today}
                    otherTeam={otherTeams.find(({ id }) => id === session.teamId)}
                    onPress={() =>
                        navigation.navigate('PlannedSession', { teamId, id: session.id, date })
                    }
                />
            ))}
        </Column>
    );
};

const styles = StyleSheet.create({
    heading: { minHeight: TOUCH_SIZE, marginTop: -4, marginBottom: -SMALL_GAP },
    date: { flex: 1 },
});

export default PlannedDay;
