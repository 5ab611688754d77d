import { renderShaderImage } from '../passes';
import { ARTBOARD_SKSL, blurLayer, createArtboardShader, createLayer, renderLayer } from './artboard';

const LEVELS_BLUR_SIGMA = 8;
const SURROUND_BLUR_SIGMA = 22;

// Outputs the photo's minimum, mean and maximum luma.
const LEVELS_SKSL = `${ARTBOARD_SKSL}
uniform shader photoLayer;

const int GRID_SIZE = 20;

half4 main(float2 position) {
    float3 levels = float3(1.0, 0.0, 0.0);
    for (int row = 0; row < GRID_SIZE; row++) {
        for (int column = 0; column < GRID_SIZE; column++) {
            float luma = getLuma(photoLayer.eval((float2(column, row) + 0.5) / float(GRID_SIZE) * artboardSize).rgb);
            levels = float3(min(levels.x, luma), levels.y + luma / float(GRID_SIZE * GRID_SIZE), max(levels.z, luma));
        }
    }
    return half4(levels, 1.0);
}
`;

const EXPOSURE_SKSL = `${ARTBOARD_SKSL}
uniform shader photoLayer;
uniform shader surroundLayer;
uniform shader levelsLayer;
uniform float localContrast;

float normalizeLuma(float luma, float3 levels) {
    // The limits stop a flat photo from being stretched into noise.
    float black = clamp(levels.x - 0.035, 0.0, 0.22);
    float range = max(levels.z, 0.65) + 0.04 - black;
    float mean = clamp((levels.y - black) / range, 0.29, 0.47);
    // This curve takes the mean to 0.5. Unlike a gamma curve it has a finite slope at black, where noise is strongest.
    float level = saturate((luma - black) / range);
    return level * (1.0 - mean) / mix(mean, 1.0 - mean, level);
}

half4 main(float2 position) {
    float3 levels = levelsLayer.eval(position).rgb;
    float3 color = photoLayer.eval(position).rgb;
    float sourceLuma = getLuma(color);
    float luma = normalizeLuma(sourceLuma, levels);
    float detail = luma - normalizeLuma(getLuma(surroundLayer.eval(position).rgb), levels);
    // Large differences are compressed, because they would put a halo around strong edges.
    float headroom = min(1.0, 3.0 * (detail > 0.0 ? 1.0 - luma : luma));
    luma += localContrast * headroom * detail / (1.0 + 9.0 * abs(detail));
    float chromaGain = clamp((luma + 0.1) / (sourceLuma + 0.1), 1.0, 1.3);
    return half4(saturate(luma + (color - sourceLuma) * chromaGain), 1.0);
}
`;

/** Spreads the photo over the full tonal range and raises local contrast, so that dark and flat photos keep their forms. */
export function normalizeExposure(artboard, photoLayer, { localContrast }) {
    const levelsShader = createArtboardShader(artboard, LEVELS_SKSL, [blurLayer(artboard, photoLayer, LEVELS_BLUR_SIGMA)]);
    const levelsLayer = createLayer(artboard, renderShaderImage({ width: 1, height: 1 }, levelsShader));
    const layers = [photoLayer, blurLayer(artboard, photoLayer, SURROUND_BLUR_SIGMA), levelsLayer];
    return renderLayer(artboard, createArtboardShader(artboard, EXPOSURE_SKSL, layers, { localContrast }));
}
