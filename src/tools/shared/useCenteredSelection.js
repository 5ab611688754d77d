import { useCallback, useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

/** Keeps the option at `selectedIndex` in the middle of an OptionScroller. Each option reports to `handleOptionLayout`. */
export function useCenteredSelection(selectedIndex) {
    const windowWidth = useWindowDimensions().width;
    const scrollViewRef = useRef(null);
    const optionCentersRef = useRef([]);

    const centerSelection = useCallback(
        ({ animated }) => {
            const optionCenter = optionCentersRef.current[selectedIndex] ?? 0;
            scrollViewRef.current?.scrollTo({ x: Math.max(0, optionCenter - windowWidth / 2), animated });
        },
        [selectedIndex, windowWidth],
    );

    function handleOptionLayout(index, { nativeEvent: { layout } }) {
        optionCentersRef.current[index] = layout.x + layout.width / 2;
        if (index === selectedIndex) {
            centerSelection({ animated: false });
        }
    }

    useEffect(() => centerSelection({ animated: true }), [centerSelection]);

    return { scrollViewRef, handleOptionLayout };
}
