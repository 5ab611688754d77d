import creationRecords from '../../../test/fixtures/version1/creationRecords.json';
import letterRecords from '../../../test/fixtures/version1/letterRecords.json';
import otherRecords from '../../../test/fixtures/version1/otherRecords.json';
import { createPage } from '../../../test/letters/contentFactories';
import { decodeRecords, encodeRecords } from '../backupRecords';
import { CREATION_RECORD } from '../creationRecord';
import { ENTITLEMENT_RECORD } from '../entitlementRecord';
import { LETTER_RECORD } from '../letterRecord';
import { migrateRecord } from '../records';
import { SIGNATURE_RECORD } from '../signatureRecord';
import { STAMP_RECORD } from '../stampRecord';
import { TICKET_STUB_RECORD } from '../ticketStubRecord';

// The fixtures hold typical records. These are the other states that version 1 wrote, as changes to a fixture.

const EMPTY_PAGE = { type: 'doc', content: [{ type: 'paragraph' }] };
const COMPLEX_TEXT = `e${'\u0301'.repeat(195_000)}`;

function createRecord({ kind }, changes) {
    const entries = Object.entries({ ...creationRecords, ...letterRecords, ...otherRecords });
    const [, fixture] = entries.find(([key]) => key.startsWith(`${kind}:`));
    return JSON.parse(JSON.stringify({ ...fixture, ...changes }));
}

describe.each([
    ['without a title or text', { status: 'draft', title: '', pages: [EMPTY_PAGE], plainText: '' }],
    ['without a stationeryId', { stationeryId: undefined }],
    ['of 20 pages', { pages: Array(20).fill(EMPTY_PAGE), plainText: '\n'.repeat(19) }],
    ['that exceeds the text limits', { pages: [createPage(COMPLEX_TEXT)], plainText: COMPLEX_TEXT }],
    ['with a title that is too long to send', { status: 'draft', title: 'a'.repeat(5000) }],
    ['of a deleted account', { revoked: true, ownerId: null, ownerEmail: null }],
    ['with an expiry', { expiresAt: '2027-01-08T23:07:22.587Z' }],
])('a letter %s', (_, changes) => {
    const letter = createRecord(LETTER_RECORD, changes);

    test('is read unchanged', () => {
        expect(migrateRecord(LETTER_RECORD, letter)).toEqual(letter);
    });

    test('is read unchanged from a backup', async () => {
        const plaintext = await encodeRecords({ letter: [letter] }, { maxSizeBytes: Infinity });

        expect((await decodeRecords(plaintext)).recordsByKind.letter).toEqual([{ ...letter, pendingSend: undefined }]);
    });
});

test.each([
    [
        'a recovered creation whose file had no size or date',
        CREATION_RECORD,
        {
            tool: 'recovered',
            sourceUris: [],
            photos: undefined,
            params: {},
            pageCount: undefined,
            extraUris: { 'id-video.mov': 'id-video.mov' },
            width: 1,
            height: 1,
            createdAt: '1970-01-01T00:00:00.000Z',
        },
    ],
    ['a creation that keeps no source photo', CREATION_RECORD, { sourceUris: [], photos: null }],
    ['a stamp without text', STAMP_RECORD, { denomination: '', displayName: null }],
    ['a typed signature', SIGNATURE_RECORD, { signatureMode: 'typed', strokes: [], signatureText: 'Dad' }],
    ['a refunded entitlement', ENTITLEMENT_RECORD, { pro: false }],
])('%s is read unchanged', (_, recordType, changes) => {
    const record = createRecord(recordType, changes);

    expect(migrateRecord(recordType, record)).toEqual(record);
});

test('a ticket stub whose optional fields are null has no check-in', () => {
    const nullFields = { seat: null, venue: null, displayName: null };
    const stub = createRecord(TICKET_STUB_RECORD, { ...nullFields, checkedInAt: null });

    expect(migrateRecord(TICKET_STUB_RECORD, stub)).toMatchObject({ ...nullFields, checkIns: [] });
});
