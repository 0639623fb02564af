import { formatMark, progressionOf } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { formatDate, joinDetails } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import ChartCard from '../charts/ChartCard.js';
import Row from '../Row.js';
import StatTiles from '../StatTiles.js';
import ProgressionLine from './ProgressionLine.js';
import { improvementText } from './wording.js';

const Progression = ({ group }) => {
    const { t } = useTranslation();
    const { marks } = group;
    const year = marks.at(-1).date.slice(0, 4);
    const yearBest = progressionOf(marks.filter(({ date }) => date.startsWith(year))).at(-1);
    return (
        <>
            <ChartCard
                title={t('results.event.progression')}
                caption={t('results.event.upIsBetter')}
            >
                <ProgressionLine group={group} height={110} />
                <Row isSpread>
                    <AppText variant="caption">{formatDate(marks[0].date, 'withYear')}</AppText>
                    <AppText variant="caption">{formatDate(marks.at(-1).date, 'withYear')}</AppText>
                </Row>
            </ChartCard>
            <StatTiles
                tiles={[
                    { value: formatMark(yearBest), caption: t('results.event.yearBest', { year }) },
                    {
                        value: progressionOf(marks).length - 1,
                        caption: t('results.event.timesBeaten'),
                    },
                ]}
            />
        </>
    );
};

/** The head of an event that has a PR. `meet` is where it was set. */
const RecordSummary = ({ group, meet }) => {
    const { t } = useTranslation();
    const { best, marks } = group;
    const improvement = improvementText(group);
    return (
        <>
            <Card stripe="good" role="group" aria-label={t('results.event.record')}>
                <AppText variant="label">{t('results.event.record')}</AppText>
                <AppText variant="figure" tone="blue">
                    {formatMark(best)}
                </AppText>
                <AppText variant="detail">
                    {joinDetails(formatDate(best.date, 'withYear'), meet)}
                </AppText>
                {improvement && (
                    <AppText variant="detailStrong" tone="good">
                        {improvement}
                    </AppText>
                )}
            </Card>
            {marks.length > 1 && <Progression group={group} />}
        </>
    );
};

export default RecordSummary;
