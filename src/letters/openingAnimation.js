/** The card is the folded letter. Distances are fractions of the envelope's height, and the font size of its width. */
export const OPENING_GEOMETRY = {
    cardScale: 0.92,
    cardRiseFraction: 0.72,
    cardFontFraction: 0.075,
    envelopeDropFraction: 0.32,
};

/** The timeline of the envelope-opening animation, which both readers play. */
export const OPENING_STEPS = {
    breakSeal: { startMs: 0, endMs: 260 },
    liftFlap: { startMs: 200, endMs: 560 },
    unfoldFlap: { startMs: 560, endMs: 900 },
    lowerEnvelope: { startMs: 300, endMs: 1300 },
    slideCard: { startMs: 850, endMs: 1600 },
    fadeOut: { startMs: 1700, endMs: 1950 },
};
