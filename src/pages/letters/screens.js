export const LETTER_SCREENS = [];
