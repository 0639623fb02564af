import { useTranslation } from 'react-i18next';
import { RISK_TONES } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import WorkloadNote from '../history/WorkloadNote.js';
import Row from '../Row.js';
import ZoneBadge from '../ZoneBadge.js';
import { Divider } from 'react-native-paper';

/** The athlete's group in the matrix and why, then their workload zone. */
const RiskCard = ({ athlete }) => {
    const { t } = useTranslation();
    const { risk, silent, zone } = athlete;
    // Silence must never look like health.
    const isUnknown = silent && risk === 'low';
    const tone = isUnknown ? 'faint' : RISK_TONES[risk];
    return (
        <Card stripe={tone} role="group" aria-label={t('athleteProfile.risk.title')}>
            <AppText variant="row" tone={tone} role="heading">
                {t(`athleteProfile.risk.${isUnknown ? 'unknown' : risk}`)}
            </AppText>
            <Divider />
            <Row isSpread isWrapping>
                <AppText variant="label">{t('athleteProfile.risk.zone')}</AppText>
                <ZoneBadge zone={zone} />
            </Row>
            <WorkloadNote overview={athlete} />
        </Card>
    );
};

export default RiskCard;
