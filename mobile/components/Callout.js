import { StyleSheet } from 'react-native';
import { GAP, RADIUS, tintOf, usePalette } from '../src/theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import LinkButton from './LinkButton.js';
import Row from './Row.js';

/** A tinted line that stays on the page. `action` is `{ label, onPress }`. */
const Callout = ({ text, icon = 'information-outline', tone = 'blue', action }) => (
    <Row style={[styles.callout, { backgroundColor: tintOf(usePalette(), tone) }]}>
        <Icon name={icon} size={20} tone={tone} />
        <AppText variant="detail" tone="ink" style={styles.text}>
            {text}
        </AppText>
        {action && <LinkButton tone="ink" {...action} />}
    </Row>
);

const styles = StyleSheet.create({
    callout: { padding: GAP, borderRadius: RADIUS.control },
    text: { flex: 1 },
});

export default Callout;
