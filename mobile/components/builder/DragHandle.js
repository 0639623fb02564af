import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { TOUCH_SIZE } from '../../src/theme/index.js';
import Icon from '../Icon.js';

/**
 * Only the handle drags, so the rest of a row scrolls the page. It claims the touch at once, before
 * the page can. Screen readers skip it, and use the row's own actions.
 */
const DragHandle = ({ index, order }) => {
    const pan = usePanGesture({
        minDistance: 0,
        onBegin: ({ absoluteY }) => order.lift(index, absoluteY),
        onUpdate: ({ absoluteY }) => order.carry(index, absoluteY),
        onFinalize: ({ canceled }) => order.drop(index, canceled),
    });
    return (
        <GestureDetector gesture={pan}>
            <View testID="drag-handle" collapsable={false} style={styles.handle}>
                <Icon
                    name="drag-horizontal-variant"
                    tone={order.lifted?.from === index ? 'violet' : 'faint'}
                />
            </View>
        </GestureDetector>
    );
};

const styles = StyleSheet.create({
    handle: { width: TOUCH_SIZE, height: 60, alignItems: 'center', justifyContent: 'center' },
});

export default DragHandle;
