import { createDecipheriv, createHash, pbkdf2Sync } from 'node:crypto';

import { createPage } from '../../../test/letters/contentFactories';
import { createSentLetter, createTestLetter } from '../../../test/letters/letterFactories';
import { createNodeCrypto } from '../../../test/services/createNodeCrypto';
import { decryptBackup, encryptBackup } from '../letterBackup';

const crypto = createNodeCrypto();
const PASSPHRASE = 'café by the harbour';

describe('the backup file', () => {
    const letters = [createSentLetter(), createTestLetter({ pages: [createPage('你好\n👨‍👩‍👧', 'שלום')] })];
    let bytes;

    beforeAll(async () => {
        bytes = await encryptBackup(crypto, { letter: letters }, PASSPHRASE);
    });

    function replaceByte(index, value) {
        return bytes.map((byte, byteIndex) => (byteIndex === index ? value : byte));
    }

    function replaceChecksum(fileBytes) {
        const body = fileBytes.slice(0, -32);
        return new Uint8Array([...body, ...createHash('sha256').update(body).digest()]);
    }

    test('returns every letter with its share key', async () => {
        expect((await decryptBackup(crypto, bytes, PASSPHRASE)).recordsByKind.letter).toMatchObject(letters);
    });

    test('decrypts with the passphrase in another Unicode form', async () => {
        const { recordsByKind } = await decryptBackup(crypto, bytes, PASSPHRASE.normalize('NFD'));

        expect(recordsByKind.letter).toHaveLength(letters.length);
    });

    test("decrypts with Node's own PBKDF2 and AES-GCM at the documented offsets", () => {
        const key = pbkdf2Sync(PASSPHRASE, bytes.slice(9, 25), 600_000, 32, 'sha256');
        const decipher = createDecipheriv('aes-256-gcm', key, bytes.slice(25, 37));
        decipher.setAAD(bytes.slice(0, 37)).setAuthTag(bytes.slice(-48, -32));

        const plaintext = Buffer.concat([decipher.update(bytes.slice(37, -48)), decipher.final()]).toString();

        expect(JSON.parse(plaintext.split('\n')[0])).toMatchObject({ shareKey: letters[0].shareKey, schemaVersion: 1 });
    });

    test('rejects a wrong passphrase', async () => {
        await expect(decryptBackup(crypto, bytes, 'another passphrase')).rejects.toMatchObject({ code: 'wrong-passphrase' });
    });

    test.each([
        ['an empty file', 'not-a-backup', () => new Uint8Array()],
        ['another file type', 'not-a-backup', () => new TextEncoder().encode('%PDF-1.7 and more')],
        ['a file truncated inside its header', 'backup-damaged', () => bytes.slice(0, 8)],
        ['a file without its last byte', 'backup-damaged', () => bytes.slice(0, -1)],
        ['a changed byte', 'backup-damaged', () => replaceByte(60, bytes[60] ^ 1)],
        [
            'a changed byte under a matching checksum',
            'wrong-passphrase',
            () => replaceChecksum(replaceByte(60, bytes[60] ^ 1)),
        ],
        ['a newer file version', 'backup-too-new', () => replaceByte(8, 2)],
    ])('rejects %s as %s', async (_, code, createBytes) => {
        await expect(decryptBackup(crypto, createBytes(), PASSPHRASE)).rejects.toMatchObject({ code });
    });
});
