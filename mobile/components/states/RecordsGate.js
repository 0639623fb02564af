import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecordsProgress } from '../../src/hooks/useRecords.js';
import { useIsOffline } from '../../src/hooks/useSync.js';
import { GUTTER } from '../../src/theme/index.js';
import Callout from '../Callout.js';
import Spinner from './Spinner.js';

/** Keeps records that are still on their way from looking like no records. */
const RecordsGate = ({ collections, children }) => {
    const { t } = useTranslation();
    const { hasFetched, isWhole } = useRecordsProgress(collections);
    const isOffline = useIsOffline();
    if (!isWhole || (!hasFetched && !isOffline)) return <Spinner isFilling />;
    return (
        <>
            {!hasFetched && (
                <View style={styles.note}>
                    <Callout
                        icon="cloud-off-outline"
                        tone="caution"
                        text={t('common.historyOnItsWay')}
                    />
                </View>
            )}
            {children}
        </>
    );
};

const styles = StyleSheet.create({ note: { paddingHorizontal: GUTTER, paddingTop: GUTTER } });

export default RecordsGate;
