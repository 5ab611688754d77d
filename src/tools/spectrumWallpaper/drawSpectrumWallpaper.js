import { convertToOklab } from '~/color/colorSpaces';
import { createRect } from '~/graphics/geometry';
import { getPixelScale } from '~/graphics/passes';
import { createShader, drawShader } from '~/graphics/shaders';
import { getOption } from '~/tools/shared/getOption';

import { listWallpaperColors } from './colorOrder';
import { MAX_COLOR_COUNT, WALLPAPER_STYLES } from './wallpaperStyles';

const LIGHTNESS_PER_GRAIN_STEP = 0.0022;

// The uniform array has a fixed length, so a short palette repeats its last colour.
function createColorUniforms(hexes) {
    return Array.from({ length: MAX_COLOR_COUNT }, (_, index) => {
        const { l, a, b } = convertToOklab(hexes[index] ?? hexes.at(-1));
        return [l, a, b];
    });
}

/** Fills the screen with the photo's colours, blended in OKLab. */
export function drawSpectrumWallpaper(canvas, { photos, params, outputSize }) {
    const hexes = listWallpaperColors({ photos, params });
    const shader = createShader(getOption(WALLPAPER_STYLES, params.styleId).sksl, {
        oklabColors: createColorUniforms(hexes),
        colorCount: hexes.length,
        outputSize: [outputSize.width, outputSize.height],
        pixelScale: getPixelScale(),
        grainAmplitude: params.grain * LIGHTNESS_PER_GRAIN_STEP,
    });
    drawShader(canvas, shader, createRect(outputSize));
}
