import { clampAspectRatio } from '~/tools/shared/aspectRatio';

// Every card has about the same area, because the time to encode a GIF grows with it.
const PANEL_AREA_PX = 640 * 640;
const DEFAULT_ASPECT_RATIO = 1.5;
// Every ticket style fits between these without being cropped.
const ASPECT_RATIO_RANGE = { min: 0.45, max: 2.5 };
const MARGIN_PX = 34;
const HEADER_HEIGHT_PX = 104;
export const PANEL_CORNER_RADIUS_PX = 16;

/** Returns the `size` of the card and the `panelRect` under its foil, which has the proportions of `photo`, if any. */
export function getRevealLayout(photo) {
    const aspectRatio = photo ? clampAspectRatio(photo, ASPECT_RATIO_RANGE) : DEFAULT_ASPECT_RATIO;
    const width = Math.round(Math.sqrt(PANEL_AREA_PX * aspectRatio));
    const height = Math.round(width / aspectRatio);
    return {
        size: { width: width + 2 * MARGIN_PX, height: height + HEADER_HEIGHT_PX + MARGIN_PX },
        panelRect: { x: MARGIN_PX, y: HEADER_HEIGHT_PX, width, height },
    };
}
