export const READER_SCREENS = [];
