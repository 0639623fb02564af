import { matrixGroupOf } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import AppText from '../AppText.js';
import Badge from '../Badge.js';
import Card from '../Card.js';
import WorkloadNote from '../history/WorkloadNote.js';
import { groupLook } from '../matrix/groupLook.js';
import RiskReasons from '../matrix/RiskReasons.js';
import Row from '../Row.js';
import ZoneBadge from '../ZoneBadge.js';

/** The athlete's group in the matrix and why, then their workload zone. */
const RiskCard = ({ athlete }) => {
    const { t } = useTranslation();
    const { name, tone } = groupLook(t, matrixGroupOf(athlete));
    const isLoadAReason = athlete.riskReasons.some(({ code }) => code.startsWith('acwr'));
    return (
        <Card stripe={tone} role="group" aria-label={t('athleteProfile.risk.title')}>
            <Row isSpread isWrapping>
                <AppText variant="label" role="heading">
                    {t('athleteProfile.risk.title')}
                </AppText>
                <Badge label={name} tone={tone} />
            </Row>
            <RiskReasons athlete={athlete} />
            <Divider />
            <Row isSpread isWrapping>
                <AppText variant="label">{t('athleteProfile.risk.zone')}</AppText>
                <ZoneBadge zone={athlete.zone} />
            </Row>
            <WorkloadNote overview={athlete} isAlreadyWorded={isLoadAReason} />
        </Card>
    );
};

export default RiskCard;
