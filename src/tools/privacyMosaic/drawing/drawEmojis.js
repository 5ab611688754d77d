import { FONT_FAMILIES } from '~/global/fonts';
import { mapRect } from '~/graphics/affineTransform';
import { createSquare, getLongEdge, getRectCenter, getShortEdge } from '~/graphics/geometry';
import { drawText, layoutText } from '~/graphics/typography/text';
import { getOption } from '~/tools/shared/getOption';

import { EMOJI_OPTIONS } from '../mosaicOptions';
import { getPointBounds } from '../regions';

const MAX_FACE_ASPECT_RATIO = 1.7;
const TEXT_STYLE = { fontFamily: FONT_FAMILIES.heading, fontSize: 128, align: 'center', verticalAlign: 'center' };
const TEXT_RECT = createSquare({ x: 0, y: 0 }, 2 * TEXT_STYLE.fontSize);

// An emoji spans a face, but stays inside an elongated box.
function getEmojiWidth(rect) {
    return getLongEdge(rect) < MAX_FACE_ASPECT_RATIO * getShortEdge(rect) ? getLongEdge(rect) : getShortEdge(rect);
}

/** Draws an upright emoji on each face, oval and box of `regions`. `photoTransform` maps them to output pixels. */
export function drawEmojis(canvas, { regions, emojiId }, photoTransform) {
    const { emojis } = getOption(EMOJI_OPTIONS, emojiId);
    // Emoji fonts differ in the size of their glyphs.
    const glyphWidth = layoutText(emojis[0], TEXT_RECT, TEXT_STYLE).width;
    const rects = regions
        .filter(region => region.shape !== 'brush' && !region.isTextLine)
        .map(region => mapRect(photoTransform, getPointBounds(region)));

    rects.forEach((rect, index) => {
        const center = getRectCenter(rect);
        const scale = getEmojiWidth(rect) / glyphWidth;
        canvas.save();
        canvas.translate(center.x, center.y);
        canvas.scale(scale, scale);
        drawText(canvas, emojis[index % emojis.length], TEXT_RECT, TEXT_STYLE);
        canvas.restore();
    });
}
