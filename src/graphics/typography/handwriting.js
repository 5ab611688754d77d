import { FONT_FAMILIES } from '~/global/fonts';

import { CONSTANTS_SKSL } from '../constantsSksl';
import { createRect, insetRect } from '../geometry';
import { NOISE_SKSL } from '../noise';
import { createPassShader, getCachedImage, renderPass } from '../passes';
import { createShader, drawShader } from '../shaders';
import { balanceTextRect } from './balancedText';
import { drawText, layoutText } from './text';

/** `spreadEm` is how far the ink runs past a glyph's outline, and `fading` how much it thins at low pressure. */
export const PENS = {
    feltTip: { spreadEm: 0.009, fading: 0.24 },
    ballpoint: { spreadEm: 0, fading: 0.42 },
};

// Room for flourishes and for the warp, which both reach outside the text box.
const OVERHANG_EM = 0.4;

const PEN_SKSL = `${CONSTANTS_SKSL}${NOISE_SKSL}
uniform shader glyphs;
uniform float fontSize;
uniform float spreadEm;
uniform float fading;

const int TAP_COUNT = 6;

float2 sampleOffset(float2 point) {
    return float2(sampleNoise(point), sampleNoise(point + 41.0)) - 0.5;
}

half4 main(float2 position) {
    float2 point = position / fontSize;
    // The coarse warp makes every repeat of a letter different; the fine one is ink wicking into the paper.
    float2 warpedPoint = point + 0.075 * sampleOffset(point * 1.1) + 0.007 * sampleOffset(point * 42.0);
    float4 ink = float4(0.0);
    float coverage = 0.0;
    for (int tap = 0; tap < TAP_COUNT; tap++) {
        float angle = TAU * float(tap) / float(TAP_COUNT);
        float4 tapColor = glyphs.eval((warpedPoint + spreadEm * float2(cos(angle), sin(angle))) * fontSize);
        ink += tapColor / float(TAP_COUNT);
        coverage = max(coverage, tapColor.a);
    }
    if (coverage == 0.0) {
        return half4(0.0);
    }
    float lightness = 0.6 * sampleNoise(point * 3.5) + 0.4 * sampleNoise(point * float2(55.0, 22.0));
    // Ink pools along a stroke's edges, so only its middle fades.
    float alpha = coverage * (1.0 - fading * smoothstep(0.25, 0.8, lightness) * ink.a);
    return half4(ink.rgb / max(ink.a, 0.001) * alpha, alpha);
}
`;

/** Draws `text` inside `rect` with one of PENS. The remaining options are those of drawText. */
export function drawHandwriting(canvas, text, rect, { pen, ...style }) {
    const textStyle = { ...style, fontFamily: FONT_FAMILIES.handwriting };
    const { fontSize } = layoutText(text, rect, textStyle);
    const overhang = OVERHANG_EM * fontSize;
    const inkRect = insetRect(rect, -overhang);
    const textRect = insetRect(createRect(inkRect), overhang);
    const glyphs = getCachedImage(['handwriting', text, textRect, style], () => {
        const linesRect = style.align === 'center' ? balanceTextRect(text, textRect, textStyle) : textRect;
        return renderPass(inkRect, glyphCanvas => drawText(glyphCanvas, text, linesRect, textStyle));
    });

    drawShader(canvas, createShader(PEN_SKSL, { fontSize, ...pen }, [createPassShader(glyphs, inkRect)]), inkRect);
}
