import { createPage } from '../../../test/letters/contentFactories';
import { createSentLetter, createTestLetter } from '../../../test/letters/letterFactories';
import { decodeRecords, encodeRecords } from '../backupRecords';
import { createDeliveryRequest } from '../deliveryRequestRecord';

const letter = createTestLetter();

afterEach(() => jest.restoreAllMocks());

function createLine(changes) {
    return JSON.stringify({ ...letter, plainText: undefined, schemaVersion: 1, ...changes });
}

function decodeText(text) {
    return decodeRecords(new TextEncoder().encode(text));
}

async function encodeAndDecode(recordsByKind) {
    return (await decodeRecords(await encodeRecords(recordsByKind, { maxSizeBytes: Infinity }))).recordsByKind;
}

test('letters and delivery requests are decoded as they were encoded', async () => {
    const sentLetter = createSentLetter();
    const recordsByKind = { letter: [letter, sentLetter], deliveryRequest: [createDeliveryRequest('revoke', sentLetter)] };

    expect(await encodeAndDecode(recordsByKind)).toMatchObject(recordsByKind);
});

test('lines that span several batches are all decoded', async () => {
    const letters = Array.from({ length: 8 }, () => createTestLetter({ pages: [createPage('a'.repeat(300_000))] }));

    expect((await encodeAndDecode({ letter: letters })).letter.map(({ id }) => id)).toEqual(letters.map(({ id }) => id));
});

test('an unconfirmed upload is omitted', async () => {
    const recordsByKind = await encodeAndDecode({ letter: [{ ...letter, pendingSend: { remoteId: 'upload' } }] });

    expect(recordsByKind.letter[0]).not.toHaveProperty('pendingSend');
});

test('encoding stops at the first record past maxSizeBytes', async () => {
    const encodeSpy = jest.spyOn(TextEncoder.prototype, 'encode');

    const request = encodeRecords({ letter: Array(100).fill(letter) }, { maxSizeBytes: 2.5 * createLine().length });

    await expect(request).rejects.toMatchObject({ code: 'backup-too-large' });
    expect(encodeSpy).toHaveBeenCalledTimes(3);
});

test.each([
    ['text that is not JSON', createLine().slice(1)],
    ['a short value', 'null'],
    ['a letter without pages', createLine({ pages: [] })],
    ['a letter with an invalid time', createLine({ updatedAt: 'yesterday' })],
    ['a letter over the record size limit', createLine({ pages: [createPage('a'.repeat(1_000_000))] })],
    ['a newer schemaVersion', createLine({ schemaVersion: 99 })],
    ['an unknown kind', createLine({ kind: 'entitlement' })],
])('a line with %s is skipped and counted', async (_, line) => {
    const { recordsByKind, skippedCount } = await decodeText(`${createLine()}\n${line}\n${createLine({ id: 'last' })}\n`);

    expect([recordsByKind.letter.map(({ id }) => id), skippedCount]).toEqual([[letter.id, 'last'], 1]);
});

test("records that all have a newer schemaVersion reject as 'backup-too-new'", async () => {
    await expect(decodeText(`${createLine({ schemaVersion: 99 })}\n`)).rejects.toMatchObject({ code: 'backup-too-new' });
});

test("a million line feeds reject as 'backup-empty' without decoding a line", async () => {
    const decodeSpy = jest.spyOn(TextDecoder.prototype, 'decode');

    await expect(decodeText('\n'.repeat(1_000_000))).rejects.toMatchObject({ code: 'backup-empty' });
    expect(decodeSpy).not.toHaveBeenCalled();
});
