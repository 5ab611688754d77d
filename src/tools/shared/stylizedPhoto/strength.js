/** The strength of a finished sketch or painting. Strength 0 is the unchanged photo. */
export const MAX_STRENGTH = 100;
