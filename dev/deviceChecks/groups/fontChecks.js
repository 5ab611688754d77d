import { FONT_FAMILIES } from '~/global/fonts';
import { createRect } from '~/graphics/geometry';
import { ensureFontsLoaded } from '~/graphics/graphicsService';
import { readImagePixels } from '~/graphics/images';
import { renderImage } from '~/graphics/passes';
import { runInResourceScope } from '~/graphics/resourceScope';
import { drawText } from '~/graphics/typography/text';

import { assertEqual } from '../assertions';

const IMAGE_SIZE = { width: 64, height: 64 };
const TEXT_STYLE = { fontFamily: FONT_FAMILIES.heading, fontSize: 32 };

function renderText(text) {
    const drawImage = canvas => drawText(canvas, text, createRect(IMAGE_SIZE), TEXT_STYLE);
    return runInResourceScope(() => readImagePixels(renderImage(IMAGE_SIZE, drawImage)).data);
}

// Without a fallback font, both characters draw the same missing-glyph box.
function createFallbackCheck(characters) {
    return async ({ crypto }) => {
        await ensureFontsLoaded();
        assertEqual('pixel equality', crypto.areBytesEqual(...characters.map(renderText)), false);
    };
}

export const FONT_CHECKS = [
    { title: 'Skia draws emoji', run: createFallbackCheck(['🌷', '🐈']) },
    { title: 'Skia draws Chinese', run: createFallbackCheck(['春', '秋']) },
    { title: 'Skia draws Arabic', run: createFallbackCheck(['ش', 'ع']) },
];
