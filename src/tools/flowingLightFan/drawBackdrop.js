import { createTonalColors, mixColors, setLightness } from '~/color/tones';
import { createRandom } from '~/graphics/createRandom';
import { createRect, getRectCenter } from '~/graphics/geometry';
import { createPaint, createRadialGradient } from '~/graphics/paint';
import { getCachedImage, renderPass } from '~/graphics/passes';
import { drawImage, drawShader } from '~/graphics/shaders';

const PASS_EDGE_PX = 1280;
// A warm tint turns brown when it is darkened, so the glow is mixed with night blue first.
const NIGHT = { color: '#28309A', amount: 0.5 };
const GLOW_TONES = {
    inner: { lightness: 0.38, maxChroma: 0.075 },
    middle: { lightness: 0.23, maxChroma: 0.045 },
    outer: { lightness: 0.15, maxChroma: 0.02 },
};
const BOKEH_LIGHTNESS = 0.8;
const GOLD_BOKEH_COLOR = '#FFDFA0';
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
        const { inner, middle, outer } = createTonalColors(glowColor, GLOW_TONES);
        const colors = [inner, middle, outer];
        drawShader(passCanvas, createRadialGradient({ center: getRectCenter(rect), radius: rect.height, colors }), rect);
        drawBokeh(passCanvas, outputSize, [setLightness(tint, BOKEH_LIGHTNESS), GOLD_BOKEH_COLOR]);
    }

    const image = getCachedImage(['fanBackdrop', outputSize, tint], () =>
        renderPass(outputSize, drawLayers, { maxEdgePx: PASS_EDGE_PX }),
    );
    drawImage(canvas, image, rect);
}
