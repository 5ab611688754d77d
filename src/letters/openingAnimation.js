/** The width over the height of the folded letter inside the envelope. */
export const CARD_ASPECT_RATIO = 1.5;

/** The timeline of the envelope-opening animation, which both readers play. */
export const OPENING_STEPS = {
    breakSeal: { startMs: 0, endMs: 260 },
    liftFlap: { startMs: 200, endMs: 560 },
    unfoldFlap: { startMs: 560, endMs: 900 },
    lowerEnvelope: { startMs: 300, endMs: 1300 },
    slideCard: { startMs: 850, endMs: 1600 },
    fadeOut: { startMs: 1700, endMs: 1950 },
};
