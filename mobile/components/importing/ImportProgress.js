import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GAP, GUTTER } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Column from '../Column.js';
import Meter from '../Meter.js';
import Spinner from '../states/Spinner.js';

/** `sent` is the share of the file that has been uploaded. `afterwards` is what the server then does. */
const ImportProgress = ({ sent, afterwards }) => {
    const { t } = useTranslation();
    return (
        <Column isFilling gap={GAP} style={styles.centred}>
            <Spinner />
            <AppText variant="section" role="status" isCentered>
                {sent < 1
                    ? t('importing.sending', { percent: Math.floor(100 * sent) })
                    : afterwards}
            </AppText>
            <Meter share={sent} />
        </Column>
    );
};

const styles = StyleSheet.create({ centred: { justifyContent: 'center', padding: 2 * GUTTER } });

export default ImportProgress;
