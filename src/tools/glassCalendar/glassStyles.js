import { createRect, insetRect } from '~/graphics/geometry';
import { drawGlass, getGlassMaterial } from '~/graphics/materials/glass';
import { createBlurredPhotoShader } from '~/graphics/photoBlur';
import { drawPhoto } from '~/graphics/photoPlacement';
import { drawHairline } from '~/graphics/typography/hairline';
import { drawMonthGrid } from '~/tools/shared/calendars/drawMonthGrid';
import { drawSidePanel } from '~/tools/shared/calendars/drawSidePanel';
import { drawMonthHeading } from '~/tools/shared/calendars/monthHeading';
import { getPrintableRect } from '~/tools/shared/calendars/printableRect';

const CORNER_RADIUS_PX = 96;
const BLUR_SIGMA_PX = 42;
const SIDE_PANE = { width: 1160, paddingX: 100, paddingY: 70 };
const WIDE_PANE = { height: 1240, paddingX: 130, paddingY: 60 };
const WIDE_HEADING = { height: 270, fontSize: 176 };
const WIDE_GRID = { topGap: 16, overhang: 84, fontSize: 80, titleFontSize: 40 };
const RULE_OPACITY = 0.4;

function drawWidePanel(canvas, page, rect, { color }) {
    const gridOffset = WIDE_HEADING.height + WIDE_GRID.topGap;
    const gridRect = { ...insetRect(rect, -WIDE_GRID.overhang), y: rect.y + gridOffset, height: rect.height - gridOffset };

    drawMonthHeading(canvas, page.monthStart, { ...rect, height: WIDE_HEADING.height }, { ...WIDE_HEADING, color });
    drawHairline(canvas, { ...rect, y: rect.y + WIDE_HEADING.height }, { color, opacity: RULE_OPACITY });
    drawMonthGrid(canvas, page, gridRect, { ...WIDE_GRID, color });
}

function getPaneRect(pageSize, pane, alignment) {
    const bounds = getPrintableRect(pageSize);
    const { width = bounds.width, height = bounds.height } = pane;
    return {
        x: bounds.x + (bounds.width - width) * alignment,
        y: bounds.y + (bounds.height - height) * alignment,
        width,
        height,
    };
}

// `alignment` is 0 for a pane at the top or left of the page, and 1 for one at the bottom or right.
function createGlassStyle({ id, title, isLandscape, alignment }) {
    const [pane, drawPanel] = isLandscape ? [SIDE_PANE, drawSidePanel] : [WIDE_PANE, drawWidePanel];

    function drawMonthPage(canvas, page, pageSize) {
        const { photo } = page;
        const paneRect = getPaneRect(pageSize, pane, alignment);
        const material = getGlassMaterial(photo);
        const blurredPhotoShader = createBlurredPhotoShader(photo, pageSize, BLUR_SIGMA_PX);

        drawPhoto(canvas, photo, createRect(pageSize));
        drawGlass(canvas, paneRect, { blurredPhotoShader, material, cornerRadius: CORNER_RADIUS_PX });
        drawPanel(canvas, page, insetRect(paneRect, pane.paddingX, pane.paddingY), { color: material.inkColor });
    }

    return { id, title, isPro: false, isLandscape, getPhotoFrameRect: createRect, drawMonthPage };
}

export const GLASS_STYLES = [
    { id: 'bottom', title: 'Bottom', isLandscape: false, alignment: 1 },
    { id: 'top', title: 'Top', isLandscape: false, alignment: 0 },
    { id: 'left', title: 'Left', isLandscape: true, alignment: 0 },
    { id: 'right', title: 'Right', isLandscape: true, alignment: 1 },
].map(createGlassStyle);
