import { checkInOn, guidanceFor } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../src/hooks/useRecords.js';
import { GAP, GUTTER, readinessTone } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Callout from '../Callout.js';
import Card from '../Card.js';
import Column from '../Column.js';
import LinkButton from '../LinkButton.js';
import PendingBadge from '../PendingBadge.js';
import ReadinessRing from '../ReadinessRing.js';
import Row from '../Row.js';
import { personalLine, warningLines } from './adviceWords.js';
import CoachResponses from './CoachResponses.js';

const ReadinessCard = ({ history, today }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const checkIns = useRecords('check-ins');
    const checkIn = checkInOn(history, today);
    const handleOpen = () => navigation.navigate('CheckIn');

    return (
        <Card style={{ gap: GAP }}>
            <Row gap={GUTTER}>
                <ReadinessRing readiness={checkIn?.readiness ?? null} />
                <Column isFilling gap={4} align="flex-start">
                    <AppText variant="label">{t('terms.readiness')}</AppText>
                    {checkIn ? (
                        <>
                            <AppText variant="section" tone={readinessTone(checkIn.readiness)}>
                                {t(`terms.guidance.${guidanceFor(checkIn.readiness)}`)}
                            </AppText>
                            <AppText variant="detail">{personalLine(t, history, today)}</AppText>
                            <PendingBadge record={checkIn} />
                            <LinkButton label={t('home.readiness.edit')} onPress={handleOpen} />
                        </>
                    ) : (
                        <>
                            <AppText variant="section">{t('home.readiness.prompt')}</AppText>
                            <AppText variant="detail">{t('home.readiness.promptHint')}</AppText>
                        </>
                    )}
                </Column>
            </Row>
            {warningLines(t, history, checkIns, today).map((warning) => (
                <Callout key={warning.text} {...warning} />
            ))}
            {!checkIn && <Button label={t('home.readiness.checkIn')} onPress={handleOpen} />}
            <CoachResponses checkIn={checkIn} today={today} />
        </Card>
    );
};

export default ReadinessCard;
