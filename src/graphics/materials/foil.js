import { NOISE_SKSL } from '../noise';
import { createLinearGradient } from '../paint';
import { createShader } from '../shaders';

export const FOIL_COLORS = {
    silver: ['#A9AEB6', '#E9ECF0', '#B4B9C1', '#8E949D', '#D4D8DE', '#F4F6F8', '#9DA3AC'],
    gold: ['#B98A32', '#F6E2A0', '#D3A748', '#A87726', '#E2BF66', '#FAEDBB', '#B3822D'],
    hologram: ['#B9E6F2', '#D9C2F5', '#F8C4D8', '#FBEBB5', '#BDF0D2', '#A9C8F7', '#EBC6F0', '#FAD9BD', '#C3EEE6'],
};

const FOIL_SKSL = `${NOISE_SKSL}
uniform shader reflection;
uniform float rippleSize;

half4 main(float2 position) {
    // Foil is never flat, so the bands of reflected light bend.
    float ripple = (sampleNoise(position / rippleSize) - 0.5) * 0.25 * rippleSize;
    float flakes = sampleNoise(position / 1.5) - 0.5;
    float brushing = sampleNoise(position / float2(90.0, 1.5)) - 0.5;
    return half4(saturate(reflection.eval(position + ripple).rgb * (1.0 + 0.09 * flakes + 0.05 * brushing)), 1.0);
}
`;

/** Creates a shader of metal foil whose reflections, one of FOIL_COLORS, run diagonally across `rect`. */
export function createFoilShader(colors, { x, y, width, height }) {
    const reflection = createLinearGradient({ start: { x, y }, end: { x: x + width, y: y + height }, colors });
    return createShader(FOIL_SKSL, { rippleSize: Math.hypot(width, height) / 4 }, [reflection]);
}
