import { ARTBOARD_SKSL, createArtboardShader, renderLayer } from '~/graphics/stylization/artboard';
import { FLOW_SKSL } from '~/graphics/stylization/flow';

const STROKE_RESOLUTION = { maxPixelsPerUnit: 1.6 };

// One coat of paint. It stacks offset grids with one stroke per cell, so a pixel tests one stroke per grid.
const COAT_SKSL = `${ARTBOARD_SKSL}${FLOW_SKSL}
uniform shader paintLayer;
uniform shader referenceLayer;
uniform shader flowLayer;
uniform float strokeLength;
uniform float strokeWidth;
uniform float minDetail;
uniform float colorTolerance;
uniform float colorVariation;
uniform float bristleContrast;
uniform float relief;

const int GRID_COUNT = 12;
const float CELL_SIZE_RATIO = 1.15;
const float BRISTLE_WIDTH = 1.3;
// A rotation by the golden angle, so that no two grids line up.
const float2x2 GRID_ROTATION = float2x2(-0.737369, 0.675490, -0.675490, -0.737369);

// Shifts a stroke's lightness and hue. The hue moves mostly between warm and cool, since green stains greys and skin.
float3 varyColor(float3 color, float2 seed) {
    float2 random = hashPoint2(seed + 5.0) - 0.5;
    float3 hueShift = random.x * float3(0.9, 0.1, -1.1) + random.y * float3(0.25, -0.25, 0.1);
    float lightnessShift = hashPoint(seed + 3.0) - 0.5;
    return color + colorVariation * (0.25 + sqrt(color * (1.0 - color))) * (lightnessShift + 0.5 * hueShift);
}

// point is the pixel in the stroke's own axes, -1..1 along and across it.
float3 paintStroke(float3 paint, float3 reference, float2 center, float2 direction, float2 point, float2 seed) {
    float3 color = referenceLayer.eval(center).rgb;
    float2 bristlePoint = float2(point.x * 0.9, point.y * 0.5 * strokeWidth / BRISTLE_WIDTH) + seed * 7.0;
    float bristleVisibility = min(1.0, BRISTLE_WIDTH / pixelSize);
    float bristle = (sampleNoise(bristlePoint) - 0.5) * bristleVisibility;
    float bristleSlope = (sampleNoise(bristlePoint + float2(0.0, 0.4)) - 0.5) * bristleVisibility - bristle;
    float clump = sampleNoise(bristlePoint * float2(1.3, 0.3)) - 0.5;

    // The brush lands with a blunt head and runs dry towards its tail.
    float2 squared = point * point;
    float outline = squared.x * squared.x + squared.y * (1.0 + 0.5 * clump) + 0.2;
    float coverage = saturate((1.0 - outline) * strokeWidth / (4.0 * max(pixelSize, 0.6)));
    coverage *= 1.0 - smoothstep(0.45, 0.8, point.x + 0.6 * bristle + 0.6 * clump);
    // A stroke stops where the photo changes colour, so outlines survive.
    coverage *= 1.0 - smoothstep(0.7, 1.0, distance(color, reference) / colorTolerance + 0.5 * (bristle + clump));

    float2 normal = getNormal(direction);
    float rimLight = smoothstep(0.55, 1.0, outline) * dot(direction * point.x * squared.x + normal * point.y, LIGHT_DIRECTION);
    float light = relief * (0.4 + hashPoint(seed)) * (0.8 * rimLight - 1.8 * bristleSlope * (dot(normal, LIGHT_DIRECTION) + 0.3));
    color = varyColor(color, seed) * (1.0 + bristleContrast * (0.6 * bristle + clump));
    return mix(paint, saturate(color + light * (0.3 + 0.7 * color)), coverage);
}

half4 main(float2 position) {
    float3 paint = paintLayer.eval(position).rgb;
    float3 reference = referenceLayer.eval(position).rgb;
    float2 localTangent = decodeTangent(flowLayer.eval(position));
    float cellSize = strokeLength * CELL_SIZE_RATIO;
    float2x2 rotation = float2x2(1.0);

    for (int grid = 0; grid < GRID_COUNT; grid++) {
        rotation = GRID_ROTATION * rotation;
        float2 gridPoint = rotation * position / cellSize + float(grid) * float2(17.37, 41.61);
        float2 seed = floor(gridPoint);
        float2 offset = (gridPoint - seed - 0.5) * rotation * cellSize;
        float2 center = position - offset;
        half4 flow = flowLayer.eval(center);
        float2 random = hashPoint2(seed);

        // Leaning towards the tangent under the pixel bends the stroke along the form.
        float2 tangent = alignDirection(decodeTangent(flow), random - 0.5);
        float2 direction = tangent + 0.6 * dot(tangent, localTangent) * localTangent;
        direction = normalize(direction + getNormal(tangent) * (random.x - 0.5) * mix(1.3, 0.3, decodeDetail(flow)));
        float2 halfSize = 0.5 * float2(strokeLength, strokeWidth) * (0.7 + float2(0.35, 0.6) * random.yx);
        float2 point = float2(dot(offset, direction), dot(offset, getNormal(direction))) / halfSize;
        point.y += (random.y - 0.5) * point.x * point.x;

        if (max(abs(point.x), abs(point.y)) < 1.0 && decodeDetail(flow) >= minDetail * (0.7 + 0.6 * random.y)) {
            paint = paintStroke(paint, reference, center, direction, point, seed);
        }
    }
    return half4(paint, 1.0);
}
`;

/**
 * Paints over `referenceLayer` in its own colours, one coat per brush, and returns the layer. A brush holds the
 * uniforms of COAT_SKSL, and paints only where the flow's detail reaches its `minDetail`.
 */
export function renderBrushStrokes(artboard, referenceLayer, flowLayer, brushes) {
    return brushes.reduce((paintLayer, brush) => {
        const coatShader = createArtboardShader(artboard, COAT_SKSL, [paintLayer, referenceLayer, flowLayer], brush);
        return renderLayer(artboard, coatShader, STROKE_RESOLUTION);
    }, referenceLayer);
}
