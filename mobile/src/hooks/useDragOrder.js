import { sum } from '@plimsoll/core';
import { useRef, useState } from 'react';
import { Animated } from 'react-native';
import { useEdgeScroll } from './useEdgeScroll.js';

/** A dragged row takes a neighbour's place once it covers half of it. */
const placeAfter = (heights, from, distance) => {
    const direction = Math.sign(distance);
    let place = from;
    let left = Math.abs(distance);
    while (left > heights[place + direction] / 2) {
        place += direction;
        left -= heights[place];
    }
    return place;
};

/**
 * Dragging among rows of any height, in a page that takes `pageProps`. During a drag `lifted` is
 * `{ from, to, height }`, and `travel` is how far the row has come.
 */
export const useDragOrder = (keys, onMove) => {
    const [travel] = useState(() => new Animated.Value(0));
    const [lifted, setLifted] = useState(null);
    const measured = useRef(new Map());
    const drag = useRef(null);

    const update = () => {
        if (!drag.current) return;
        const { from, to, heights, start } = drag.current;
        const [above, below] = [sum(heights.slice(0, from)), sum(heights.slice(from + 1))];
        const distance = Math.min(below, Math.max(-above, scroll.fingerOnPage() - start));
        travel.setValue(distance);
        drag.current = { ...drag.current, to: placeAfter(heights, from, distance) };
        if (drag.current.to !== to) setLifted(drag.current);
    };
    const scroll = useEdgeScroll(Boolean(lifted), update);

    return {
        lifted,
        travel,
        pageProps: scroll.pageProps,
        measure: (key, height) => measured.current.set(key, height),

        lift: (from, windowY) => {
            if (drag.current) return;
            scroll.follow(windowY);
            const heights = keys.map((key) => measured.current.get(key));
            const start = scroll.fingerOnPage();
            drag.current = { from, to: from, heights, height: heights[from], start };
            travel.setValue(0);
            setLifted(drag.current);
        },

        carry: (from, windowY) => {
            if (drag.current?.from !== from) return;
            scroll.follow(windowY);
            update();
        },

        drop: (from, isCancelled) => {
            if (drag.current?.from !== from) return;
            if (!isCancelled && drag.current.to !== from) onMove(from, drag.current.to);
            drag.current = null;
            setLifted(null);
        },
    };
};
