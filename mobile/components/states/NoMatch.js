import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GUTTER } from '../../src/theme/index.js';
import AppText from '../AppText.js';

/** For a search that finds nothing. One line, so that it shows above the keyboard. */
const NoMatch = () => {
    const { t } = useTranslation();
    return (
        <AppText tone="soft" isCentered aria-live="polite" style={styles.line}>
            {t('common.noMatch')}
        </AppText>
    );
};

const styles = StyleSheet.create({ line: { paddingVertical: GUTTER } });

export default NoMatch;
