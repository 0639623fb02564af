import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../src/i18n/format.js';
import { GAP } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import { groupLook } from './groupLook.js';

/** From a card's outer edge to its rows. */
export const ROW_INSETS = { paddingLeft: 13, paddingRight: 9 };

/** One row's share of its group's card. A list can then draw a long card a few rows at a time. */
const GroupSlice = ({ group, position, size, children }) => {
    const { t } = useTranslation();
    const { name, tone } = groupLook(t, group);
    const isFirst = position === 0;
    const isLast = position === size - 1;
    return (
        <Card
            isFlush
            stripe={tone}
            style={[styles.slice, !isFirst && styles.openTop, isLast ? styles.end : styles.openEnd]}
        >
            {isFirst && (
                <AppText variant="label" role="heading" tone={tone} style={styles.heading}>
                    {joinDetails(name, size)}
                </AppText>
            )}
            {children}
        </Card>
    );
};

const styles = StyleSheet.create({
    slice: { paddingLeft: ROW_INSETS.paddingLeft - 3, paddingRight: ROW_INSETS.paddingRight - 1 },
    openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
    openEnd: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
    end: { paddingBottom: 5, marginBottom: GAP },
    heading: { paddingTop: GAP },
});

export default GroupSlice;
