import { useWindowDimensions } from 'react-native';

import { LARGE_FONT_SCALE } from '~/global/theme';

const SHORT_SCREEN_HEIGHT = 700;
const SHORT_SCREEN_SIZES = { panelHeight: 120, tallPanelHeight: 216, styleThumbnailSize: 56, photoThumbnailSize: 48 };
const REGULAR_SIZES = { panelHeight: 168, tallPanelHeight: 290, styleThumbnailSize: 74, photoThumbnailSize: 68 };

/** Returns the sizes of the control panel in points. Its height is fixed, so the canvas keeps its size from tab to tab. */
export function usePanelSizes() {
    const { height, fontScale } = useWindowDimensions();
    const isShortScreen = height < SHORT_SCREEN_HEIGHT;
    const sizes = { ...(isShortScreen ? SHORT_SCREEN_SIZES : REGULAR_SIZES), isShortScreen };
    return fontScale > LARGE_FONT_SCALE
        ? { ...sizes, panelHeight: Math.round(sizes.panelHeight * LARGE_FONT_SCALE) }
        : sizes;
}
