import { convertBytesToRgb, formatHex } from '~/color/hex';
import { getContrastRatio } from '~/color/tones';
import * as textModule from '~/graphics/typography/text';

import { listPixels } from './measurePixels';
import { createSolidPhoto, createTestPhoto } from './photoFactories';

const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];
const PHOTO_SIZE = { width: 100, height: 100 };

function createSplitPhoto(isWhite) {
    return createTestPhoto({ ...PHOTO_SIZE, getColor: (x, y) => (isWhite(x, y) ? WHITE : BLACK) });
}

/** Returns `[name, photo]` for the photos on which text is hardest to keep legible. */
export function listExtremePhotos() {
    return [
        ...['white', 'black', 'yellow', 'blue'].map(color => [color, createSolidPhoto({ color })]),
        ['half black, half white', createSplitPhoto((x, y) => x > y)],
        ['mostly white with black stripes', createSplitPhoto((x, y) => y % 50 < 35)],
    ];
}

/** Returns the lowest WCAG contrast between any text colour of `render()` and any pixel that lies under its text. */
export function measureTextContrast(render) {
    const pixelsWithText = listPixels(render());
    const textColors = new Set();
    const drawTextSpy = jest.spyOn(textModule, 'drawText').mockImplementation((canvas, text, rect, style) => {
        textColors.add(style.color);
        return textModule.layoutText(text, rect, style);
    });
    const backgroundColors = listPixels(render())
        .filter((pixel, index) => pixel.some((value, channel) => value !== pixelsWithText[index][channel]))
        .map(pixel => formatHex(convertBytesToRgb(...pixel)));
    drawTextSpy.mockRestore();

    if (backgroundColors.length === 0) {
        throw new Error('render() draws no text');
    }
    return Math.min(
        ...[...new Set(backgroundColors)].flatMap(background =>
            [...textColors].map(color => getContrastRatio(color, background)),
        ),
    );
}
