import { loadOf, RANGES, wholeNumber } from '@plimsoll/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Column from '../Column.js';
import Row from '../Row.js';

const MINUTES = wholeNumber(RANGES.minutes);

/** The load that the form would save as it stands. */
const LiveLoad = ({ control }) => {
    const { t } = useTranslation();
    const [rpe, minutes] = useWatch({ control, name: ['rpe', 'minutes'] });
    const load = rpe && MINUTES.safeParse(minutes).success ? loadOf({ rpe, minutes }) : null;
    return (
        <Card role="group" aria-label={t('logSession.load')} aria-live="polite">
            <Row>
                <Column isFilling gap={2}>
                    <AppText variant="label">{t('logSession.load')}</AppText>
                    <AppText variant="detail">
                        {load
                            ? t('logSession.loadSum', { rpe, minutes })
                            : t('logSession.loadHint')}
                    </AppText>
                </Column>
                <AppText variant="figure" tone={load ? 'blue' : 'faint'}>
                    {formatNumber(load)}
                </AppText>
            </Row>
        </Card>
    );
};

export default LiveLoad;
