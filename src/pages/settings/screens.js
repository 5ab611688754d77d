export const SETTINGS_SCREENS = [];
