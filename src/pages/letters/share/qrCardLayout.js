import { msg } from '@lingui/core/macro';

import { ENVELOPE_ASPECT_RATIO } from '~/letters/artwork/envelope';

const ENVELOPE_TOP = 0.72;
const ENVELOPE_HEIGHT = 1 / ENVELOPE_ASPECT_RATIO;

/** The card has the names but nothing of the letter's text, because the picture outlives a revoke. */
export const QR_CARD_HEADING = msg`A letter for you`;

/** Scanners need dark modules on a light ground, whatever the palette. */
export const QR_COLORS = { modules: '#1C1714', background: '#FFFFFF' };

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
        code: createCenteredRect(0.18, 0.6, 0.6),
    };
}
