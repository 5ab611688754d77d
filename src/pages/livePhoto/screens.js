export const LIVE_PHOTO_SCREENS = [];
