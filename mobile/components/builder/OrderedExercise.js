import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import ExerciseRow from '../exercises/ExerciseRow.js';
import IconButton from '../IconButton.js';
import Row from '../Row.js';
import DraggableRow from './DraggableRow.js';
import DragHandle from './DragHandle.js';

const STEPS = { up: -1, down: 1 };

/** An exercise that moves by its handle, by arrows, or by a screen reader's actions. */
const OrderedExercise = ({ exercise, index, count, order, hasArrows, onMove, onPress }) => {
    const { t } = useTranslation();
    const { id, name } = exercise;
    const ways = Object.keys(STEPS);
    const canGo = (way) => index + STEPS[way] >= 0 && index + STEPS[way] < count;

    const handleStep = (way) => {
        if (!canGo(way)) return;
        const to = index + STEPS[way];
        onMove(index, to);
        AccessibilityInfo.announceForAccessibility(
            t('builder.moved', { name, place: to + 1, count }),
        );
    };

    const arrows = (
        <Row gap={0}>
            {ways.map((way) => (
                <IconButton
                    key={way}
                    icon={`arrow-${way}`}
                    size={22}
                    tone="violet"
                    label={t(`builder.move.${way}`, { name })}
                    disabled={!canGo(way)}
                    onPress={() => handleStep(way)}
                />
            ))}
        </Row>
    );

    return (
        <DraggableRow id={id} index={index} order={order}>
            <ExerciseRow
                number={index + 1}
                exercise={exercise}
                onPress={onPress}
                trailing={hasArrows ? arrows : <DragHandle index={index} order={order} />}
                accessibilityActions={ways
                    .filter(canGo)
                    .map((way) => ({ name: way, label: t(`builder.move.${way}`, { name }) }))}
                onAccessibilityAction={({ nativeEvent }) => handleStep(nativeEvent.actionName)}
            />
        </DraggableRow>
    );
};

export default OrderedExercise;
