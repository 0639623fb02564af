import { useLayoutEffect, useState } from 'react';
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
    const step = lifted ? stepAside(index, lifted) : 0;
    const toValue = isLifted ? travel : step;
    const duration = lifted && !isLifted ? SLIDE_MS : 0;

    // A drop clears the offset through `shift` too. On a phone Animated moves the view without
    // React, which would see a plain 0 as no change and leave the row where it had slid.
    useLayoutEffect(() => {
        const slide = Animated.timing(shift, { toValue, duration, useNativeDriver: false });
        slide.start();
        return slide.stop;
    }, [shift, toValue, duration]);

    return (
        <Animated.View
            onLayout={({ nativeEvent }) => measure(id, nativeEvent.layout.height)}
            style={[styles.row, isLifted && styles.lifted, { transform: [{ translateY: shift }] }]}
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
