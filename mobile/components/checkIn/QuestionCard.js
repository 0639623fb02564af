import { StyleSheet } from 'react-native';
import { NO_FIGURE } from '../../src/i18n/format.js';
import { SMALL_GAP } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import Row from '../Row.js';

const QuestionCard = ({ icon, title, answer, action, children }) => (
    <Card style={styles.card}>
        <Row style={styles.heading}>
            <Icon name={icon} tone="violet" size={20} />
            <AppText variant="row" style={styles.title}>
                {title}
            </AppText>
            {action}
            <AppText variant="row" tone={answer === null ? 'faint' : 'blue'}>
                {answer ?? NO_FIGURE}
            </AppText>
        </Row>
        {children}
    </Card>
);

const styles = StyleSheet.create({
    card: { gap: 0, paddingHorizontal: SMALL_GAP, paddingTop: 10, paddingBottom: 0 },
    heading: { paddingHorizontal: SMALL_GAP },
    title: { flex: 1 },
});

export default QuestionCard;
