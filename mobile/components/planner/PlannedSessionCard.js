import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate, joinDetails } from '../../src/i18n/format.js';
import { useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Column from '../Column.js';
import Row from '../Row.js';
import LoadAgainstPlan from './LoadAgainstPlan.js';
import { effortText } from './wording.js';

const Turnout = ({ session: { done, skipped, total } }) => {
    const styles = useStyles(stylesFor);
    return (
        <View style={styles.track}>
            <View style={[styles.done, { flex: done }]} />
            <View style={[styles.skipped, { flex: skipped }]} />
            <View style={{ flex: total - done - skipped }} />
        </View>
    );
};

/** `otherTeam` is the team that the session was planned for, if not the one in view. */
const PlannedSessionCard = ({ session, today, otherTeam, onPress }) => {
    const { t } = useTranslation();
    const styles = useStyles(stylesFor);
    const { date, done, skipped, total, movedTo, cancelled } = session;
    const hasBegun = date <= today || done + skipped > 0;
    const fate = cancelled
        ? t('planner.session.cancelled')
        : movedTo && t('planner.session.movedTo', { day: formatDate(movedTo, 'weekday') });
    const turnout = hasBegun
        ? joinDetails(
              t('planner.session.doneOf', { done, total }),
              skipped > 0 && t('planner.session.skippedCount', { count: skipped }),
          )
        : t('terms.athleteCount', { count: total });
    return (
        <Card onPress={onPress} style={styles.card}>
            <Row align="flex-start">
                <Column isFilling gap={2}>
                    <AppText variant="row" numberOfLines={3}>
                        {session.name}
                    </AppText>
                    <AppText variant="detail">
                        {joinDetails(effortText(session), otherTeam?.name, fate)}
                    </AppText>
                </Column>
                <LoadAgainstPlan planned={session.plannedLoad} actual={session.actualLoad} />
            </Row>
            <Row>
                <AppText variant="detail" style={styles.turnout}>
                    {turnout}
                </AppText>
                {hasBegun && <Turnout session={session} />}
            </Row>
        </Card>
    );
};

const stylesFor = (palette) => ({
    card: { paddingVertical: 10, paddingHorizontal: 14, gap: 2 },
    turnout: { flex: 1 },
    track: {
        width: 40,
        flexDirection: 'row',
        height: 6,
        borderRadius: 3,
        overflow: 'hidden',
        backgroundColor: palette.track,
    },
    done: { backgroundColor: palette.goodFill },
    skipped: { backgroundColor: palette.cautionFill },
});

export default PlannedSessionCard;
