import { useTranslation } from 'react-i18next';
import { useRefreshAll } from '../../src/hooks/useSync.js';
import { useClockReading } from '../../src/hooks/useToday.js';
import { failureText, formatAge, formatDate } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import Callout from '../Callout.js';
import Spinner from '../states/Spinner.js';

const AgeOfFigures = ({ fetchedAt }) => {
    const { t } = useTranslation();
    const age = useClockReading((now) => formatAge(fetchedAt, now));
    return (
        <AppText variant="detailStrong" tone="caution">
            {t('impact.age', { age })}
        </AppText>
    );
};

/** Says what the figures in the athletes' rows are, or why there are none. */
const ImpactNote = ({ draft: { loads, effort, date } }) => {
    const { t } = useTranslation();
    const refreshAll = useRefreshAll();
    if (loads.data) {
        const text = effort
            ? t('impact.explained', { day: formatDate(date, 'weekday') })
            : t('impact.needsEffort');
        return (
            <>
                <AppText variant="detail">{text}</AppText>
                {loads.error && effort && <AgeOfFigures fetchedAt={loads.fetchedAt} />}
            </>
        );
    }
    if (!loads.error) return <Spinner />;
    return (
        <Callout
            icon="cloud-off-outline"
            tone="caution"
            text={
                loads.error.code === 'unreachable'
                    ? t('impact.needsConnection')
                    : failureText(loads.error)
            }
            action={{ label: t('common.retry'), onPress: refreshAll }}
        />
    );
};

export default ImpactNote;
