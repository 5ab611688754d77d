import { useRef, useState } from 'react';

const FRAME_DURATION_MS = 16;

/**
 * Returns `{ hasMoreBelow, scrollProps }` for a vertical scroll view that receives `scrollProps`. The last `endPadding`
 * points of its content do not count.
 */
export function useScrollOverflow(endPadding) {
    const metricsRef = useRef({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
    const [hasMoreBelow, setHasMoreBelow] = useState(false);

    function updateMetrics(changes) {
        metricsRef.current = { ...metricsRef.current, ...changes };
        const { offset, viewportHeight, contentHeight } = metricsRef.current;
        setHasMoreBelow(contentHeight - offset - viewportHeight > endPadding);
    }

    return {
        hasMoreBelow,
        scrollProps: {
            scrollEventThrottle: FRAME_DURATION_MS,
            onScroll: event => updateMetrics({ offset: event.nativeEvent.contentOffset.y }),
            onLayout: event => updateMetrics({ viewportHeight: event.nativeEvent.layout.height }),
            onContentSizeChange: (width, contentHeight) => updateMetrics({ contentHeight }),
        },
    };
}
