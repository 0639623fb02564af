import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { RADIUS, useStyles, withOpacity } from '../../src/theme/index.js';

const SLIDE_MS = 140;

/** How far a row steps aside for the one that is being dragged. */
const stepAside = (index, { from, to, height }) => {
    if (index > from && index <= to) return -height;
    return index < from && index >= to ? height : 0;
};

/** `order` comes from `useDragOrder`. */
const DraggableRow = ({ id, index, order, children }) => {
    const styles = useStyles(stylesFor);
    const [shift] = useState(() => new Animated.Value(0));
    const { lifted, travel, measure } = order;
    const isLifted = lifted?.from === index;
    const toValue = lifted ? stepAside(index, lifted) : 0;

    useEffect(() => {
        const slide = Animated.timing(shift, {
            toValue,
            duration: SLIDE_MS,
            useNativeDriver: false,
        });
        slide.start();
        return slide.stop;
    }, [shift, toValue]);

    // After a drop the rows are in their new order, so none of them may still be offset.
    const offset = isLifted ? travel : shift;
    return (
        <Animated.View
            onLayout={({ nativeEvent }) => measure(id, nativeEvent.layout.height)}
            style={[
                styles.row,
                isLifted && styles.lifted,
                { transform: [{ translateY: lifted ? offset : 0 }] },
            ]}
        >
            {children}
        </Animated.View>
    );
};

const stylesFor = (palette) => ({
    row: {
        backgroundColor: palette.card,
        borderTopWidth: 1,
        borderColor: palette.outline,
        top: -1,
    },
    lifted: {
        zIndex: 1,
        borderRadius: RADIUS.card,
        borderColor: palette.card,
        outlineColor: palette.violet,
        outlineStyle: 'solid',
        outlineWidth: 2,
        outlineOffset: -2,
        boxShadow: `0 6px 16px ${withOpacity(palette.scrim, 0.22)}`,
    },
});

export default DraggableRow;
