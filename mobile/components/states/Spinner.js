import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { GUTTER, usePalette } from '../../src/theme/index.js';

/** With `isFilling` it stands in for a whole screen or section. */
const Spinner = ({ tone = 'violet', isFilling }) => {
    const { t } = useTranslation();
    return (
        <ActivityIndicator
            aria-label={t('common.loading')}
            size={isFilling ? 'large' : 'small'}
            color={usePalette()[tone]}
            style={isFilling && styles.filling}
        />
    );
};

const styles = StyleSheet.create({ filling: { flexGrow: 1, padding: 2 * GUTTER } });

export default Spinner;
