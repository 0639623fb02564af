import { guidanceFor, readinessBand } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { SMALL_GAP } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Column from '../Column.js';
import Row from '../Row.js';
import SectionHeading from '../SectionHeading.js';
import ReadinessCell from './ReadinessCell.js';

const ONE_OF_EACH_BAND = [100, 60, 0];

const MatrixKey = () => {
    const { t } = useTranslation();
    return (
        <Column gap={SMALL_GAP}>
            <SectionHeading variant="label" title={t('matrix.key.title')} />
            <Row align="flex-start">
                {ONE_OF_EACH_BAND.map((readiness) => (
                    <Column key={readiness} accessible isFilling gap={4}>
                        <Row>
                            <ReadinessCell
                                readiness={readiness}
                                text={t(`matrix.key.bands.${readinessBand(readiness)}`)}
                            />
                        </Row>
                        <AppText variant="caption" isCentered>
                            {t(`terms.guidance.${guidanceFor(readiness)}`)}
                        </AppText>
                    </Column>
                ))}
            </Row>
            {['high', 'moderate', 'silent', 'acwr'].map((topic) => (
                <AppText key={topic} variant="detail">
                    {t(`matrix.key.${topic}`)}
                </AppText>
            ))}
        </Column>
    );
};

export default MatrixKey;
