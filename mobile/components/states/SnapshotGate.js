import { useTranslation } from 'react-i18next';
import { useClockReading } from '../../src/hooks/useToday.js';
import { formatAge } from '../../src/i18n/format.js';
import { GUTTER, SMALL_GAP, tintOf, useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import LoadFailure from './LoadFailure.js';
import Spinner from './Spinner.js';

const AgeStrip = ({ fetchedAt }) => {
    const { t } = useTranslation();
    const styles = useStyles(stylesFor);
    const age = useClockReading((now) => formatAge(fetchedAt, now));
    return (
        <AppText variant="detailStrong" tone="caution" isCentered style={styles.strip}>
            {t('common.offlineAge', { age })}
        </AppText>
    );
};

/**
 * A snapshot's loading, failed and offline states. Renders `children(data, { isStale })` once there
 * is data; stale data comes with its age, and should be shown read-only.
 */
const SnapshotGate = ({ snapshot: { data, error, fetchedAt }, children }) => {
    if (!data) return error ? <LoadFailure error={error} /> : <Spinner isFilling />;
    return (
        <>
            {error && <AgeStrip fetchedAt={fetchedAt} />}
            {children(data, { isStale: Boolean(error) })}
        </>
    );
};

const stylesFor = (palette) => ({
    strip: {
        paddingHorizontal: GUTTER,
        paddingVertical: SMALL_GAP,
        backgroundColor: tintOf(palette, 'caution'),
    },
});

export default SnapshotGate;
