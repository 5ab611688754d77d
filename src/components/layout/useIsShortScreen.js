import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 700;

/** Returns whether the window is short enough to need the compact sizes. */
export function useIsShortScreen() {
    return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}
