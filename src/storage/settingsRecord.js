export const SETTINGS_RECORD = {
    kind: 'settings',
    fieldTypes: { id: 'string', homeMode: 'string', colorScheme: 'string', accentId: 'string' },
    migrations: [],
};

/** `homeMode` is 'creative' or 'letters'; `colorScheme` is 'system', 'light' or 'dark'. */
export const DEFAULT_SETTINGS = { id: 'app', homeMode: 'creative', colorScheme: 'system', accentId: 'wax' };
