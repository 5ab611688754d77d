import { resolveLetterTheme } from '../themes';
import { CENTER_X, ENVELOPE_SIZE } from './envelopeGeometry';
import { createGrain, createShadow } from './materials';
import { createRectanglePath } from './paths';

// The label lies on the pocket, below the seal of every design. Lengths are in the units of ENVELOPE_SIZE.
const LABEL_CENTER_Y = 199;
const MIN_TEXT_WIDTH = 110;
const MAX_TEXT_WIDTH = 270;
const PADDING_X = 13;
const PADDING_Y = 5;

// Upper estimates for Caveat. Other scripts and emoji come from a fallback font, whose glyphs are about square.
function estimateWidthEm(text) {
    const countMatches = pattern => text.match(pattern)?.length ?? 0;
    return (
        0.4 * countMatches(/\P{M}/gu) +
        0.3 * countMatches(/[\p{Lu}mw\u0370-\u1FFF]/gu) +
        0.7 * countMatches(/[^\0-\u206F]/gu)
    );
}

/**
 * Returns the paper label that carries `toLine` and `fromLine` on an envelope `envelopeWidth` wide, or null when
 * it has neither. `drawing` has the envelope's size and goes over all its layers. Each of `lines` is
 * `{ text, x, y, width, height, fontSize, color }`: one line of Caveat, centred in that rectangle of the envelope.
 */
export function createAddressLabel({ toLine, fromLine, paletteId }, envelopeWidth) {
    const rows = [toLine && { text: toLine, height: 25 }, fromLine && { text: fromLine, height: toLine ? 17 : 23 }].filter(
        Boolean,
    );
    if (rows.length === 0) {
        return null;
    }

    const { paper, ink, accent } = resolveLetterTheme({ paletteId }).palette.colors;
    const naturalWidths = rows.map(({ text, height }) => estimateWidthEm(text) * height);
    const textWidth = Math.min(MAX_TEXT_WIDTH, Math.max(MIN_TEXT_WIDTH, ...naturalWidths));
    const textHeight = rows.reduce((sum, row) => sum + row.height, 0);
    const [textX, textY] = [CENTER_X - textWidth / 2, LABEL_CENTER_Y - textHeight / 2];

    const labelSize = { width: textWidth + 2 * PADDING_X, height: textHeight + 2 * PADDING_Y };
    const outline = createRectanglePath(labelSize);
    const shapes = [
        createShadow(outline, { elevation: 0.9, opacity: 0.4 }),
        { d: outline, fill: paper },
        { d: outline, fill: createGrain() },
        { d: createRectanglePath(labelSize, 3), stroke: accent, strokeWidth: 0.6, opacity: 0.55 },
    ];
    const scale = envelopeWidth / ENVELOPE_SIZE.width;

    return {
        drawing: { ...ENVELOPE_SIZE, shapes: [{ offset: [textX - PADDING_X, textY - PADDING_Y], shapes }] },
        lines: rows.map(({ text, height }, index) => ({
            text,
            x: scale * textX,
            y: scale * (textY + index * rows[0].height),
            width: scale * textWidth,
            height: scale * height,
            fontSize: scale * height * Math.min(1, textWidth / naturalWidths[index]),
            color: ink,
        })),
    };
}
