export const ALBUM_SCREENS = [];
