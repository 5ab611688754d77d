import { mixColors, setLightness } from '~/color/tones';
import { createRandom } from '~/graphics/createRandom';
import { createRect, getRectCenter } from '~/graphics/geometry';
import { createPaint, createRadialGradient } from '~/graphics/paint';
import { getCachedImage, renderPass } from '~/graphics/passes';
import { drawImage, drawShader } from '~/graphics/shaders';

const PASS_EDGE_PX = 1280;
// A warm tint turns muddy brown when it is darkened, so the glow is mixed with night blue first.
const NIGHT = { color: '#28309A', amount: 0.5 };
// From the middle outwards: the OKLab lightness and the greatest chroma of the glow.
const GLOW_TONES = [
    [0.38, 0.075],
    [0.23, 0.045],
    [0.15, 0.02],
];
// Out-of-focus lights, from large faint discs to bright specks. Radii are fractions of the artwork's height.
const BOKEH_LAYERS = [
    { count: 14, maxRadius: 0.085, maxOpacity: 0.07, blurRatio: 0.22 },
    { count: 26, maxRadius: 0.03, maxOpacity: 0.14, blurRatio: 0.12 },
    { count: 70, maxRadius: 0.003, maxOpacity: 0.7, blurRatio: 0.4 },
];

function drawBokeh(canvas, { width, height }, colors) {
    const getRandom = createRandom('bokeh');
    const getRandomShare = maxValue => (maxValue * (1 + 2 * getRandom())) / 3;

    for (const { count, maxRadius, maxOpacity, blurRatio } of BOKEH_LAYERS) {
        for (let index = 0; index < count; index++) {
            const radius = getRandomShare(maxRadius * height);
            const paint = createPaint({
                color: colors[index % colors.length],
                opacity: getRandomShare(maxOpacity),
                blurSigma: radius * blurRatio,
            });
            canvas.drawCircle(((index + getRandom()) / count) * width, getRandom() * height, radius, paint);
        }
    }
}

/** Covers the artwork with a dark glow in the colour `tint`. It is the same in every frame, so a GIF stores it once. */
export function drawBackdrop(canvas, outputSize, tint) {
    const rect = createRect(outputSize);

    function drawLayers(passCanvas) {
        const glowColor = mixColors(tint, NIGHT.color, NIGHT.amount);
        const colors = GLOW_TONES.map(tone => setLightness(glowColor, ...tone));
        drawShader(passCanvas, createRadialGradient({ center: getRectCenter(rect), radius: rect.height, colors }), rect);
        drawBokeh(passCanvas, outputSize, [setLightness(tint, 0.8), '#FFDFA0']);
    }

    const image = getCachedImage(['fanBackdrop', outputSize, tint], () =>
        renderPass(outputSize, drawLayers, { maxEdgePx: PASS_EDGE_PX }),
    );
    drawImage(canvas, image, rect);
}
