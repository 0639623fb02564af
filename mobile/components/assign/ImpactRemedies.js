import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GAP } from '../../src/theme/index.js';
import Chip from '../Chip.js';
import Row from '../Row.js';

const ImpactRemedies = ({ recipient: { displayName: name, canLighten }, onChange }) => {
    const { t } = useTranslation();
    return (
        <Row style={styles.remedies}>
            <Chip
                isFilling
                icon="feather"
                label={t('impact.lighten')}
                aria-label={t('impact.lightenFor', { name })}
                disabled={!canLighten}
                onPress={() => onChange({ isLightened: true })}
            />
            <Chip
                isFilling
                icon="account-minus-outline"
                label={t('impact.leaveOut')}
                aria-label={t('impact.leaveOutNamed', { name })}
                onPress={() => onChange({ isChosen: false })}
            />
        </Row>
    );
};

const styles = StyleSheet.create({ remedies: { paddingHorizontal: GAP, paddingBottom: GAP } });

export default ImpactRemedies;
