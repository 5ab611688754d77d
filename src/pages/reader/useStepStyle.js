import { interpolate, useAnimatedStyle } from 'react-native-reanimated';

/**
 * Returns the animated style of one entry of OPENING_STEPS. `getStyle` is a worklet from the step's progress, 0 to 1, to
 * a style.
 */
export function useStepStyle(elapsedMs, { startMs, endMs }, getStyle) {
    return useAnimatedStyle(() => getStyle(interpolate(elapsedMs.get(), [startMs, endMs], [0, 1], 'clamp')));
}

/** A `getStyle` that fades a view out. */
export function getFadeOutStyle(progress) {
    'worklet';
    return { opacity: 1 - progress };
}
