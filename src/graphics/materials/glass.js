import { createTonalColors } from '~/color/tones';

import { COLOR_SKSL } from '../colorSksl';
import { CONSTANTS_SKSL } from '../constantsSksl';
import { getPixelSize } from '../fineDetail';
import { getRectCenter } from '../geometry';
import { NOISE_SKSL } from '../noise';
import { createPaint } from '../paint';
import { getPixelScale } from '../passes';
import { createRectPath } from '../paths';
import { getPhotoLightness, getPhotoTint } from '../photoColors';
import { createShader, getColorUniform } from '../shaders';
import { drawShadow } from './shadows';

const MIN_PALE_PHOTO_LIGHTNESS = 0.6;
const RIM_WIDTH_PX = 5;
const GRAIN_AMPLITUDE = 0.022;
const SHADOW = { elevation: 48, opacity: 0.24 };

const PALE_TONES = { bodyColor: { lightness: 0.985, maxChroma: 0.012 }, inkColor: { lightness: 0.2, maxChroma: 0.04 } };
const SMOKED_TONES = { bodyColor: { lightness: 0.94, maxChroma: 0.012 }, inkColor: { lightness: 0.99, maxChroma: 0.008 } };

const GLASS_SKSL = `${CONSTANTS_SKSL}${COLOR_SKSL}${NOISE_SKSL}
uniform shader blurredPhoto;
uniform float2 center;
uniform float2 halfSize;
uniform float cornerRadius;
uniform float3 bodyColor;
uniform float isPale;
uniform float rimWidth;
uniform float grainAmplitude;

const float BEVEL_WIDTH = 56.0;
const float REFRACTION_DISTANCE = 110.0;
const float SATURATION = 1.25;
// These two limits keep the ink above a WCAG contrast of 4.5 inside the bevel, whatever lies behind the glass.
const float MIN_PALE_OPACITY = 0.56;
const float MAX_SMOKED_LUMINANCE = 0.145;

float3 applySmoke(float3 color) {
    float3 linearColor = decodeSrgb(mix(color, float3(1.0), 0.11) * bodyColor);
    float luminance = getLuminance(linearColor);
    return encodeSrgb(linearColor * MAX_SMOKED_LUMINANCE / length(float2(luminance, MAX_SMOKED_LUMINANCE)));
}

half4 main(float2 position) {
    float2 offset = position - center;
    float2 cornerOffset = max(abs(offset) - halfSize + cornerRadius, 0.001);
    float2 normal = normalize(cornerOffset) * sign(offset);
    float edgeDistance = cornerRadius - length(cornerOffset);
    float bevel = pow(saturate(1.0 - edgeDistance / BEVEL_WIDTH), 3.0);

    float3 color = blurredPhoto.eval(position - normal * bevel * REFRACTION_DISTANCE).rgb;
    color = saturate(scaleSaturation(color, SATURATION));
    float3 body = mix(applySmoke(color), mix(color, bodyColor, MIN_PALE_OPACITY), isPale);

    // The bevel is polished: it is clearer than the frosted body, and reflects where it faces the light or lies opposite.
    float incidence = dot(normalize(normal + offset / halfSize + 0.001), LIGHT_DIRECTION);
    float reflection = pow(abs(incidence), 3.0) * (incidence > 0.0 ? 1.0 : 0.6);
    float rim = 1.0 - smoothstep(0.5 * rimWidth, 1.3 * rimWidth, edgeDistance);
    float highlight = rim * (0.28 + 0.6 * reflection) + 0.16 * bevel * reflection;
    color = mix(mix(body, color, 0.55 * bevel), float3(1.0), highlight);
    return half4(saturate(color + (hashPoint(floor(position / 2.0)) - 0.5) * grainAmplitude), 1.0);
}
`;

/** Returns the glass that suits `photo`, pale or smoked, with the `inkColor` that is legible anywhere on it. */
export function getGlassMaterial(photo) {
    const isPale = getPhotoLightness([photo]) >= MIN_PALE_PHOTO_LIGHTNESS;
    return { isPale, ...createTonalColors(getPhotoTint([photo]), isPale ? PALE_TONES : SMOKED_TONES) };
}

/** Draws a pane of frosted glass through which `blurredPhotoShader` shows. `cornerRadius` must exceed BEVEL_WIDTH. */
export function drawGlass(canvas, rect, { blurredPhotoShader, material, cornerRadius }) {
    const outline = createRectPath(rect, cornerRadius);
    const uniforms = {
        center: getRectCenter(rect),
        halfSize: [rect.width / 2, rect.height / 2],
        cornerRadius,
        bodyColor: getColorUniform(material.bodyColor),
        isPale: Number(material.isPale),
        rimWidth: Math.max(RIM_WIDTH_PX, getPixelSize()),
        grainAmplitude: GRAIN_AMPLITUDE * getPixelScale(),
    };

    drawShadow(canvas, outline, SHADOW);
    canvas.drawPath(outline, createPaint({ shader: createShader(GLASS_SKSL, uniforms, [blurredPhotoShader]) }));
}
