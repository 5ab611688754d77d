import { useWindowDimensions } from 'react-native';

import { useIsShortScreen } from '~/components/layout/useIsShortScreen';
import { LARGE_FONT_SCALE } from '~/global/theme';

const SHORT_SCREEN_SIZES = { panelHeight: 120, tallPanelHeight: 216, styleThumbnailSize: 56, photoThumbnailSize: 48 };
const REGULAR_SIZES = { panelHeight: 168, tallPanelHeight: 290, styleThumbnailSize: 74, photoThumbnailSize: 68 };

/** Returns the sizes of the control panel in points. Its height is fixed, so the canvas keeps its size from tab to tab. */
export function usePanelSizes() {
    const { fontScale } = useWindowDimensions();
    const isShortScreen = useIsShortScreen();
    const sizes = { ...(isShortScreen ? SHORT_SCREEN_SIZES : REGULAR_SIZES), isShortScreen };
    return fontScale > LARGE_FONT_SCALE
        ? { ...sizes, panelHeight: Math.round(sizes.panelHeight * LARGE_FONT_SCALE) }
        : sizes;
}
