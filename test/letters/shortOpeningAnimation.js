const actual = jest.requireActual('~/letters/openingAnimation');

export const { OPENING_GEOMETRY } = actual;

// The last step sets the animation's duration. The acceptance tests play it in full.
export const OPENING_STEPS = { ...actual.OPENING_STEPS, fadeOut: { startMs: 0, endMs: 1 } };
