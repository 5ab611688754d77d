import { CONSTANTS_SKSL } from '~/graphics/constantsSksl';
import { NOISE_SKSL } from '~/graphics/noise';
import { fillAroundRects } from '~/graphics/occlusion';
import { createPaint } from '~/graphics/paint';
import { getCachedImage, renderImage, renderShaderImage } from '~/graphics/passes';
import { createPixelShader, createShader } from '~/graphics/shaders';

// Samples this far apart skip a block's outermost pixels, into which JPEG blends the neighbouring block's colour.
const SECURE_SAMPLE_SPACING_PX = 4;

// Averages each block along one axis. No sample leaves its block.
const AVERAGE_SKSL = `
uniform shader image;
uniform float2 axis;
uniform float blockLength;
uniform float imageLength;
uniform float sampleSpacing;

const int MAX_SAMPLE_COUNT = 64;

half4 main(float2 position) {
    float start = floor(dot(position, axis)) * blockLength;
    float extent = min(blockLength, imageLength - start);
    float sampleCount = max(1.0, floor(extent / sampleSpacing));
    float4 sum = float4(0.0);
    for (int index = 0; index < MAX_SAMPLE_COUNT; index++) {
        if (float(index) >= sampleCount) {
            break;
        }
        float offset = start + extent * (float(index) + 0.5) / sampleCount;
        sum += image.eval(mix(position, float2(offset), axis));
    }
    return sum / sampleCount;
}
`;

// Gives each transparent block a random blend of the first opaque blocks that rays from it meet.
const SURROUNDINGS_SKSL = `${CONSTANTS_SKSL}${NOISE_SKSL}
uniform shader blocks;

const int RAY_COUNT = 8;
const int STEP_COUNT = 24;
const float STEP_GROWTH = 1.25;
const float BRIGHTNESS_JITTER = 0.13;
// Grey has almost no weight, so it shows only when the whole photo is covered.
const float4 WEIGHTED_GRAY = float4(0.5, 0.5, 0.5, 1.0) * 1e-9;

float4 castRay(float2 origin, float angle) {
    float2 direction = float2(cos(angle), sin(angle));
    float rayLength = 1.0;
    for (int index = 0; index < STEP_COUNT; index++) {
        float4 color = blocks.eval(origin + direction * rayLength);
        if (color.a > 0.5) {
            return color / (rayLength * rayLength);
        }
        rayLength = rayLength * STEP_GROWTH + 1.0;
    }
    return float4(0.0);
}

half4 main(float2 position) {
    half4 ownColor = blocks.eval(position);
    if (ownColor.a > 0.5) {
        return ownColor;
    }
    float2 random = hashPoint2(position);
    float4 sum = WEIGHTED_GRAY;
    for (int index = 0; index < RAY_COUNT; index++) {
        float weight = 0.05 + pow(hashPoint(position + 71.0 * float(index)), 3.0);
        sum += weight * castRay(position, TAU * (float(index) + random.x) / float(RAY_COUNT));
    }
    return half4(saturate(sum.rgb / sum.a + (random.y - 0.5) * BRIGHTNESS_JITTER), 1.0);
}
`;

// Every pass reads single pixels, because filtering and mipmaps would blend covered pixels into uncovered ones.
function renderBlockAverages({ photo, gridSize, blockSizePx }, sampleSpacing) {
    const [imageWidth, imageHeight] = [photo.image.width(), photo.image.height()];

    function createAverageShader(image, axis, imageLength, photoLength) {
        const blockLength = (blockSizePx * imageLength) / photoLength;
        return createShader(AVERAGE_SKSL, { axis, blockLength, imageLength, sampleSpacing }, [createPixelShader(image)]);
    }

    return getCachedImage(['blockAverages', photo, blockSizePx, sampleSpacing], () => {
        const columnShader = createAverageShader(photo.image, [1, 0], imageWidth, photo.width);
        const columns = renderShaderImage({ width: gridSize.width, height: imageHeight }, columnShader);
        return renderShaderImage(gridSize, createAverageShader(columns, [0, 1], imageHeight, photo.height));
    });
}

/** Returns an image with one pixel per block: the mean of the block's own pixels. */
export function renderClassicBlocks(mosaic) {
    return renderBlockAverages(mosaic, 1);
}

/** Returns an image with one pixel per block, in which the covered blocks depend only on the uncovered ones. */
export function renderSecureBlocks(mosaic) {
    const averages = renderBlockAverages(mosaic, SECURE_SAMPLE_SPACING_PX);
    const uncoveredBlocks = renderImage(mosaic.gridSize, canvas => {
        const paint = createPaint({ shader: createPixelShader(averages) });
        fillAroundRects(canvas, mosaic.gridSize, mosaic.coveredCells, paint);
    });
    return renderShaderImage(mosaic.gridSize, createShader(SURROUNDINGS_SKSL, {}, [createPixelShader(uncoveredBlocks)]));
}
