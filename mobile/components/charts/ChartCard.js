import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NO_FIGURE } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import Callout from '../Callout.js';
import Card from '../Card.js';
import Column from '../Column.js';
import IconButton from '../IconButton.js';
import Row from '../Row.js';

/**
 * A chart's card. `caption` says how to read it, `figure` is its headline with a `figureNote` or a
 * `badge` beneath, and `explanation` unfolds from a button beside the title.
 */
const ChartCard = ({ title, caption, figure, figureNote, badge, explanation, children }) => {
    const { t } = useTranslation();
    const [isExplained, setExplained] = useState(false);
    return (
        <Card role="group" aria-label={title}>
            <Row align="flex-start">
                <Column isFilling gap={2}>
                    <Row gap={0}>
                        <AppText variant="row" role="heading" style={styles.title}>
                            {title}
                        </AppText>
                        {explanation && (
                            <IconButton
                                icon="information-outline"
                                size={18}
                                tone={isExplained ? 'blue' : 'faint'}
                                label={t('charts.about', { title })}
                                aria-expanded={isExplained}
                                style={styles.about}
                                onPress={() => setExplained(!isExplained)}
                            />
                        )}
                    </Row>
                    {caption && <AppText variant="detail">{caption}</AppText>}
                </Column>
                {figure !== undefined && (
                    <Column align="flex-end" style={styles.figure}>
                        <AppText variant="stat" tone={figure === NO_FIGURE ? 'faint' : 'blue'}>
                            {figure}
                        </AppText>
                        {figureNote && <AppText variant="caption">{figureNote}</AppText>}
                        {badge}
                    </Column>
                )}
            </Row>
            {isExplained && <Callout text={explanation} />}
            {children}
        </Card>
    );
};

const styles = StyleSheet.create({
    title: { flexShrink: 1 },
    about: { marginVertical: -12, marginLeft: -7, marginRight: -12 },
    figure: { marginTop: -3 },
});

export default ChartCard;
