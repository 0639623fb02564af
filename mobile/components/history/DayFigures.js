import { guidanceFor } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { formatNumber, formatRatio } from '../../src/i18n/format.js';
import { readinessTone, ZONE_TONES } from '../../src/theme/index.js';
import Badge from '../Badge.js';
import Card from '../Card.js';
import Row from '../Row.js';
import StatTiles from '../StatTiles.js';
import ZoneBadge from '../ZoneBadge.js';
import ModelTiles from './ModelTiles.js';
import WorkloadNote from './WorkloadNote.js';

/** `overview` is of that one day. */
const DayFigures = ({ overview }) => {
    const { t } = useTranslation();
    const { readiness, acwr, zone, trends } = overview;
    return (
        <>
            <StatTiles
                tiles={[
                    {
                        value: formatNumber(readiness),
                        caption: t('terms.readiness'),
                        tone: readinessTone(readiness),
                    },
                    { value: formatNumber(trends.load[0]), caption: t('terms.load') },
                    {
                        value: formatRatio(acwr),
                        caption: t('history.acwr.short'),
                        tone: ZONE_TONES[zone] ?? 'faint',
                    },
                ]}
            />
            <ModelTiles figures={overview} />
            <Card>
                {(readiness !== null || zone) && (
                    <Row isWrapping>
                        {readiness !== null && (
                            <Badge
                                label={t(`terms.guidance.${guidanceFor(readiness)}`)}
                                tone={readinessTone(readiness)}
                            />
                        )}
                        <ZoneBadge zone={zone} />
                    </Row>
                )}
                <WorkloadNote overview={overview} />
            </Card>
        </>
    );
};

export default DayFigures;
