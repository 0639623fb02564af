import { StyleSheet } from 'react-native';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Row from '../Row.js';

const SeenMark = ({ label }) => (
    <Row gap={4} style={styles.shrinking}>
        <Icon name="check-all" size={16} tone="good" />
        <AppText variant="detail" style={styles.shrinking}>
            {label}
        </AppText>
    </Row>
);

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });

export default SeenMark;
