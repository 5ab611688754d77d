/** Exists while media files and their records may disagree. A launch that finds it looks for unreferenced files. */
export const PENDING_CLEANUP_RECORD = { kind: 'pendingCleanup', fieldTypes: { id: 'string' }, migrations: [] };

export const PENDING_CLEANUP_ID = 'media';
