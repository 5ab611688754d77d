export const STAMP_RECORD = {
    kind: 'stamp',
    fieldTypes: { id: 'string', creationId: 'string', denomination: 'string', postmarkDate: 'string', createdAt: 'string' },
    migrations: [],
};
