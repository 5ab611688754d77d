import { t } from '@lingui/core/macro';

import { mixColors } from '~/color/tones';
import { drawVectorDrawing } from '~/components/letters/drawVectorDrawing';
import { formatAddress } from '~/components/letters/formatAddress';
import { FONT_FAMILIES } from '~/global/fonts';
import { createRect, insetRect } from '~/graphics/geometry';
import { ensureFontsLoaded } from '~/graphics/graphicsService';
import { encodeImage } from '~/graphics/images';
import { drawShadow } from '~/graphics/materials/shadows';
import { createPaint } from '~/graphics/paint';
import { renderImage } from '~/graphics/passes';
import { createRectPath } from '~/graphics/paths';
import { drawQrCode } from '~/graphics/qrCode';
import { runInResourceScope } from '~/graphics/resourceScope';
import { hasChineseLetters } from '~/graphics/typography/chineseRuns';
import { drawText } from '~/graphics/typography/text';
import { createAddressLabel } from '~/letters/artwork/addressLabel';
import { createEnvelopeLayers } from '~/letters/artwork/envelope';
import { createPaperDrawing } from '~/letters/artwork/paper';
import { resolveLetterTheme } from '~/letters/themes';

import { getQrCardLayout, getQrCardTheme, QR_CARD_HEADING } from './qrCardLayout';

const IMAGE_SIZE = { width: 1638, height: 2048 };
const ENVELOPE_WIDTH_PX = 1200;
const TOP_MARGIN_PX = 130;
const CAPTION_RECT = { x: 0, y: 1880, width: IMAGE_SIZE.width, height: 90 };
const CAPTION_FONT_SIZE_PX = 54;
const ELEVATION_PX = 22;
const BACKGROUND_TINT_FRACTION = 0.45;

function drawCard(canvas, { card, heading, headingFontSize, code }, { link, paletteId, codeColor, headingColor }) {
    // The shadow starts under the paper, so that it leaves no gap beside the deckled edge.
    drawShadow(canvas, createRectPath(insetRect(card, ELEVATION_PX)), { elevation: ELEVATION_PX });
    drawVectorDrawing(canvas, createPaperDrawing({ paletteId }, card.width / card.height), card);
    drawText(canvas, t(QR_CARD_HEADING), heading, {
        fontFamily: FONT_FAMILIES.letterItalic,
        fontSize: headingFontSize,
        color: headingColor,
        align: 'center',
    });
    drawQrCode(canvas, link, code, { color: codeColor });
}

function drawAddressLabel(canvas, letter, envelopeRect) {
    const label = createAddressLabel(formatAddress(letter), envelopeRect.width);
    if (!label) {
        return;
    }
    drawVectorDrawing(canvas, label.drawing, envelopeRect);
    for (const { text, x, y, width, height, fontSize, color } of label.lines) {
        // The font's line box is taller than the line, and drawText shrinks text that exceeds its rectangle.
        const rect = { x: envelopeRect.x + x, y: envelopeRect.y + y - height / 2, width, height: 2 * height };
        const style = { fontFamily: FONT_FAMILIES.handwriting, fontSize, color };
        drawText(canvas, text, rect, { ...style, align: 'center', verticalAlign: 'center', maxLineCount: 1 });
    }
}

function drawQrCard(canvas, letter, link) {
    const { palette } = resolveLetterTheme(letter);
    const { paper, envelope, ink } = palette.colors;
    const layers = createEnvelopeLayers(letter);
    const layout = getQrCardLayout(ENVELOPE_WIDTH_PX);

    canvas.drawRect(createRect(IMAGE_SIZE), createPaint({ color: mixColors(paper, envelope, BACKGROUND_TINT_FRACTION) }));
    drawText(canvas, t`Scan with your camera to open it`, CAPTION_RECT, {
        fontFamily: FONT_FAMILIES.letter,
        fontSize: CAPTION_FONT_SIZE_PX,
        color: ink,
        align: 'center',
    });

    canvas.translate((IMAGE_SIZE.width - ENVELOPE_WIDTH_PX) / 2, TOP_MARGIN_PX);
    drawShadow(canvas, createRectPath(layout.envelope), { elevation: ELEVATION_PX });
    drawVectorDrawing(canvas, layers.openFlap, layout.flap);
    drawVectorDrawing(canvas, layers.interior, layout.envelope);
    drawCard(canvas, layout, { link, ...getQrCardTheme(letter) });
    drawVectorDrawing(canvas, layers.plainPocket, layout.envelope);
    drawAddressLabel(canvas, letter, layout.envelope);
}

/** Returns a PNG of the QR code of `link` on a card in the envelope of `letter`. */
export async function renderQrCard(letter, link) {
    const addressLines = createAddressLabel(formatAddress(letter), ENVELOPE_WIDTH_PX)?.lines ?? [];
    await ensureFontsLoaded({ hasChinese: addressLines.some(line => hasChineseLetters(line.text)) });
    return runInResourceScope(() =>
        encodeImage(
            renderImage(IMAGE_SIZE, canvas => drawQrCard(canvas, letter, link)),
            'png',
        ),
    );
}
