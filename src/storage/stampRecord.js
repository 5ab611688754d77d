/** A stamp in the collection. Its picture is its creation's output, and `displayName` is optional. */
export const STAMP_RECORD = {
    kind: 'stamp',
    fieldTypes: { id: 'string', creationId: 'string', denomination: 'string', postmarkDate: 'string', createdAt: 'string' },
    migrations: [],
};
