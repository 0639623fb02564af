import { daysBetween, formatMark } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate, joinDetails } from '../../src/i18n/format.js';
import { GAP } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Badge from '../Badge.js';
import Card from '../Card.js';
import Column from '../Column.js';
import Icon from '../Icon.js';
import PendingBadge from '../PendingBadge.js';
import Row from '../Row.js';
import ProgressionLine from './ProgressionLine.js';
import { improvementText } from './wording.js';

const NEW_FOR_DAYS = 14;

/** One event of an athlete's: its PR, and how they got there. */
const RecordCard = ({ group, today, onPress }) => {
    const { t } = useTranslation();
    const { event, results, marks, best } = group;
    const latest = results.at(-1);
    const improvement = improvementText(group);
    const isNew = Boolean(improvement) && daysBetween(best.date, today) <= NEW_FOR_DAYS;

    return (
        <Card onPress={onPress} stripe={isNew && 'good'}>
            <Row>
                <Row isWrapping style={styles.heading}>
                    <AppText variant="row" style={styles.shrinking}>
                        {event}
                    </AppText>
                    {isNew && <Badge label={t('results.newPr')} tone="good" />}
                    <PendingBadge record={results.find(({ pending }) => pending) ?? latest} />
                </Row>
                <Icon name="chevron-right" tone="faint" />
            </Row>
            <Row gap={GAP}>
                <Column style={styles.record}>
                    <AppText variant="title" tone={best ? 'blue' : 'faint'}>
                        {best ? formatMark(best) : t('results.noMark')}
                    </AppText>
                    {best && (
                        <AppText variant="detail">
                            {joinDetails(t('results.pr'), formatDate(best.date, 'withYear'))}
                        </AppText>
                    )}
                </Column>
                {marks.length > 1 && (
                    <Column isFilling>
                        <ProgressionLine group={group} height={50} />
                    </Column>
                )}
            </Row>
            <AppText variant="detail" tone="faint">
                {joinDetails(
                    t('results.count', { count: results.length }),
                    latest === best
                        ? improvement
                        : t('results.latest', { mark: formatMark(latest) }),
                )}
            </AppText>
        </Card>
    );
};

const styles = StyleSheet.create({
    heading: { flex: 1, rowGap: 2 },
    shrinking: { flexShrink: 1 },
    record: { minWidth: '45%', maxWidth: '75%' },
});

export default RecordCard;
