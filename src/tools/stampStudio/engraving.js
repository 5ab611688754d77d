import { COLOR_SKSL } from '~/graphics/colorSksl';
import { CONSTANTS_SKSL } from '~/graphics/constantsSksl';
import { getPixelSize } from '~/graphics/fineDetail';
import { createShader, getColorUniform } from '~/graphics/shaders';
import { createNormalizedPhotoShader } from '~/graphics/stylization/normalizedPhoto';

const DETAIL_BLUR_SIGMA = 0.7;
const FORM_BLUR_SIGMA = 13;

const ENGRAVING_SKSL = `${CONSTANTS_SKSL}${COLOR_SKSL}
uniform shader detailLayer;
uniform shader formLayer;
uniform float3 inkColor;
uniform float pixelSize;

const float LINE_SPACING = 11.0;
const float CONTOUR_RADIUS = 5.0;

// Returns the coverage of lines that lie at each whole phase and fill widthRatio of their spacing.
float getLineCoverage(float phase, float widthRatio) {
    float distanceRatio = 2.0 * abs(fract(phase) - 0.5);
    float softness = 2.6 * pixelSize / LINE_SPACING;
    float coverage = saturate((widthRatio * (1.0 + softness) - distanceRatio) / softness);
    // Lines finer than the pixels would alias, so they merge into their mean tone.
    return mix(coverage, widthRatio, smoothstep(0.7, 1.3, softness));
}

float sampleDetail(float2 position) {
    return getLuma(detailLayer.eval(position).rgb);
}

half4 main(float2 position) {
    float luma = sampleDetail(position);
    float2 tap = float2(CONTOUR_RADIUS, 0.0);
    float surround = sampleDetail(position + tap) + sampleDetail(position - tap);
    surround = (surround + sampleDetail(position + tap.yx) + sampleDetail(position - tap.yx)) / 4.0;
    float darkness = mix(0.07, 0.97, pow(saturate(1.0 - luma + 0.6 * (surround - luma)), 1.1));

    // Blurred brightness stands in for height, so the lines swell over the subject's forms.
    float height = getLuma(formLayer.eval(position).rgb);
    float2 point = position / LINE_SPACING;
    float mainPhase = dot(point, float2(0.2, 0.98)) + 3.6 * height + 1.2 * sin(point.x / 17.0);
    float crossPhase = dot(point, float2(0.8, -0.6)) - 2.5 * height;

    // In the highlights the main lines taper into dashes, and in the shadows a second set crosses them.
    float dashes = cos(0.5 * TAU * (point.x + floor(mainPhase))) * (1.0 - smoothstep(0.1, 0.3, darkness));
    float mainLines = getLineCoverage(mainPhase, 0.76 * darkness * (1.0 + dashes));
    float crossLines = getLineCoverage(crossPhase, 0.6 * smoothstep(0.48, 1.0, darkness));
    float contour = smoothstep(0.055, 0.1, surround - luma);
    return half4(inkColor, 1.0) * (1.0 - (1.0 - mainLines) * (1.0 - crossLines) * (1.0 - contour));
}
`;

/** Creates a shader of the photo in `frameRect` as a line engraving: ink where the plate is cut, transparent elsewhere. */
export function createEngravingShader(photo, frameRect, inkColor) {
    const layers = [DETAIL_BLUR_SIGMA, FORM_BLUR_SIGMA].map(sigma => createNormalizedPhotoShader(photo, frameRect, sigma));
    return createShader(ENGRAVING_SKSL, { inkColor: getColorUniform(inkColor), pixelSize: getPixelSize() }, layers);
}
