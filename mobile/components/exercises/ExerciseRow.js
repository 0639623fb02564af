import { StyleSheet, View } from 'react-native';
import { formatPrescription } from '../../src/i18n/format.js';
import { GAP, GUTTER } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Column from '../Column.js';
import Disc from '../Disc.js';
import Icon from '../Icon.js';
import Row from '../Row.js';
import Tappable from '../Tappable.js';

/**
 * `number` counts from 1. `trailing` sits beside the part that `onPress` covers, so it can be a
 * control of its own, such as a drag handle.
 */
const ExerciseRow = ({ number, exercise, footnote, trailing, onPress, ...props }) => {
    const Body = onPress ? Tappable : View;
    const prescription = formatPrescription(exercise);
    return (
        <Row gap={0}>
            <Body accessible onPress={onPress} style={styles.body} {...props}>
                <Disc text={String(number)} size={32} />
                <Column isFilling gap={2}>
                    <AppText variant="row">{exercise.name}</AppText>
                    {prescription ? <AppText variant="detail">{prescription}</AppText> : null}
                    {exercise.notes ? (
                        <AppText
                            variant="detail"
                            tone="ink"
                            numberOfLines={onPress ? 2 : undefined}
                        >
                            {exercise.notes}
                        </AppText>
                    ) : null}
                    {footnote ? (
                        <AppText variant="detail" tone="blue">
                            {footnote}
                        </AppText>
                    ) : null}
                </Column>
                {onPress && !trailing && <Icon name="chevron-right" tone="faint" />}
            </Body>
            {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        </Row>
    );
};

const styles = StyleSheet.create({
    body: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: GAP,
        minHeight: 61,
        paddingLeft: GUTTER,
        paddingRight: GAP,
        paddingVertical: 10,
    },
    trailing: { paddingRight: 4 },
});

export default ExerciseRow;
