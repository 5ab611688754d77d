import { msg } from '@lingui/core/macro';

import { getPixelSize } from '~/graphics/fineDetail';
import { createRect } from '~/graphics/geometry';
import { drawLinen, getDyedLinenColor } from '~/graphics/materials/linen';
import { createPaperShader } from '~/graphics/materials/paper';
import { createPaint } from '~/graphics/paint';
import { createShader, drawShader } from '~/graphics/shaders';

// A backdrop is `{ color, drawSurface(canvas, size, color) }`.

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

function drawJournalPage(canvas, size, color) {
    const paper = createPaperShader({ color, grainSize: 2.5, roughness: 1.2 });
    drawShader(canvas, createShader(JOURNAL_PAGE_SKSL, { pixelSize: getPixelSize() }, [paper]), createRect(size));
}

function drawPaperBackdrop(canvas, size, color) {
    drawShader(canvas, createPaperShader({ color, grainSize: 3, roughness: 1.2 }), createRect(size));
}

function drawSolidColor(canvas, size, color) {
    canvas.drawRect(createRect(size), createPaint({ color }));
}

/** Returns linen dyed in `tintHex` at an OKLab `lightness`. */
export function createLinenBackdrop(tintHex, lightness) {
    return { color: getDyedLinenColor(tintHex, lightness), drawSurface: drawLinen };
}

export const NO_BACKDROP = { id: 'none', title: msg`None`, icon: 'cancel', color: '#FFFFFF', drawSurface: () => {} };
export const PAPER_BACKDROP = { id: 'paper', title: msg`Cream paper`, color: '#F1ECE1', drawSurface: drawPaperBackdrop };
export const JOURNAL_BACKDROP = {
    id: 'journal',
    title: msg`Dotted page`,
    icon: 'dots-grid',
    color: '#EADFC8',
    drawSurface: drawJournalPage,
};

/** The `backdropId` that stands for the backdrop of the chosen style. */
export const STYLE_BACKDROP_ID = 'style';

export const BACKDROPS = [
    NO_BACKDROP,
    { id: 'white', title: msg`White`, color: '#FFFFFF', drawSurface: drawSolidColor },
    PAPER_BACKDROP,
    JOURNAL_BACKDROP,
    { id: 'kraft', title: msg`Kraft paper`, color: '#C29F72', drawSurface: drawPaperBackdrop },
    { id: 'blush', title: msg`Blush linen`, color: '#DDB9B0', drawSurface: drawLinen },
    { id: 'sage', title: msg`Sage linen`, color: '#A3B299', drawSurface: drawLinen },
    { id: 'navy', title: msg`Navy linen`, color: '#2B3A55', drawSurface: drawLinen },
    { id: 'charcoal', title: msg`Charcoal linen`, color: '#343230', drawSurface: drawLinen },
];
