import { guidanceFor } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { readinessTone } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Badge from '../Badge.js';
import Card from '../Card.js';
import Row from '../Row.js';
import ZoneBadge from '../ZoneBadge.js';
import HeadlineTiles from './HeadlineTiles.js';
import ModelTiles from './ModelTiles.js';
import WorkloadNote from './WorkloadNote.js';

/** The figures that an overview holds for its own date. */
const DayFigures = ({ overview }) => {
    const { t } = useTranslation();
    const { readiness, zone, trends } = overview;
    return (
        <>
            <HeadlineTiles
                overview={overview}
                load={trends.load.at(-1)}
                loadCaption={t('terms.load')}
            />
            {'fitness' in overview && (
                <>
                    <ModelTiles figures={overview} />
                    <AppText variant="caption" isCentered>
                        {t('history.model.estimate')}
                    </AppText>
                </>
            )}
            {'acwr' in overview && (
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
            )}
        </>
    );
};

export default DayFigures;
