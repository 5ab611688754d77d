import * as v from 'valibot';

import { arePagesValid } from '~/letters/document';

import { createRecordSchema, TIMESTAMP_SCHEMA } from './schemas';

const PENDING_SEND_SCHEMA = v.object({
    remoteId: v.string(),
    ownerId: v.string(),
    shareKey: v.string(),
    nonce: v.string(),
    ciphertext: v.string(),
    expiresAt: v.nullish(TIMESTAMP_SCHEMA),
});

function hasLinkIfSent({ status, remoteId, shareKey }) {
    return status !== 'sent' || Boolean(remoteId && shareKey);
}

/** The fields that a written letter and a kept one have in common. */
export const LETTER_CONTENT_SCHEMAS = {
    title: v.string(),
    pages: v.custom(arePagesValid),
    plainText: v.string(),
    envelopeId: v.string(),
    paletteId: v.string(),
    stationeryId: v.nullish(v.string()),
    to: v.optional(v.string()),
    from: v.optional(v.string()),
};

/** A letter written on this device. ~/letters/sendOptions and ~/letters/delivery set the fields after `updatedAt`. */
export const LETTER_RECORD = {
    kind: 'letter',
    schema: v.pipe(
        createRecordSchema({
            ...LETTER_CONTENT_SCHEMAS,
            status: v.picklist(['draft', 'private', 'sent']),
            sourceLetterId: v.optional(v.string()),
            revoked: v.boolean(),
            createdAt: TIMESTAMP_SCHEMA,
            updatedAt: TIMESTAMP_SCHEMA,
            canKeep: v.optional(v.boolean()),
            expiryDays: v.nullish(v.number()),
            opensAt: v.nullish(TIMESTAMP_SCHEMA),
            hasPassword: v.optional(v.boolean()),
            passwordHint: v.optional(v.string()),
            pendingSend: v.nullish(PENDING_SEND_SCHEMA),
            remoteId: v.nullish(v.string()),
            shareKey: v.nullish(v.string()),
            ownerId: v.nullish(v.string()),
            ownerEmail: v.nullish(v.string()),
            sentAt: v.nullish(TIMESTAMP_SCHEMA),
            expiresAt: v.nullish(TIMESTAMP_SCHEMA),
            expired: v.optional(v.boolean()),
            openCount: v.nullish(v.number()),
            isOpenCountFinal: v.optional(v.boolean()),
        }),
        v.check(hasLinkIfSent),
    ),
    migrations: [],
};
