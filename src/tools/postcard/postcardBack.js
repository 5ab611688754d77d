import { FONT_FAMILIES } from '~/global/fonts';
import { drawRotated } from '~/graphics/canvasState';
import { fitRect, getRectCenter, insetRect } from '~/graphics/geometry';
import { drawWithUnevenInk } from '~/graphics/materials/unevenInk';
import { createDropShadowFilter, createPaint } from '~/graphics/paint';
import { drawImage } from '~/graphics/shaders';
import { drawText, layoutText } from '~/graphics/typography/text';
import { drawTextBoxes } from '~/graphics/typography/textBoxes';

import { CARD_RECT } from './postcardLayout';

const STAMP_RECT = { x: 1310, y: 84, width: 410, height: 400 };
const STAMP_BOX_RECT = { x: 1450, y: 100, width: 250, height: 300 };
const STAMP_TILT_DEGREES = 2.5;
const STAMP_SHADOW = { offsetY: 2, sigma: 2.5, color: '#1C140C70' };
const MESSAGE_RECT = { x: 100, y: 330, width: 830, height: 750 };
const DIVIDER_X = 990;
const ADDRESS = { x: 1050, y: 540, width: 650, height: 500, minLineCount: 4 };

const HANDWRITING = { fontFamily: FONT_FAMILIES.handwriting, fontSize: 78, lineHeight: 1.16 };
const SUBHEADING = { fontFamily: FONT_FAMILIES.letterItalic, fontSize: 38 };
const SMALL_PRINT = { fontFamily: FONT_FAMILIES.condensed, fontSize: 26, letterSpacing: 7, align: 'center' };

/** Returns the lines of an address. One that was typed on a single line is split at its commas. */
export function splitAddress(address) {
    const separator = address.trim().includes('\n') ? '\n' : /[,，]/;
    return address
        .split(separator)
        .map(line => line.trim())
        .filter(Boolean);
}

function listAddressRows(lineCount) {
    const rowCount = Math.max(ADDRESS.minLineCount, lineCount);
    const height = ADDRESS.height / rowCount;
    return Array.from({ length: rowCount }, (_, index) => ({
        x: ADDRESS.x,
        y: ADDRESS.y + index * height,
        width: ADDRESS.width,
        height,
    }));
}

function drawPrintedForm(canvas, { inkColor: color, heading, subheading }, addressRows) {
    const rulePaint = createPaint({ color, opacity: 0.6, strokeWidth: 2 });
    canvas.drawLine(
        DIVIDER_X,
        MESSAGE_RECT.y,
        DIVIDER_X,
        MESSAGE_RECT.y + MESSAGE_RECT.height,
        createPaint({ color, strokeWidth: 3 }),
    );
    addressRows.forEach(({ x, y, width, height }) => canvas.drawLine(x, y + height, x + width, y + height, rulePaint));
    drawTextBoxes(canvas, [
        { x: 100, y: 76, width: 1100, height: 140, color, ...heading },
        { text: subheading, x: 104, y: 206, width: 1100, height: 56, ...SUBHEADING, color },
        {
            text: 'THIS SPACE FOR THE ADDRESS',
            x: ADDRESS.x,
            y: 1058,
            width: ADDRESS.width,
            height: 32,
            ...SMALL_PRINT,
            color,
        },
    ]);
}

function drawStampBox(canvas, color) {
    canvas.drawRect(STAMP_BOX_RECT, createPaint({ color, strokeWidth: 5, dashIntervals: [0.1, 12.4] }));
    canvas.drawRect(insetRect(STAMP_BOX_RECT, 14), createPaint({ color, strokeWidth: 1.5 }));
    drawTextBoxes(canvas, [{ text: 'PLACE\nSTAMP\nHERE', ...STAMP_BOX_RECT, ...SMALL_PRINT, color }]);
}

function drawAffixedStamp(canvas, stamp) {
    const rect = fitRect(stamp, STAMP_RECT);
    const imageFilter = createDropShadowFilter(STAMP_SHADOW);
    drawRotated(canvas, STAMP_TILT_DEGREES, getRectCenter(rect), () =>
        drawImage(canvas, stamp.image, rect, { imageFilter }),
    );
}

function drawAddressLine(canvas, line, row, color) {
    const style = { ...HANDWRITING, maxLineCount: 1, color };
    const { baselines, fontSize } = layoutText(line, row, style);
    // The baseline lies just above the rule, however much the line has shrunk.
    drawText(canvas, line, { ...row, y: row.y + row.height - baselines[0] - 0.2 * fontSize }, style);
}

/** Draws the divided back in the colours and lettering of a style's `back`. `stamp` is a photo, or undefined. */
export function drawPostcardBack(canvas, back, { message, address, stamp }) {
    const addressLines = splitAddress(address);
    const addressRows = listAddressRows(addressLines.length);

    drawWithUnevenInk(canvas, { bounds: CARD_RECT, unevenness: 0.2, grainSize: 1.5 }, () =>
        drawPrintedForm(canvas, back, addressRows),
    );
    back.drawBorder?.(canvas);
    drawText(canvas, message.trim(), MESSAGE_RECT, { ...HANDWRITING, color: back.penColor });
    addressLines.forEach((line, index) => drawAddressLine(canvas, line, addressRows[index], back.penColor));
    if (stamp) {
        drawAffixedStamp(canvas, stamp);
    } else {
        drawStampBox(canvas, back.inkColor);
    }
}
