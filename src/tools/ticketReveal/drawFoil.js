import { BlendMode } from '@shopify/react-native-skia';

import { FONT_FAMILIES } from '~/global/fonts';
import { drawLayer } from '~/graphics/canvasState';
import { insetRect } from '~/graphics/geometry';
import { createFoilShader } from '~/graphics/materials/foil';
import { drawGuillocheWaves } from '~/graphics/materials/guilloche';
import { NOISE_SKSL } from '~/graphics/noise';
import { createPaint } from '~/graphics/paint';
import { createPath, createRectPath } from '~/graphics/paths';
import { createShader, drawShader } from '~/graphics/shaders';
import { drawTextBoxes } from '~/graphics/typography/textBoxes';

import { PANEL_CORNER_RADIUS_PX } from './revealLayout';
import { getRevealPhases } from './revealTimeline';
import { createZigzagStroke, scaleStrokes, SCRATCH_RADIUS_PX, trimStrokes } from './scratches';

const EMBOSS_OFFSET_PX = 1.5;
// A scratch is several concentric strokes. The wider ones remove less of the foil, which leaves a ragged edge.
const SCRATCH_PASSES = [
    { widthRatio: 0.8, pressure: 1 },
    { widthRatio: 0.92, pressure: 0.8 },
    { widthRatio: 1.04, pressure: 0.55 },
    { widthRatio: 1.16, pressure: 0.3 },
    { widthRatio: 1.34, pressure: 0.12 },
];
const SCRATCH_FLAKE_SIZE_PX = 9;
const CLEARING_FLAKE_SIZE_PX = 60;
const COVER_TEXT = { fontFamily: FONT_FAMILIES.heading, fontSize: 76, lineHeight: 1.1, maxLineCount: 5, align: 'center' };

const FLAKING_SKSL = `${NOISE_SKSL}
uniform float pressure;
uniform float flakeSize;

// The foil comes off wherever the pressure exceeds its adhesion: nowhere at 0, everywhere at 1.
half4 main(float2 position) {
    float2 point = float2x2(0.8, 0.6, -0.6, 0.8) * position / flakeSize * float2(0.45, 1.3);
    float adhesion = smoothstep(0.2, 0.8, 0.8 * sampleFractalNoise(point) + 0.2 * sampleNoise(position / 3.0));
    return half4(saturate((pressure - mix(0.02, 0.9, adhesion)) * 12.0));
}
`;

function drawCover(canvas, style, panelRect, coverText) {
    const textBox = { text: coverText.trim(), ...insetRect(panelRect, 56), ...COVER_TEXT };
    const framePaint = createPaint({ color: style.inkColor, opacity: 0.5, strokeWidth: 4, dashIntervals: [0.1, 10] });

    drawShader(canvas, createFoilShader(style.foilColors, panelRect), panelRect);
    drawGuillocheWaves(canvas, panelRect, { color: 'white', opacity: 0.3, lineWidth: 1, spacing: 12 });
    canvas.drawPath(createRectPath(insetRect(panelRect, 22), PANEL_CORNER_RADIUS_PX / 2), framePaint);
    drawTextBoxes(canvas, [
        { ...textBox, y: textBox.y + EMBOSS_OFFSET_PX, color: '#FFFFFFB0' },
        { ...textBox, color: style.inkColor },
    ]);
}

function createEraser(uniforms) {
    return { shader: createShader(FLAKING_SKSL, uniforms), blendMode: BlendMode.DstOut };
}

function eraseStrokes(canvas, strokes) {
    // The repeated first point gives a tap a segment, and so a round cap.
    const path = createPath(builder => strokes.forEach(points => builder.addPoly([points[0], ...points], false)));
    for (const { widthRatio, pressure } of SCRATCH_PASSES) {
        const eraser = createEraser({ pressure, flakeSize: SCRATCH_FLAKE_SIZE_PX });
        canvas.drawPath(path, createPaint({ ...eraser, strokeWidth: 2 * SCRATCH_RADIUS_PX * widthRatio }));
    }
}

/** Draws the foil over the panel, without the parts that are scratched off or cleared at `animationProgress`. */
export function drawFoil(canvas, style, layout, { params, animationProgress }) {
    const { scratchProgress, clearingProgress } = getRevealPhases(animationProgress);
    const strokes = params.strokes.length > 0 ? params.strokes : [createZigzagStroke(layout)];

    drawLayer(canvas, layout.panelRect, {}, () => {
        drawCover(canvas, style, layout.panelRect, params.coverText);
        eraseStrokes(canvas, scaleStrokes(trimStrokes(strokes, scratchProgress), layout.size));
        canvas.drawPaint(createPaint(createEraser({ pressure: clearingProgress, flakeSize: CLEARING_FLAKE_SIZE_PX })));
    });
}
