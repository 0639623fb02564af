import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate, formatNumber, joinDetails } from '../../src/i18n/format.js';
import { useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Column from '../Column.js';
import Icon from '../Icon.js';
import Row from '../Row.js';
import Tappable from '../Tappable.js';
import { effortText } from './wording.js';

const LoadFigure = ({ load, caption, tone }) => (
    <Column align="flex-end">
        <AppText variant="row" tone={tone}>
            {formatNumber(load)}
        </AppText>
        <AppText variant="caption">{caption}</AppText>
    </Column>
);

const Turnout = ({ session: { done, skipped, total } }) => {
    const { t } = useTranslation();
    const styles = useStyles(stylesFor);
    return (
        <Row isWrapping>
            <View style={styles.track}>
                <View style={[styles.done, { flex: done }]} />
                <View style={[styles.skipped, { flex: skipped }]} />
                <View style={{ flex: total - done - skipped }} />
            </View>
            <AppText variant="detail">
                {joinDetails(
                    t('planner.session.doneOf', { done, total }),
                    skipped > 0 && t('planner.session.skippedCount', { count: skipped }),
                )}
            </AppText>
        </Row>
    );
};

/** `otherTeam` is the team that the session was planned for, if not the one in view. */
const PlannedSessionCard = ({ session, today, otherTeam, onPress }) => {
    const { t } = useTranslation();
    const { date, done, skipped, total, movedTo, cancelled } = session;
    const hasBegun = date <= today || done + skipped > 0;
    const fate = cancelled
        ? t('planner.session.cancelled')
        : movedTo && t('planner.session.movedTo', { day: formatDate(movedTo, 'weekday') });
    return (
        <Tappable onPress={onPress}>
            <Card stripe={date === today ? 'violet' : undefined}>
                <Row gap={10}>
                    <Column isFilling gap={2}>
                        <AppText variant="row" numberOfLines={3}>
                            {session.name}
                        </AppText>
                        <AppText variant="detail">
                            {joinDetails(
                                effortText(session),
                                !hasBegun && t('terms.athleteCount', { count: total }),
                                otherTeam?.name,
                                fate,
                            )}
                        </AppText>
                    </Column>
                    <LoadFigure load={session.plannedLoad} caption={t('planner.session.planned')} />
                    {done > 0 && (
                        <LoadFigure
                            load={session.actualLoad}
                            caption={t('planner.session.actual')}
                            tone="blue"
                        />
                    )}
                    <Icon name="chevron-right" tone="faint" />
                </Row>
                {hasBegun && <Turnout session={session} />}
            </Card>
        </Tappable>
    );
};

const stylesFor = (palette) => ({
    track: {
        flex: 1,
        minWidth: 60,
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
