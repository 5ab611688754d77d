import { msg } from '@lingui/core/macro';

import { getLightness } from '~/color/tones';
import { ENVELOPE_ASPECT_RATIO } from '~/letters/artwork/envelope';
import { resolveLetterTheme } from '~/letters/themes';

const ENVELOPE_TOP = 0.72;
const ENVELOPE_HEIGHT = 1 / ENVELOPE_ASPECT_RATIO;

/** The card has the names but nothing of the letter's text, because the picture outlives a revoke. */
export const QR_CARD_HEADING = msg`A letter for you`;

/** Returns the card's `{ paletteId, codeColor, headingColor }`. Scanners need light paper, so a dark palette gets the default one. */
export function getQrCardTheme(letter) {
    const { id, colors } = resolveLetterTheme(letter).palette;
    if (getLightness(colors.paper) > getLightness(colors.ink)) {
        return { paletteId: id, codeColor: colors.ink, headingColor: colors.accent };
    }
    return { paletteId: resolveLetterTheme({}).palette.id, codeColor: colors.paper, headingColor: colors.paper };
}

/** Returns the rectangles of a card with a QR code that stands in an open envelope of `width`. */
export function getQrCardLayout(width) {
    function createCenteredRect(top, widthFraction, heightFraction) {
        return {
            x: (width * (1 - widthFraction)) / 2,
            y: width * top,
            width: width * widthFraction,
            height: width * heightFraction,
        };
    }

    return {
        height: width * (ENVELOPE_TOP + ENVELOPE_HEIGHT),
        flap: createCenteredRect(ENVELOPE_TOP - ENVELOPE_HEIGHT, 1, ENVELOPE_HEIGHT),
        envelope: createCenteredRect(ENVELOPE_TOP, 1, ENVELOPE_HEIGHT),
        card: createCenteredRect(0, 0.76, 1.3),
        heading: createCenteredRect(0.055, 0.64, 0.11),
        headingFontSize: width * 0.08,
        code: createCenteredRect(0.15, 0.64, 0.64),
    };
}
