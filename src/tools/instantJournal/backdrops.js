import { msg } from '@lingui/core/macro';

import { getPixelSize } from '~/graphics/fineDetail';
import { createLinenShader, getDyedLinenColor } from '~/graphics/materials/linen';
import { createPaperShader } from '~/graphics/materials/paper';
import { createShader } from '~/graphics/shaders';

// A backdrop is `{ color }`, with `createSurfaceShader(size, color)` if it has a texture.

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

function createJournalPageShader(size, color) {
    const paper = createPaperShader({ color, grainSize: 2.5, roughness: 1.2 });
    return createShader(JOURNAL_PAGE_SKSL, { pixelSize: getPixelSize() }, [paper]);
}

function createPlainPaperShader(size, color) {
    return createPaperShader({ color, grainSize: 3, roughness: 1.2 });
}

/** Returns linen dyed in `tintHex` at an OKLab `lightness`. */
export function createLinenBackdrop(tintHex, lightness) {
    return { color: getDyedLinenColor(tintHex, lightness), createSurfaceShader: createLinenShader };
}

export const NO_BACKDROP = { id: 'none', title: msg`None`, icon: 'cancel', color: '#FFFFFF' };
export const PAPER_BACKDROP = {
    id: 'paper',
    title: msg`Cream paper`,
    color: '#F1ECE1',
    createSurfaceShader: createPlainPaperShader,
};
export const JOURNAL_BACKDROP = {
    id: 'journal',
    title: msg`Dotted page`,
    icon: 'dots-grid',
    color: '#EADFC8',
    createSurfaceShader: createJournalPageShader,
};

/** The `backdropId` that stands for the backdrop of the chosen style. */
export const STYLE_BACKDROP_ID = 'style';

export const BACKDROPS = [
    NO_BACKDROP,
    { id: 'white', title: msg`White`, color: '#FFFFFF' },
    PAPER_BACKDROP,
    JOURNAL_BACKDROP,
    { id: 'kraft', title: msg`Kraft paper`, color: '#C29F72', createSurfaceShader: createPlainPaperShader },
    { id: 'blush', title: msg`Blush linen`, color: '#DDB9B0', createSurfaceShader: createLinenShader },
    { id: 'sage', title: msg`Sage linen`, color: '#A3B299', createSurfaceShader: createLinenShader },
    { id: 'navy', title: msg`Navy linen`, color: '#2B3A55', createSurfaceShader: createLinenShader },
    { id: 'charcoal', title: msg`Charcoal linen`, color: '#343230', createSurfaceShader: createLinenShader },
];
