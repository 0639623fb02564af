import { StyleSheet } from 'react-native';
import { SMALL_GAP } from '../src/theme/index.js';
import AppText from './AppText.js';
import LinkButton from './LinkButton.js';
import Row from './Row.js';

/** `action` is `{ label, onPress }`. Settings-style headings use the variant `label`. */
const SectionHeading = ({ title, action, variant = 'section' }) => (
    <Row isSpread style={styles.heading}>
        <AppText variant={variant} role="heading" style={styles.title}>
            {title}
        </AppText>
        {action && <LinkButton style={styles.action} {...action} />}
    </Row>
);

const styles = StyleSheet.create({
    heading: { marginTop: SMALL_GAP },
    title: { flexShrink: 1 },
    action: { justifyContent: 'flex-end' },
});

export default SectionHeading;
