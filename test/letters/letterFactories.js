import { randomUUID } from 'node:crypto';

import { getPlainText } from '~/letters/document';
import { KEPT_LETTER_RECORD } from '~/storage/keptLetterRecord';
import { LETTER_RECORD } from '~/storage/letterRecord';
import { writeRecords } from '~/storage/records';

import { TEST_ACCOUNT } from '../services/createMemoryBackendServices';
import { createLetterContent } from './contentFactories';

const CREATED_AT = '2026-03-14T12:00:00.000Z';

/** Returns the record of a valid draft. */
export function createTestLetter(overrides) {
    const letter = {
        id: randomUUID(),
        ...createLetterContent(),
        status: 'draft',
        revoked: false,
        createdAt: CREATED_AT,
        updatedAt: CREATED_AT,
        ...overrides,
    };
    return { ...letter, plainText: getPlainText(letter.pages) };
}

/** Returns the record of a letter that TEST_ACCOUNT has sent. */
export function createSentLetter(overrides) {
    return createTestLetter({
        status: 'sent',
        remoteId: randomUUID().slice(0, 22),
        shareKey: Buffer.alloc(32, 251).toString('base64'),
        ownerId: TEST_ACCOUNT.uid,
        ownerEmail: TEST_ACCOUNT.email,
        sentAt: CREATED_AT,
        expiresAt: null,
        openCount: 0,
        ...overrides,
    });
}

/** Returns the in-memory server's document for a sent letter. Its ciphertext does not decrypt. */
export function createServerDocument({ ownerId, envelopeId, paletteId, sentAt, revoked, openCount, expiresAt, opensAt }) {
    const content = { ciphertext: 'AAAA', nonce: 'AAAA', envelopeId, paletteId };
    return { ...content, ownerId, createdAt: sentAt, revoked, openCount, expiresAt, opensAt };
}

/** Stores `letters` on the device of `services`, and a document for each sent one on its in-memory server. */
export async function storeLetters({ keyValueStore, server }, letters) {
    await writeRecords(
        keyValueStore,
        letters.map(record => ({ recordType: LETTER_RECORD, record })),
    );
    for (const letter of letters.filter(({ status }) => status === 'sent')) {
        server.letters.set(letter.remoteId, createServerDocument(letter));
    }
}

/** Stores a kept letter with the content `overrides` on the device of `services`, and returns its record. */
export async function storeKeptLetter({ keyValueStore }, overrides) {
    const content = createLetterContent({ canKeep: true, ...overrides });
    const record = {
        id: randomUUID().slice(0, 22),
        openedAt: CREATED_AT,
        ...content,
        plainText: getPlainText(content.pages),
    };
    await writeRecords(keyValueStore, [{ recordType: KEPT_LETTER_RECORD, record }]);
    return record;
}
