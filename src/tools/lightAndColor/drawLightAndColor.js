import { COLOR_SKSL } from '~/graphics/colorSksl';
import { createRect } from '~/graphics/geometry';
import { createImageShader, createShader, drawShader } from '~/graphics/shaders';

import { ADJUSTMENTS } from './adjustments';
import { CURVE_SEGMENT_COUNT, getCurveSegments } from './toneCurve';

const CONTROL_POINT_COUNT = 4;

// Each float3 uniform holds exposure, temperature and tint, so the three curves are evaluated together.
const LIGHT_AND_COLOR_SKSL = `${COLOR_SKSL}
const int SEGMENT_COUNT = ${CURVE_SEGMENT_COUNT};
const float3 LUMINANCE_WEIGHTS = float3(0.2126, 0.7152, 0.0722);
const float3 STOPS_PER_TEMPERATURE_STEP = float3(0.006, 0.0, -0.009);
const float3 STOPS_PER_TINT_STEP = float3(0.0, -0.006, 0.0);

uniform shader photo;
uniform float3 overallAmounts;
uniform float3 maxAmounts;
uniform float3 controlTones[SEGMENT_COUNT * ${CONTROL_POINT_COUNT}];
uniform float3 controlValues[SEGMENT_COUNT * ${CONTROL_POINT_COUNT}];

float3 evaluateCurves(float tone) {
    float3 values = controlValues[0];
    for (int index = 0; index < SEGMENT_COUNT * ${CONTROL_POINT_COUNT}; index += ${CONTROL_POINT_COUNT}) {
        float3 progress = saturate((tone - controlTones[index]) / (controlTones[index + 3] - controlTones[index]));
        float3 remainder = 1.0 - progress;
        float3 bezier = remainder * remainder * (remainder * controlValues[index] + 3.0 * progress * controlValues[index + 1])
            + progress * progress * (3.0 * remainder * controlValues[index + 2] + progress * controlValues[index + 3]);
        values += bezier - controlValues[index];
    }
    return values;
}

half4 main(float2 position) {
    float4 source = photo.eval(position);
    float3 color = source.rgb / max(source.a, 0.0001);
    float3 amounts = overallAmounts + maxAmounts * evaluateCurves(getLuma(color));

    float3 whiteBalance = exp2(amounts.y * STOPS_PER_TEMPERATURE_STEP + amounts.z * STOPS_PER_TINT_STEP);
    // Dividing by its luminance keeps white balance from changing the exposure.
    float3 gains = exp2(amounts.x) * whiteBalance / dot(whiteBalance, LUMINANCE_WEIGHTS);
    return half4(encodeSrgb(saturate(decodeSrgb(color) * gains)) * source.a, source.a);
}
`;

function createUniforms(params) {
    const curves = ADJUSTMENTS.map(({ curveParamName }) => getCurveSegments(params[curveParamName]).flat());
    const interleavedPoints = curves[0].flatMap((_, index) => curves.map(controlPoints => controlPoints[index]));
    return {
        overallAmounts: ADJUSTMENTS.map(({ id }) => params[id]),
        maxAmounts: ADJUSTMENTS.map(({ maxAmount }) => maxAmount),
        controlTones: interleavedPoints.map(point => point.tone),
        controlValues: interleavedPoints.map(point => point.value),
    };
}

/** Draws the photo with exposure, temperature and tint applied in linear light, in one pass. */
export function drawLightAndColor(canvas, { photos, params, outputSize }) {
    const rect = createRect(outputSize);
    const shader = createShader(LIGHT_AND_COLOR_SKSL, createUniforms(params), [createImageShader(photos[0].image, rect)]);
    drawShader(canvas, shader, rect);
}
