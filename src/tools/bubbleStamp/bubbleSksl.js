import { COLOR_SKSL } from '~/graphics/colorSksl';
import { CONSTANTS_SKSL } from '~/graphics/constantsSksl';

/**
 * Ray-traces a glass bubble that rests on the photo, seen from above and lit by a window at the top left. Points are in
 * radii from the bubble's centre, and colours are in linear light.
 */
export const BUBBLE_SKSL = `${CONSTANTS_SKSL}${COLOR_SKSL}
uniform shader photo;
uniform shader blurredPhoto;
uniform float2 center;
uniform float radius;
uniform float pixelSize;
uniform float3 inkColor;
uniform float isInkLight;
uniform float2 signatureHalfSize;

const float REFRACTIVE_INDEX = 1.45;
const float DISPERSION = 0.035;
const int WAVELENGTH_COUNT = 5;
// The contrast ratio between the ink and the glass behind it, and the flare that WCAG adds to both luminances.
const float INK_CONTRAST = 4.0;
const float FLARE = 0.05;
const float MIN_MILKY_LUMINANCE = 0.32;
const float3 SMOKE_ABSORPTION = float3(1.14, 1.0, 0.8);

float3 samplePhoto(float2 point) {
    return decodeSrgb(photo.eval(center + point * radius).rgb);
}

float3 sampleBlurredPhoto(float2 point) {
    return decodeSrgb(blurredPhoto.eval(center + point * radius).rgb);
}

float getGaussian(float offset, float width) {
    return exp(-offset * offset / (width * width));
}

// The bubble shades the photo on the side away from the light, and focuses a caustic into that shadow.
float3 shadeSurroundings(float2 point) {
    float3 color = samplePhoto(point);
    float castShadow = 1.0 - smoothstep(0.78, 1.2, length(point + 0.26 * LIGHT_DIRECTION));
    float contactShadow = 1.0 - smoothstep(0.95, 1.1, length(point));
    float2 causticOffset = point + 1.09 * LIGHT_DIRECTION;
    float caustic = getGaussian(length(point) - 1.09, 0.065) * getGaussian(length(causticOffset), 0.36);
    return color * (1.0 - 0.6 * castShadow) * (1.0 - 0.3 * contactShadow) + caustic * (1.5 * color + float3(0.1, 0.085, 0.06));
}

// Each wavelength bends by its own angle, which fringes the magnified image towards the rim.
float3 refractPhoto(float3 normal) {
    float3 sum = float3(0.0);
    float3 weightSum = float3(0.0);
    for (int index = 0; index < WAVELENGTH_COUNT; index++) {
        float wavelength = float(index) / float(WAVELENGTH_COUNT - 1);
        float3 weight = saturate(1.0 - 2.0 * abs(wavelength - float3(0.1, 0.5, 0.9)));
        float spread = DISPERSION * (wavelength - 0.5) * (3.0 - 2.6 * normal.z);
        float3 ray = refract(float3(0.0, 0.0, -1.0), normal, 1.0 / (REFRACTIVE_INDEX + spread));
        // The thick wall near the rim gathers in what lies around the bubble.
        float gathering = 1.0 + (0.9 + 4.0 * spread) * pow(1.0 - normal.z, 3.0);
        sum += weight * samplePhoto(normal.xy * gathering - ray.xy / ray.z * (normal.z + 0.15));
        weightSum += weight;
    }
    return sum / weightSum;
}

// The glass is frosted behind the signature, and smoked or milky by as much as the photo under it requires.
float3 frostGlass(float3 color, float2 point, float thickness) {
    float3 blurredColor = sampleBlurredPhoto(0.66 * point);
    float distanceRatio = length(point / (signatureHalfSize + 0.2));
    float frost = (1.0 - smoothstep(0.5, 1.5, distanceRatio)) * (1.0 - smoothstep(0.72, 1.0, length(point)));
    float3 frostedColor = mix(color, blurredColor, 0.5 * frost);
    float luminance = getLuma(blurredColor) + 0.001;
    float inkLuminance = getLuma(decodeSrgb(inkColor)) + FLARE;
    float maxLuminance = max(inkLuminance / INK_CONTRAST - FLARE, 0.01);
    float minLuminance = max(inkLuminance * INK_CONTRAST - FLARE, MIN_MILKY_LUMINANCE);
    // The smoke absorbs least of the photo's own hue and of blue, so it deepens a bright area instead of greying it.
    float3 absorption = SMOKE_ABSORPTION * max(1.7 - 0.7 * blurredColor / luminance, 0.3);
    float3 smokedColor = frostedColor * pow(float3(min(1.0, maxLuminance / luminance)), thickness * absorption);
    float milkiness = saturate((minLuminance - luminance) / (1.01 - luminance));
    float3 milkyColor = mix(frostedColor, float3(1.0), thickness * milkiness);
    return mix(milkyColor, smokedColor, isInkLight);
}

// Returns how much of the window a mirror with this normal shows.
float reflectWindow(float3 normal, float softness) {
    float3 ray = reflect(float3(0.0, 0.0, -1.0), normal);
    float3 axis = normalize(float3(LIGHT_DIRECTION, -0.2));
    float3 across = float3(-LIGHT_DIRECTION.y, LIGHT_DIRECTION.x, 0.0);
    float2 hit = float2(dot(ray, across), dot(ray, cross(axis, across))) / max(dot(ray, axis), 0.01);
    float frameDistance = length(max(abs(hit) - float2(0.34, 0.08), 0.0)) - 0.24;
    float brightness = 0.03 + getGaussian(hit.y + 0.32, 0.3) * getGaussian(hit.x, 0.42);
    return smoothstep(0.0, softness, -frameDistance) * brightness;
}

float3 shadeGlass(float2 point) {
    float3 normal = float3(point, sqrt(saturate(1.0 - dot(point, point))));
    float distanceToCenter = length(point);
    float facing = dot(point, LIGHT_DIRECTION);
    float3 color = frostGlass(refractPhoto(normal), point, sqrt(normal.z));

    // Light that enters on the near side leaves it dark and gathers on the far wall.
    color *= 1.0 - getGaussian(distanceToCenter - 0.95, 0.13) * (0.42 + 0.25 * facing);
    float farGlow = getGaussian(distanceToCenter - 0.88, 0.12) * smoothstep(0.2, 0.95, -facing);
    color += farGlow * (0.9 * color + 0.12) + 0.006;

    float fresnel = pow(1.0 - normal.z, 4.0);
    float3 iridescence = 0.75 + 0.25 * cos(9.0 * normal.z + 3.0 * point.x + float3(0.0, 2.1, 4.2));
    float3 surroundings = 0.6 * sampleBlurredPhoto(1.6 * point) + iridescence * (0.16 + 0.6 * facing * facing);
    color = mix(color, surroundings, fresnel);

    // The inside of the far wall mirrors the window a second time, upside down and fainter.
    float highlight = reflectWindow(normal, 0.04) + 0.3 * reflectWindow(float3(-normal.xy, normal.z), 0.25);
    float rimGlint = getGaussian(distanceToCenter - 0.965, 0.012) * smoothstep(0.55, 1.0, abs(facing));
    return mix(color, float3(1.0), saturate(highlight + 0.5 * rimGlint));
}

half4 main(float2 position) {
    float2 point = (position - center) / radius;
    float coverage = saturate((1.0 - length(point)) * radius / pixelSize + 0.5);
    float3 color = shadeSurroundings(point);
    if (coverage > 0.0) {
        color = mix(color, shadeGlass(point / max(1.0, length(point))), coverage);
    }
    return half4(encodeSrgb(saturate(color)), 1.0);
}
`;
