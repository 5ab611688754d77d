import { COLOR_SKSL } from '~/graphics/colorSksl';
import { getGrainContrast } from '~/graphics/fineDetail';
import { NOISE_SKSL } from '~/graphics/noise';
import { createPhotoShader } from '~/graphics/photoPlacement';
import { createShader, drawShader, getColorUniform } from '~/graphics/shaders';

const GRAIN_SIZE_PX = 2.2;

/** A film's darkest and lightest colours, its saturation, and how much its edges darken and discolour. */
export const EMULSIONS = {
    warm: { blackColor: '#14201F', whiteColor: '#FAF0DC', saturation: 0.9, edgeFlaws: 1 },
    faded: { blackColor: '#2A1F1C', whiteColor: '#F6E9CF', saturation: 0.72, edgeFlaws: 0.7 },
    vivid: { blackColor: '#0F1420', whiteColor: '#F6F6F2', saturation: 1.06, edgeFlaws: 0.45 },
    slide: { blackColor: '#100B0A', whiteColor: '#FFF7E8', saturation: 1.08, edgeFlaws: 0.3 },
};

const EMULSION_SKSL = `${NOISE_SKSL}${COLOR_SKSL}
uniform shader photo;
uniform float4 bounds;
uniform float3 blackColor;
uniform float3 whiteColor;
uniform float saturation;
uniform float edgeFlaws;
uniform float grainSize;
uniform float grainContrast;

const float3 DEVELOPER_COLOR = float3(0.55, 0.36, 0.2);

half4 main(float2 position) {
    float2 offset = position - bounds.xy - bounds.zw / 2.0;
    float3 color = photo.eval(position).rgb;
    color = pow(saturate(scaleSaturation(color, saturation)), float3(0.9));
    color = mix(color, smoothstep(0.0, 1.0, color), 0.35);
    // The vignette is weaker on highlights, which it would turn grey.
    color *= 1.0 - (0.3 - 0.22 * color) * edgeFlaws * smoothstep(0.3, 0.75, length(offset / bounds.zw));
    color = mix(blackColor, whiteColor, color);

    // The developer spreads thinly along the edges and stains them.
    float2 edgeDistances = bounds.zw / 2.0 - abs(offset);
    float stainWidth = 4.0 + 22.0 * sampleFractalNoise(position / 110.0);
    float stain = 1.0 - smoothstep(0.0, stainWidth, min(edgeDistances.x, edgeDistances.y));
    color = mix(color, DEVELOPER_COLOR, 0.3 * edgeFlaws * stain);

    return half4(saturate(color + 0.05 * grainContrast * (sampleFractalNoise(position / grainSize) - 0.5)), 1.0);
}
`;

const SHEEN_SKSL = `${NOISE_SKSL}
uniform float4 bounds;

half4 main(float2 position) {
    float2 point = (position - bounds.xy) / bounds.zw;
    // The print is never quite flat, so the reflection of the window bends.
    float diagonal = point.x + 0.7 * point.y + 0.09 * sampleNoise(point * 2.2);
    float widePane = smoothstep(-0.3, 0.36, diagonal) * (1.0 - smoothstep(0.38, 0.46, diagonal));
    float narrowPane = smoothstep(0.46, 0.53, diagonal) * (1.0 - smoothstep(0.53, 0.85, diagonal));
    return half4((0.11 * widePane + 0.06 * narrowPane) * (1.0 - 0.6 * point.y));
}
`;

function getBoundsUniform({ x, y, width, height }) {
    return [x, y, width, height];
}

/** Creates a shader of the photo, cropped to `rect`, as one of EMULSIONS renders it. */
export function createEmulsionShader(photo, rect, emulsion) {
    const uniforms = {
        ...emulsion,
        bounds: getBoundsUniform(rect),
        blackColor: getColorUniform(emulsion.blackColor),
        whiteColor: getColorUniform(emulsion.whiteColor),
        grainSize: GRAIN_SIZE_PX,
        grainContrast: getGrainContrast(GRAIN_SIZE_PX),
    };
    return createShader(EMULSION_SKSL, uniforms, [createPhotoShader(photo, rect)]);
}

/** Adds the reflection of a window to the glossy surface in `rect`. */
export function drawSheen(canvas, rect) {
    drawShader(canvas, createShader(SHEEN_SKSL, { bounds: getBoundsUniform(rect) }), rect);
}
