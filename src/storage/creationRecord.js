export const CREATION_RECORD = {
    kind: 'creation',
    fieldTypes: {
        id: 'string',
        tool: 'string',
        sourceUris: 'array',
        params: 'object',
        outputUri: 'string',
        thumbnailUri: 'string',
        createdAt: 'string',
        updatedAt: 'string',
    },
    migrations: [],
};
