import { useTranslation } from 'react-i18next';
import { formatNumber } from '../src/i18n/format.js';
import { readinessTone } from '../src/theme/index.js';
import AppText from './AppText.js';
import ProgressRing from './ProgressRing.js';

const ReadinessRing = ({ readiness }) => {
    const { t } = useTranslation();
    const label =
        readiness === null ? t('home.readiness.noScore') : t('home.readiness.score', { readiness });
    return (
        <ProgressRing
            accessible
            role="img"
            aria-label={label}
            size={108}
            thickness={10}
            fraction={readiness / 100}
            tone={readinessTone(readiness)}
        >
            <AppText
                variant="figure"
                tone={readiness === null ? 'faint' : 'ink'}
                maxFontSizeMultiplier={1.2}
            >
                {formatNumber(readiness)}
            </AppText>
            <AppText variant="caption" maxFontSizeMultiplier={1.2}>
                {t('home.readiness.outOf')}
            </AppText>
        </ProgressRing>
    );
};

export default ReadinessRing;
