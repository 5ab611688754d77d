import * as v from 'valibot';

import { parsePages } from '~/letters/document';

import { createRecordSchema, TIMESTAMP_SCHEMA } from './schemas';

const PENDING_SEND_SCHEMA = v.object({
    remoteId: v.string(),
    ownerId: v.string(),
    shareKey: v.string(),
    nonce: v.string(),
    ciphertext: v.string(),
    expiresAt: v.nullish(TIMESTAMP_SCHEMA),
});

function arePagesValid(pages) {
    try {
        parsePages(pages);
        return true;
    } catch {
        return false;
    }
}

function hasLinkIfSent({ status, remoteId, shareKey }) {
    return status !== 'sent' || Boolean(remoteId && shareKey);
}

/**
 * A letter written on this device. `status` is 'draft', 'private' or 'sent'. Beside the required fields it can have:
 *   stationeryId  the paper
 *   pendingSend   an upload that was started and not confirmed:
 *                 { remoteId, ownerId, shareKey, nonce, ciphertext, expiryDays, expiresAt }
 *   remoteId, shareKey, ownerId, ownerEmail, sentAt, expiresAt, openCount  once it is sent
 */
export const LETTER_RECORD = {
    kind: 'letter',
    schema: v.pipe(
        createRecordSchema({
            title: v.string(),
            pages: v.custom(arePagesValid),
            plainText: v.string(),
            envelopeId: v.string(),
            paletteId: v.string(),
            stationeryId: v.nullish(v.string()),
            status: v.picklist(['draft', 'private', 'sent']),
            revoked: v.boolean(),
            createdAt: TIMESTAMP_SCHEMA,
            updatedAt: TIMESTAMP_SCHEMA,
            pendingSend: v.nullish(PENDING_SEND_SCHEMA),
            remoteId: v.nullish(v.string()),
            shareKey: v.nullish(v.string()),
            ownerId: v.nullish(v.string()),
            ownerEmail: v.nullish(v.string()),
            sentAt: v.nullish(TIMESTAMP_SCHEMA),
            expiresAt: v.nullish(TIMESTAMP_SCHEMA),
            openCount: v.nullish(v.number()),
        }),
        v.check(hasLinkIfSent),
    ),
    migrations: [],
};
