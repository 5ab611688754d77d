import { getCachedShader } from '~/graphics/cachedLayers';
import { createPaperShader } from '~/graphics/materials/paper';
import { NOISE_SKSL } from '~/graphics/noise';
import { createShader, drawShader } from '~/graphics/shaders';

const AGING_SKSL = `${NOISE_SKSL}
uniform shader paper;
uniform float2 size;
uniform float age;

const float3 STAIN_ABSORPTION = float3(0.3, 0.48, 0.8);
const float SPOT_CELL_SIZE = 150.0;

// Foxing: a few cells hold a rust spot with a ragged halo.
float sampleSpot(float2 position) {
    float2 cell = floor(position / SPOT_CELL_SIZE);
    float strength = smoothstep(0.84, 1.0, hashPoint(cell + 31.0));
    float distanceToSpot = length(position - (cell + 0.3 + 0.4 * hashPoint2(cell)) * SPOT_CELL_SIZE);
    return strength * exp(-distanceToSpot / (2.0 + 12.0 * strength * sampleNoise(position / 9.0)));
}

half4 main(float2 position) {
    float2 edgeStains = exp(-abs(min(position, size - position)) / 90.0);
    float blotches = sampleFractalNoise(position / 380.0);
    float stain = 0.4 * blotches * (edgeStains.x + edgeStains.y) + 0.12 * blotches * blotches + 0.7 * age * sampleSpot(position);
    return half4(paper.eval(position).rgb * (1.0 - age * stain * STAIN_ABSORPTION), 1.0);
}
`;

/** Fills a page, whose `rect` lies at the origin, to its `bleedRect` with paper aged by `age`, from 0 to 1. */
export function drawAgedPaper(canvas, { rect, bleedRect }, { age, ...paperOptions }) {
    const shader = createShader(AGING_SKSL, { size: [rect.width, rect.height], age }, [createPaperShader(paperOptions)]);
    drawShader(canvas, getCachedShader(['agedPaper', age, paperOptions], bleedRect, shader), bleedRect);
}
