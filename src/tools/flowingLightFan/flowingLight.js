import { getRectCenter } from '~/graphics/geometry';
import { NOISE_SKSL } from '~/graphics/noise';
import { createShader } from '~/graphics/shaders';

const LIGHT_SKSL = `${NOISE_SKSL}
uniform float2 pivot;
uniform float2 fanCenter;
uniform float fanWidth;
uniform float cardHeight;
uniform float cardDegrees;
uniform float lightPosition;

// Distances across the beam are in fan widths.
const float2 SWEEP_DIRECTION = float2(0.88, 0.47);
const float SWEEP_LENGTH = 1.5;
const float BEAM_RADIUS = 0.16;
const float GLITTER_CELLS_PER_CARD = 13.0;
const float3 BLUE = float3(0.4, 0.55, 1.0);
const float3 GOLD = float3(1.0, 0.75, 0.35);
const float3 ROSE = float3(1.0, 0.35, 0.6);

float sampleBand(float beamOffset, float radius) {
    return 1.0 - smoothstep(0.0, radius, abs(beamOffset));
}

// Each cell holds one four-pointed glint, which flashes at its own distance from the middle of the beam.
float sampleGlitter(float2 point, float beamOffset) {
    float2 cell = floor(point);
    float2 random = hashPoint2(cell);
    float2 offset = abs(point - cell - 0.35 - 0.3 * random);
    float star = 1.0 - smoothstep(0.1, 0.6, sqrt(offset.x) + sqrt(offset.y));
    return star * step(0.5, hashPoint(cell + 9.0)) * sampleBand(beamOffset + (random.x - 0.5) * BEAM_RADIUS, 0.05);
}

half4 main(float2 position) {
    float angle = radians(cardDegrees);
    float2 cardPoint = position - pivot;
    float2 scenePoint = pivot + float2x2(cos(angle), sin(angle), -sin(angle), cos(angle)) * cardPoint;
    // Each card catches the beam at its own angle, so the reflection breaks at every edge.
    float beamOffset = dot(scenePoint - fanCenter, SWEEP_DIRECTION) / fanWidth - 0.06 * angle - (lightPosition - 0.5) * SWEEP_LENGTH;
    if (abs(beamOffset) > BEAM_RADIUS) {
        return half4(0.0);
    }

    // The fringes run from blue through gold to rose. They leave out green, which distorts skin tones.
    float3 spectrum = mix(GOLD, beamOffset > 0.0 ? ROSE : BLUE, smoothstep(0.0, 0.08, abs(beamOffset)));
    float gloss = 0.42 * sampleBand(beamOffset, 0.04) + 0.24 * sampleBand(beamOffset + 0.055, 0.01);
    float glitter = sampleGlitter(cardPoint / cardHeight * GLITTER_CELLS_PER_CARD, beamOffset);
    float3 light = saturate(0.36 * spectrum * sampleBand(beamOffset, BEAM_RADIUS) + float3(1.0, 0.96, 0.86) * (gloss + glitter));
    return half4(light, max(light.r, max(light.g, light.b)));
}
`;

/** Creates the beam of light as a card reflects it, for a canvas that is rotated by `cardDegrees` around the pivot. */
export function createLightShader({ pivot, bounds, cardRect }, cardDegrees, lightPosition) {
    return createShader(LIGHT_SKSL, {
        pivot,
        fanCenter: getRectCenter(bounds),
        fanWidth: Math.max(bounds.width, bounds.height),
        cardHeight: cardRect.height,
        cardDegrees,
        lightPosition,
    });
}
