export const EDITOR_SCREENS = [];
