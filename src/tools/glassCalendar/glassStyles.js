import { BlendMode } from '@shopify/react-native-skia';

import { convertToFractionRect, createRect, insetRect } from '~/graphics/geometry';
import { drawGlass, getGlassMaterial } from '~/graphics/materials/glass';
import { createHorizontalGradient, createVerticalGradient } from '~/graphics/paint';
import { createBlurredPhotoShader } from '~/graphics/photoBlur';
import { drawPhoto } from '~/graphics/photoPlacement';
import { getCrop } from '~/graphics/photoTransform';
import { blendShaders, drawShader } from '~/graphics/shaders';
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
const FADE_LENGTH_PX = 220;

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

// The uncovered area reaches from the far edge of the page to the pane.
function getPhotoFrame(pageSize, paneRect, { isLandscape, alignment }) {
    const [axis, lengthName] = isLandscape ? ['x', 'width'] : ['y', 'height'];
    const paneEnd = paneRect[axis] + paneRect[lengthName];
    const [start, end] = alignment === 0 ? [paneEnd, pageSize[lengthName]] : [0, paneRect[axis]];
    const pageRect = createRect(pageSize);
    const uncoveredArea = convertToFractionRect({ ...pageRect, [axis]: start, [lengthName]: end - start }, pageSize);
    return { ...pageRect, uncoveredArea };
}

// A photo that was moved clear of the pane can end beside it. From there on, the page is blurred.
function drawPhotoFade(canvas, frame, paneRect, { isLandscape, alignment, shader }) {
    const [createGradient, start, length] = isLandscape
        ? [createHorizontalGradient, paneRect.x, paneRect.width]
        : [createVerticalGradient, paneRect.y, paneRect.height];
    const [paneEdge, direction] = alignment === 0 ? [start + length, 1] : [start, -1];
    const mask = createGradient(paneEdge, paneEdge + direction * FADE_LENGTH_PX, ['black', 'transparent']);
    drawShader(canvas, blendShaders(BlendMode.SrcIn, mask, shader), frame);
}

// `alignment` is 0 for a pane at the top or left of the page, and 1 for one at the bottom or right.
function createGlassStyle({ id, title, isLandscape, alignment }) {
    const [pane, drawPanel] = isLandscape ? [SIDE_PANE, drawSidePanel] : [WIDE_PANE, drawWidePanel];

    function getPhotoFrameRect(pageSize) {
        return getPhotoFrame(pageSize, getPaneRect(pageSize, pane, alignment), { isLandscape, alignment });
    }

    function drawMonthPage(canvas, page, pageSize) {
        const { photo } = page;
        const paneRect = getPaneRect(pageSize, pane, alignment);
        const frame = getPhotoFrameRect(pageSize);
        const material = getGlassMaterial(photo);
        const blurredPhotoShader = createBlurredPhotoShader(photo, frame, BLUR_SIGMA_PX);

        drawPhoto(canvas, photo, frame);
        if (getCrop(photo, frame).fit === 'fillUncovered') {
            drawPhotoFade(canvas, frame, paneRect, { isLandscape, alignment, shader: blurredPhotoShader });
        }
        drawGlass(canvas, paneRect, { blurredPhotoShader, material, cornerRadius: CORNER_RADIUS_PX });
        drawPanel(canvas, page, insetRect(paneRect, pane.paddingX, pane.paddingY), { color: material.inkColor });
    }

    return { id, title, isPro: false, isLandscape, getPhotoFrameRect, drawMonthPage };
}

export const GLASS_STYLES = [
    { id: 'bottom', title: 'Bottom', isLandscape: false, alignment: 1 },
    { id: 'top', title: 'Top', isLandscape: false, alignment: 0 },
    { id: 'left', title: 'Left', isLandscape: true, alignment: 0 },
    { id: 'right', title: 'Right', isLandscape: true, alignment: 1 },
].map(createGlassStyle);
