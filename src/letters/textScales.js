/** The text sizes of both readers, as multiples of the editor's. */
export const TEXT_SCALES = [0.85, 1, 1.2, 1.45, 1.75];
