import { CONSTANTS_SKSL } from '../constantsSksl';
import { getPixelSize } from '../fineDetail';
import { createSquare } from '../geometry';
import { createShader, drawShader, getColorUniform } from '../shaders';

const LINE_SKSL = `${CONSTANTS_SKSL}
uniform float3 inkColor;
uniform float lineWidth;
uniform float pixelSize;


// A line lies at each whole phase. The gradient is the change of phase per output pixel.
float getLineCoverage(float phase, float gradient) {
    float lineDistance = abs(fract(phase + 0.5) - 0.5) / gradient;
    float drawnWidth = max(lineWidth, pixelSize);
    return saturate((0.5 * drawnWidth - lineDistance) / pixelSize + 0.5) * lineWidth / drawnWidth;
}
`;

const WAVES_SKSL = `${LINE_SKSL}
uniform float spacing;

half4 main(float2 position) {
    float2 point = position / spacing;
    float angle = point.x * 0.55 + 1.2 * sin(point.y * 0.16);
    float offset = 1.3 * sin(angle);
    float gradient = length(float2(1.0, 0.7 * cos(angle))) / spacing;
    return half4(inkColor, 1.0) * max(getLineCoverage(point.y + offset, gradient), getLineCoverage(point.y - offset, gradient));
}
`;

const ROSETTE_SKSL = `${LINE_SKSL}
uniform float2 center;
uniform float radius;

// A ring holds sine waves of evenly spaced phase, and its own radius undulates, as on a rose engine.
float getRingCoverage(float2 offset, float middleRatio, float amplitudeRatio, float lobeCount, float waveCount) {
    float angle = atan(offset.y, offset.x);
    float amplitude = amplitudeRatio * radius;
    float height = (length(offset) - middleRatio * radius * (1.0 + 0.045 * cos(12.0 * angle))) / amplitude;
    if (abs(height) >= 0.999) {
        return 0.0;
    }
    float2 slope = float2(lobeCount / length(offset), 1.0 / (amplitude * sqrt(1.0 - height * height)));
    float2 phases = (lobeCount * angle + float2(asin(height), 0.5 * TAU - asin(height))) * waveCount / TAU;
    float gradient = length(slope) * waveCount / TAU;
    return max(getLineCoverage(phases.x, gradient), getLineCoverage(phases.y, gradient));
}

half4 main(float2 position) {
    float2 offset = position - center;
    return half4(inkColor, 1.0) * max(getRingCoverage(offset, 0.8, 0.16, 12.0, 5.0), getRingCoverage(offset, 0.46, 0.22, 6.0, 6.0));
}
`;

function getLineUniforms({ color, lineWidth }) {
    return { inkColor: getColorUniform(color), lineWidth, pixelSize: getPixelSize() };
}

/** Fills `rect` with the interlaced waves of security print, `spacing` pixels apart. */
export function drawGuillocheWaves(canvas, rect, { spacing, opacity, ...line }) {
    drawShader(canvas, createShader(WAVES_SKSL, { ...getLineUniforms(line), spacing }), rect, { opacity });
}

/** Draws the engine-turned rosette of a banknote. */
export function drawGuillocheRosette(canvas, { center, radius, opacity, ...line }) {
    const bounds = createSquare(center, radius);
    drawShader(canvas, createShader(ROSETTE_SKSL, { ...getLineUniforms(line), center, radius }), bounds, { opacity });
}
