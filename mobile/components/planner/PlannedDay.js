import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate, joinDetails } from '../../src/i18n/format.js';
import { RADIUS, SMALL_GAP, TOUCH_SIZE, useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Column from '../Column.js';
import Icon from '../Icon.js';
import Row from '../Row.js';
import Tappable from '../Tappable.js';
import PlannedSessionCard from './PlannedSessionCard.js';

const DayMark = ({ date, isToday }) => {
    const { t } = useTranslation();
    const styles = useStyles(stylesFor);
    const label = joinDetails(isToday && t('common.today'), formatDate(date, 'long'));
    const text = { tone: isToday ? 'onViolet' : undefined, maxFontSizeMultiplier: 1.3 };
    return (
        <View
            accessible
            role="heading"
            aria-label={label}
            style={[styles.mark, isToday && styles.today]}
        >
            <AppText variant="caption" {...text}>
                {formatDate(date, 'dayName')}
            </AppText>
            <AppText variant="section" {...text}>
                {formatDate(date, 'dayNumber')}
            </AppText>
        </View>
    );
};

const FreeDay = ({ date, onAssign }) => {
    const { t } = useTranslation();
    const styles = useStyles(stylesFor);
    const words = (
        <AppText variant="detail" tone="faint">
            {t('planner.week.rest')}
        </AppText>
    );
    if (!onAssign) return <View style={styles.free}>{words}</View>;
    return (
        <Tappable
            aria-label={t('planner.week.assignOn', { day: formatDate(date, 'long') })}
            onPress={onAssign}
            style={styles.free}
        >
            {words}
            <Icon name="plus" tone="blue" />
        </Tappable>
    );
};

const PlannedDay = ({ day: { date, sessions }, today, teamId, otherTeams, canAssign }) => {
    const { navigate } = useNavigation();
    const handleAssign = () => navigate('Assign', { date });
    return (
        <Row align="flex-start" role="group" aria-label={formatDate(date, 'weekday')}>
            <DayMark date={date} isToday={date === today} />
            <Column isFilling gap={SMALL_GAP}>
                {sessions.length === 0 && (
                    <FreeDay date={date} onAssign={canAssign && date >= today && handleAssign} />
                )}
                {sessions.map((session) => (
                    <PlannedSessionCard
                        key={session.id}
                        session={session}
                        today={today}
                        otherTeam={otherTeams.find(({ id }) => id === session.teamId)}
                        onPress={() => navigate('PlannedSession', { teamId, id: session.id, date })}
                    />
                ))}
            </Column>
        </Row>
    );
};

const stylesFor = (palette) => ({
    mark: { width: 40, paddingVertical: 4, alignItems: 'center', borderRadius: RADIUS.control },
    today: { backgroundColor: palette.violet },
    free: {
        minHeight: TOUCH_SIZE,
        paddingHorizontal: 14,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: palette.track,
    },
});

export default PlannedDay;
