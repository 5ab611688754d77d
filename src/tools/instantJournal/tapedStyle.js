import { msg } from '@lingui/core/macro';

import { setLightness } from '~/color/tones';
import { drawRotated } from '~/graphics/canvasState';
import { getRectCenter } from '~/graphics/geometry';
import { clampAspectRatio } from '~/tools/shared/aspectRatio';

import { JOURNAL_BACKDROP } from './backdrops';
import { createPrintLayout, drawInstantPrint } from './instantPrint';
import { EMBOSSED_STOCK } from './printStocks';
import { drawWashiTape } from './washiTape';

// The picture keeps the area of a square with this edge, whatever its shape.
const PHOTO_EDGE_PX = 1660;
const ASPECT_RATIO_RANGE = { min: 0.75, max: 1.6 };
const BORDER = { top: 126, side: 100, bottom: 450 };
const PAGE_MARGIN_PX = 340;
const TAPE_INSET_PX = 90;
const MAX_TAPE_CHROMA = 0.12;

function getLayout(photo) {
    const stretch = Math.sqrt(clampAspectRatio(photo, ASPECT_RATIO_RANGE));
    const photoSize = { width: Math.round(PHOTO_EDGE_PX * stretch), height: Math.round(PHOTO_EDGE_PX / stretch) };
    const outputSize = {
        width: photoSize.width + 2 * (BORDER.side + PAGE_MARGIN_PX),
        height: photoSize.height + BORDER.top + BORDER.bottom + 2 * PAGE_MARGIN_PX,
    };
    return createPrintLayout({ outputSize, photoSize, border: BORDER, tiltDegrees: 2.5 });
}

function listTapes({ x, y, width }, tint) {
    return [
        {
            center: { x: x + TAPE_INSET_PX, y: y + TAPE_INSET_PX },
            degrees: -41,
            color: setLightness(tint, 0.62, MAX_TAPE_CHROMA),
            isChecked: true,
        },
        {
            center: { x: x + width - TAPE_INSET_PX, y: y + TAPE_INSET_PX },
            degrees: 36,
            color: setLightness(tint, 0.74, MAX_TAPE_CHROMA),
            isChecked: false,
        },
    ];
}

function drawPrint(canvas, layout, content) {
    drawInstantPrint(canvas, layout, { ...EMBOSSED_STOCK, paperColor: '#F9F7F2' }, content);
    drawRotated(canvas, layout.tiltDegrees, getRectCenter(layout.photoRect), () =>
        listTapes(layout.cardRect, content.tintHex).forEach(tape => drawWashiTape(canvas, tape)),
    );
}

export const TAPED_STYLE = {
    id: 'taped',
    title: msg`Taped`,
    isPro: true,
    getLayout,
    getBackdrop: () => JOURNAL_BACKDROP,
    drawPrint,
};
