/**
 * A letter written on this device. `status` is 'draft', 'private' or 'sent'. Beside the required fields it can have:
 *   stationeryId  the paper
 *   pendingSend   an upload that was started and not confirmed:
 *                 { remoteId, ownerId, shareKey, nonce, ciphertext, expiryDays, expiresAt }
 *   remoteId, shareKey, ownerId, ownerEmail, sentAt, expiresAt, openCount  once it is sent
 */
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
