import { setLightness } from '~/color/tones';
import { drawRotated } from '~/graphics/canvasState';
import { getPixelSize } from '~/graphics/fineDetail';
import { createRect, getRectCenter } from '~/graphics/geometry';
import { createPaperShader } from '~/graphics/materials/paper';
import { getPhotoTint } from '~/graphics/photoColors';
import { createShader, drawShader } from '~/graphics/shaders';
import { clampAspectRatio } from '~/tools/shared/aspectRatio';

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

const JOURNAL_PAGE_SKSL = `
uniform shader paper;
uniform float pixelSize;

const float DOT_PITCH = 104.0;
const float DOT_RADIUS = 5.0;
const float GUTTER_X = 96.0;

half4 main(float2 position) {
    float gutterDistance = abs(position.x - GUTTER_X);
    float dotDistance = length(mod(position - float2(GUTTER_X + DOT_PITCH / 2.0, 0.0), DOT_PITCH) - DOT_PITCH / 2.0);
    float gridDot = saturate((DOT_RADIUS - dotDistance) / pixelSize + 0.5) * step(DOT_PITCH / 2.0, gutterDistance);
    float gutterShade = 0.16 * exp(-gutterDistance / 110.0) + 0.3 * exp(-gutterDistance / 9.0);
    return half4(paper.eval(position).rgb * (1.0 - 0.3 * gridDot - gutterShade * float3(0.9, 1.0, 1.12)), 1.0);
}
`;

function getLayout(photo) {
    const stretch = Math.sqrt(clampAspectRatio(photo, ASPECT_RATIO_RANGE));
    const photoSize = { width: Math.round(PHOTO_EDGE_PX * stretch), height: Math.round(PHOTO_EDGE_PX / stretch) };
    const outputSize = {
        width: photoSize.width + 2 * (BORDER.side + PAGE_MARGIN_PX),
        height: photoSize.height + BORDER.top + BORDER.bottom + 2 * PAGE_MARGIN_PX,
    };
    return createPrintLayout({ outputSize, photoSize, border: BORDER, tiltDegrees: 2.5 });
}

function drawJournalPage(canvas, size) {
    const paper = createPaperShader({ color: '#EADFC8', grainSize: 2.5, roughness: 1.2 });
    drawShader(canvas, createShader(JOURNAL_PAGE_SKSL, { pixelSize: getPixelSize() }, [paper]), createRect(size));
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

function drawScene(canvas, layout, content) {
    drawJournalPage(canvas, layout.outputSize);
    drawInstantPrint(canvas, layout, { ...EMBOSSED_STOCK, paperColor: '#F9F7F2' }, content);
    drawRotated(canvas, layout.tiltDegrees, getRectCenter(layout.photoRect), () =>
        listTapes(layout.cardRect, getPhotoTint([content.photo])).forEach(tape => drawWashiTape(canvas, tape)),
    );
}

export const TAPED_STYLE = { id: 'taped', title: 'Taped', isPro: true, getLayout, drawScene };
