export const LETTER_RECORD = {
    kind: 'letter',
    fieldTypes: {
        id: 'string',
        title: 'string',
        pages: 'array',
        plainText: 'string',
        envelopeId: 'string',
        paletteId: 'string',
        status: 'string',
        revoked: 'boolean',
        createdAt: 'string',
        updatedAt: 'string',
    },
    migrations: [],
};
