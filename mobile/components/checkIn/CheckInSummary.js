import { itemsAtWorst, reportsPainOrIllness, WELLNESS_ITEMS } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { formatNumber, joinDetails } from '../../src/i18n/format.js';
import { GAP } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Callout from '../Callout.js';
import Column from '../Column.js';
import PendingBadge from '../PendingBadge.js';
import ReadinessDisc from '../ReadinessDisc.js';
import Row from '../Row.js';
import { describeReport } from './painWords.js';

const Answer = ({ item, checkIn }) => {
    const { t } = useTranslation();
    const value = checkIn[item];
    const word = t(`terms.answers.${item}.${value - 1}`);
    const tone = itemsAtWorst(checkIn).includes(item) ? 'bad' : 'ink';
    const label = t('checkIn.answer', { item: t(`terms.items.${item}`), value, word });
    return (
        <Column isFilling accessible role="group" aria-label={label}>
            <AppText variant="caption">{t(`checkIn.items.${item}`)}</AppText>
            <AppText variant="section" tone={tone}>
                {value}
            </AppText>
            <AppText variant="detail">{word}</AppText>
        </Column>
    );
};

/** All that a check-in says, for the inside of a Card. `title` is its kind by default. */
const CheckInSummary = ({ checkIn, title }) => {
    const { t } = useTranslation();
    const { kind, readiness, hoursSlept, source, notes } = checkIn;
    const kindName = t(`terms.checkInKinds.${kind}`);
    const detail = joinDetails(
        title && kindName,
        hoursSlept != null && t('checkIn.slept', { hours: formatNumber(hoursSlept, 1) }),
        source === 'watch' && t('checkIn.fromWatch'),
    );
    return (
        <Column gap={GAP}>
            <Row gap={GAP}>
                <ReadinessDisc readiness={readiness} size={44} />
                <Column isFilling>
                    <AppText variant="row">{title ?? kindName}</AppText>
                    {detail ? <AppText variant="detail">{detail}</AppText> : null}
                </Column>
                <PendingBadge record={checkIn} />
            </Row>
            <Row align="flex-start" gap={4}>
                {WELLNESS_ITEMS.map((item) => (
                    <Answer key={item} item={item} checkIn={checkIn} />
                ))}
            </Row>
            {reportsPainOrIllness(checkIn) && (
                <Callout icon="bandage" tone="bad" text={describeReport(t, checkIn)} />
            )}
            {notes ? <AppText>{notes}</AppText> : null}
        </Column>
    );
};

export default CheckInSummary;
