import { msg } from '@lingui/core/macro';

import { createTonalColors, setLightness } from '~/color/tones';
import { drawClipped } from '~/graphics/canvasState';
import { insetRect } from '~/graphics/geometry';
import { createDeckledPath } from '~/graphics/materials/deckledEdge';
import { drawPaper } from '~/graphics/materials/paper';
import { createPaint } from '~/graphics/paint';
import { createRectPath } from '~/graphics/paths';
import { getPhotoAccent } from '~/graphics/photoColors';
import { drawPhoto } from '~/graphics/photoPlacement';
import { createColumnAfter } from '~/graphics/rectLayout';
import { getPrintableRect } from '~/tools/shared/calendars/printableRect';
import { drawSidePanel, getSidePanelCellsRect, isSidePanelLegible } from '~/tools/shared/calendars/sidePanel';

import { getMonthTint } from './monthTint';

const PANEL = { width: 1160, paddingX: 100, paddingY: 80 };
const CORNER_RADIUS_PX = 36;
// The panel's torn edge overlaps the photo, and shows the paper's undyed core beyond the dyed surface.
const CORE_EDGE = { overlap: 58, depth: 30 };
const SURFACE_EDGE = { overlap: 32, depth: 22 };
const TONES = {
    core: { lightness: 0.95, maxChroma: 0.015 },
    surface: { lightness: 0.33, maxChroma: 0.05 },
    ink: { lightness: 0.97, maxChroma: 0.012 },
};
const ACCENT_LIGHTNESS = 0.83;
const MAX_ACCENT_CHROMA = 0.11;

function getPhotoFrameRect(pageSize) {
    const bounds = getPrintableRect(pageSize);
    return { ...bounds, width: bounds.width - PANEL.width };
}

function getPanelRect(pageSize) {
    return createColumnAfter(getPhotoFrameRect(pageSize), PANEL.width);
}

function getContentRect(pageSize) {
    return insetRect(getPanelRect(pageSize), PANEL.paddingX, PANEL.paddingY);
}

function getDayCellsRect(pageSize, page) {
    return getSidePanelCellsRect(getContentRect(pageSize), page);
}

function drawTornPanel(canvas, rect, { colors, seed }) {
    const createEdgePath = ({ overlap, depth }) => createDeckledPath(insetRect(rect, -overlap), { depth, seed });
    canvas.drawPath(createEdgePath(CORE_EDGE), createPaint({ color: colors.core }));
    drawPaper(canvas, createEdgePath(SURFACE_EDGE), { color: colors.surface, grainSize: 3 });
}

function drawPage(canvas, page, pageSize) {
    const colors = createTonalColors(getMonthTint(page), TONES);

    drawClipped(canvas, createRectPath(getPrintableRect(pageSize), CORNER_RADIUS_PX), () => {
        drawPhoto(canvas, page.photo, getPhotoFrameRect(pageSize));
        drawTornPanel(canvas, getPanelRect(pageSize), { colors, seed: page.slotIndex });
    });
    drawSidePanel(canvas, page, getContentRect(pageSize), {
        color: colors.ink,
        accentColor: setLightness(getPhotoAccent(page.photo), ACCENT_LIGHTNESS, MAX_ACCENT_CHROMA),
    });
}

export const DESK_STYLE = {
    id: 'desk',
    title: msg`Desk`,
    isPro: true,
    isLandscape: true,
    getPhotoFrameRect,
    getDayCellsRect,
    isLegible: isSidePanelLegible,
    drawPage,
};
