import { findMostVividColor, setLightness } from '~/color/tones';
import { drawClipped } from '~/graphics/canvasState';
import { insetRect } from '~/graphics/geometry';
import { createDeckledPath } from '~/graphics/materials/deckledEdge';
import { drawPaper } from '~/graphics/materials/paper';
import { createPaint } from '~/graphics/paint';
import { createRectPath } from '~/graphics/paths';
import { drawPhoto } from '~/graphics/photoPlacement';
import { drawSidePanel } from '~/tools/shared/calendars/drawSidePanel';
import { getPrintableRect } from '~/tools/shared/calendars/printableRect';

import { getMonthTint } from './monthTint';

const PANEL = { width: 1160, paddingX: 100, paddingY: 80 };
const CORNER_RADIUS_PX = 36;
// The sheet's torn edge overlaps the photo, and shows the paper's undyed core beyond the dyed surface.
const CORE_EDGE = { overlap: 58, depth: 30 };
const SURFACE_EDGE = { overlap: 32, depth: 22 };

function getPhotoFrameRect(pageSize) {
    const bounds = getPrintableRect(pageSize);
    return { ...bounds, width: bounds.width - PANEL.width };
}

function drawTornSheet(canvas, rect, { tint, seed }) {
    const createEdgePath = ({ overlap, depth }) => createDeckledPath(insetRect(rect, -overlap), { depth, seed });
    canvas.drawPath(createEdgePath(CORE_EDGE), createPaint({ color: setLightness(tint, 0.95, 0.015) }));
    drawPaper(canvas, createEdgePath(SURFACE_EDGE), { color: setLightness(tint, 0.33, 0.05), grainSize: 3 });
}

function drawMonthPage(canvas, page, pageSize) {
    const tint = getMonthTint(page);
    const photoRect = getPhotoFrameRect(pageSize);
    const panelRect = { ...photoRect, x: photoRect.x + photoRect.width, width: PANEL.width };

    drawClipped(canvas, createRectPath(getPrintableRect(pageSize), CORNER_RADIUS_PX), () => {
        drawPhoto(canvas, page.photo, photoRect, { crop: page.photo.crop });
        drawTornSheet(canvas, panelRect, { tint, seed: page.monthIndex });
    });
    drawSidePanel(canvas, page, insetRect(panelRect, PANEL.paddingX, PANEL.paddingY), {
        color: setLightness(tint, 0.97, 0.012),
        accentColor: setLightness(findMostVividColor(page.photo.palette.map(({ hex }) => hex)), 0.83, 0.11),
    });
}

export const DESK_STYLE = { id: 'desk', title: 'Desk', isPro: true, isLandscape: true, getPhotoFrameRect, drawMonthPage };
