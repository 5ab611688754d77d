export const BACKUP_SCREENS = [];
