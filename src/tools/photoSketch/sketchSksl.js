import { ARTBOARD_SKSL } from '~/graphics/stylization/artboard';
import { CONTOUR_SKSL } from '~/graphics/stylization/contours';
import { FLOW_SKSL } from '~/graphics/stylization/flow';

/** The layers and functions that every sketch style starts with. */
export const SKETCH_SKSL = `${ARTBOARD_SKSL}${FLOW_SKSL}${CONTOUR_SKSL}
uniform shader photoLayer;
uniform shader softPhotoLayer;
uniform shader flowLayer;
uniform shader contourLayer;

const float STROKES_PER_GROUP = 11.0;

// The nearest stroke of a set of hatching.
struct Hatch {
    float offset; // Distance from the stroke's centre line.
    float pressure; // About 0..1, tapering towards both ends.
    float random; // 0..1, constant along the stroke.
    float2 anchor; // Where the stroke reads its tone. It lags towards the middle, so strokes overshoot edges.
};

Hatch findHatch(float2 position, float angle, float spacing, float strokeLength) {
    float2 direction = float2(cos(angle), -sin(angle));
    float across = dot(position, getNormal(direction)) + 9.0 * sampleNoise(position / 110.0 + 13.0 * angle);
    float row = floor(across / spacing);
    float2 rowRandom = hashPoint2(float2(row, floor(angle * 100.0)));
    // A hand lays strokes down in groups that share their length and pressure.
    float group = floor((row + 2.0 * rowRandom.y) / STROKES_PER_GROUP);
    float2 groupRandom = hashPoint2(float2(floor(angle * 100.0), group));
    float rowLength = strokeLength * (0.75 + 0.6 * groupRandom.y);
    float along = (dot(position, direction) + 0.5 * across) / rowLength + groupRandom.x + 0.45 * rowRandom.x;
    float groupPressure = 0.72 + 0.4 * hashPoint(float2(group, floor(along)));
    float2 random = hashPoint2(float2(row, floor(along) + floor(angle * 100.0)));
    float phase = 2.0 * fract(along) - 1.0;

    float centerLine = 0.5 + 0.36 * (random.x - 0.5) * phase + 0.16 * (phase * phase - 0.5) + 0.2 * (rowRandom.x - 0.5);
    float taper = smoothstep(-1.0, -0.8, phase) * (1.0 - smoothstep(0.4, 1.0, phase));
    float offset = abs(across / spacing - row - centerLine) * spacing;
    return Hatch(offset, taper * groupPressure * (0.65 + 0.35 * random.x), random.y, position - direction * phase * rowLength * 0.06);
}

// Returns the share of a pixel that a line covers.
float getLineCoverage(float offset, float lineWidth, float softness) {
    float filterWidth = max(pixelSize, softness);
    return saturate((0.5 * lineWidth - offset) / filterWidth + 0.5) - saturate((-0.5 * lineWidth - offset) / filterWidth + 0.5);
}

// Falls from 1 to 0 towards an uneven margin of bare paper.
float getMarginFade(float2 position, float random) {
    return smoothstep(0.012, 0.05, getEdgeDistance(position) - 0.022 * sampleNoise(position / 70.0) - 0.016 * random);
}

float sampleShade(float2 position) {
    return 1.0 - getLuma(photoLayer.eval(position).rgb);
}

float sampleSoftShade(float2 position) {
    return 1.0 - getLuma(softPhotoLayer.eval(position).rgb);
}
`;
