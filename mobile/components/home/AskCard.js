import { StyleSheet } from 'react-native';
import { GAP } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Column from '../Column.js';
import IconButton from '../IconButton.js';
import Row from '../Row.js';

/** A question on Home, over a row of answers. `decline` is `{ label, onPress }`. */
const AskCard = ({ title, hint, decline, children }) => (
    <Card role="group" aria-label={title} stripe="violet" style={styles.card}>
        <Row align="flex-start">
            <Column isFilling gap={2}>
                <AppText variant="row">{title}</AppText>
                <AppText variant="detail">{hint}</AppText>
            </Column>
            <IconButton icon="close" size={20} tone="faint" style={styles.decline} {...decline} />
        </Row>
        <Row align="stretch">{children}</Row>
    </Card>
);

const styles = StyleSheet.create({ card: { gap: GAP }, decline: { margin: -GAP, marginLeft: 0 } });

export default AskCard;
