import { useEffect, useRef } from 'react';

const EDGE = 64;
const STEP_MS = 16;
const STEP_POINTS = 10;

const depthIn = (distance) => Math.min(1, Math.max(0, (EDGE - distance) / EDGE));

/**
 * While `isActive`, a finger can't scroll the page, but holding it near an edge does. Report the
 * finger with `follow(windowY)`; `onScrolled` is called after each step.
 */
export const useEdgeScroll = (isActive, onScrolled) => {
    const scroller = useRef(null);
    const page = useRef({ offset: 0, contentHeight: 0, fingerY: 0 });

    useEffect(() => {
        if (!isActive) return undefined;

        let view;
        scroller.current.measureInWindow((_x, top, _width, height) => (view = { top, height }));
        const step = () => {
            if (!view) return;
            const { offset, contentHeight, fingerY } = page.current;
            const pull = depthIn(view.top + view.height - fingerY) - depthIn(fingerY - view.top);
            const wanted = Math.min(offset + pull * STEP_POINTS, contentHeight - view.height);
            if (pull !== 0) scroller.current?.scrollTo({ y: Math.max(0, wanted), animated: false });
        };
        const timer = setInterval(step, STEP_MS);
        return () => clearInterval(timer);
    }, [isActive]);

    return {
        follow: (windowY) => (page.current.fingerY = windowY),
        /** Where the finger is on the page, up to a constant. */
        fingerOnPage: () => page.current.fingerY + page.current.offset,
        pageProps: {
            ref: scroller,
            scrollEnabled: !isActive,
            scrollEventThrottle: 16,
            onContentSizeChange: (_width, height) => (page.current.contentHeight = height),
            onScroll: ({ nativeEvent }) => {
                page.current.offset = nativeEvent.contentOffset.y;
                onScrolled();
            },
        },
    };
};
