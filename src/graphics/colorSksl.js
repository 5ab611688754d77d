/** SkSL colour functions. SkSL's own toLinearSrgb does nothing on a native surface, which has no colour space. */
export const COLOR_SKSL = `
float3 decodeSrgb(float3 color) {
    return mix(color / 12.92, pow((color + 0.055) / 1.055, float3(2.4)), step(0.04045, color));
}

float3 encodeSrgb(float3 linearColor) {
    return mix(linearColor * 12.92, 1.055 * pow(linearColor, float3(1.0 / 2.4)) - 0.055, step(0.0031308, linearColor));
}

float getLuma(float3 color) {
    return dot(color, float3(0.299, 0.587, 0.114));
}

float getLuminance(float3 linearColor) {
    return dot(linearColor, float3(0.2126, 0.7152, 0.0722));
}

float3 scaleSaturation(float3 color, float scale) {
    return mix(float3(getLuma(color)), color, scale);
}
`;
