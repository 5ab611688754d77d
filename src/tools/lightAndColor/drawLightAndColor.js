import { COLOR_SKSL } from '~/graphics/colorSksl';
import { createRect } from '~/graphics/geometry';
import { createSourceShader } from '~/graphics/photoPlacement';
import { createShader, drawShader } from '~/graphics/shaders';

import { ADJUSTMENTS, MAX_PERCENT } from './adjustments';
import { NEUTRAL_CORRECTION } from './autoCorrection';
import { getCurveSegments } from './toneCurve';

// The arrays hold exposure, temperature and tint. Each float4 holds a curve's four segments, which are evaluated together.
const LIGHT_AND_COLOR_SKSL = `${COLOR_SKSL}
const float3 STOPS_PER_TEMPERATURE_STEP = float3(0.006, 0.0, -0.009);
const float3 STOPS_PER_TINT_STEP = float3(0.0, -0.006, 0.0);

uniform shader photo;
uniform float blackLevel;
uniform float whiteLevel;
uniform float gamma;
uniform float contrast;
uniform float saturation;
uniform float3 overallAmounts;
uniform float3 maxAmounts;
uniform float3 blackValues;
uniform float4 startTones[3];
uniform float4 inverseWidths[3];
uniform float4 linearTerms[3];
uniform float4 squareTerms[3];
uniform float4 cubeTerms[3];

// The segments below the tone add their whole rise, and those above it add nothing.
float getRise(float tone, float4 start, float4 inverseWidth, float4 linear, float4 square, float4 cube) {
    float4 progress = saturate((tone - start) * inverseWidth);
    return dot(progress, linear + progress * (square + progress * cube));
}

float3 evaluateCurves(float tone) {
    return blackValues + float3(
        getRise(tone, startTones[0], inverseWidths[0], linearTerms[0], squareTerms[0], cubeTerms[0]),
        getRise(tone, startTones[1], inverseWidths[1], linearTerms[1], squareTerms[1], cubeTerms[1]),
        getRise(tone, startTones[2], inverseWidths[2], linearTerms[2], squareTerms[2], cubeTerms[2])
    );
}

half4 main(float2 position) {
    float4 source = photo.eval(position);
    float3 color = source.rgb / max(source.a, 0.0001);
    color = pow(saturate((color - blackLevel) / (whiteLevel - blackLevel)), float3(gamma));
    float3 amounts = overallAmounts + maxAmounts * evaluateCurves(getLuma(color));

    float3 whiteBalance = exp2(amounts.y * STOPS_PER_TEMPERATURE_STEP + amounts.z * STOPS_PER_TINT_STEP);
    // Dividing by its luminance keeps white balance from changing the exposure.
    float3 gains = exp2(amounts.x) * whiteBalance / getLuminance(whiteBalance);
    color = encodeSrgb(saturate(decodeSrgb(color) * gains));

    color = mix(color, smoothstep(0.0, 1.0, color), contrast);
    return half4(saturate(scaleSaturation(color, saturation)) * source.a, source.a);
}
`;

// Expands a cubic Bézier segment into a polynomial of the progress along it.
function expandSegment([start, firstHandle, secondHandle, end]) {
    return {
        startTone: start.tone,
        inverseWidth: 1 / (end.tone - start.tone),
        linearTerm: 3 * (firstHandle.value - start.value),
        squareTerm: 3 * (start.value - 2 * firstHandle.value + secondHandle.value),
        cubeTerm: end.value - start.value + 3 * (firstHandle.value - secondHandle.value),
    };
}

function createUniforms(params) {
    const curves = ADJUSTMENTS.map(({ curveParamName }) => params[curveParamName]);
    const segments = curves.flatMap(getCurveSegments).map(expandSegment);
    const { temperature, saturation, ...levels } = params.autoCorrection ?? NEUTRAL_CORRECTION;
    const amounts = { ...params, temperature: params.temperature + temperature };
    return {
        ...levels,
        contrast: params.contrast / MAX_PERCENT,
        saturation: (1 + params.saturation / MAX_PERCENT) * (1 + saturation / MAX_PERCENT),
        overallAmounts: ADJUSTMENTS.map(({ id }) => amounts[id]),
        maxAmounts: ADJUSTMENTS.map(({ maxAmount }) => maxAmount),
        blackValues: curves.map(([blackPoint]) => blackPoint.value),
        startTones: segments.map(segment => segment.startTone),
        inverseWidths: segments.map(segment => segment.inverseWidth),
        linearTerms: segments.map(segment => segment.linearTerm),
        squareTerms: segments.map(segment => segment.squareTerm),
        cubeTerms: segments.map(segment => segment.cubeTerm),
    };
}

/** Draws the photo in one pass: levels, exposure and white balance in linear light, then contrast and saturation. */
export function drawLightAndColor(canvas, { photos, params, outputSize }) {
    const shader = createShader(LIGHT_AND_COLOR_SKSL, createUniforms(params), [createSourceShader(photos[0], outputSize)]);
    drawShader(canvas, shader, createRect(outputSize));
}
