import { decryptLetter, encryptLetter } from '~/letters/cipher';
import { createSharedLetterId } from '~/letters/id';
import { deriveKeyBytes } from '~/letters/keyDerivation';
import { decryptBackup, encryptBackup } from '~/storage/letterBackup';
import { createTicketSignature } from '~/tickets/signature';

import { assertEqual, assertRejects } from '../assertions';
// The expected values come from Node's crypto module.
import VECTORS from '../fixtures/cryptoVectors.json';

const UUID_PATTERN = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;

async function checkLetterVector({ crypto }) {
    const { title } = await decryptLetter(crypto, VECTORS.letter, VECTORS.letter.linkKey);
    assertEqual('title', title, VECTORS.letter.expectedTitle);
}

async function checkAlteredTag({ crypto }) {
    const cipherOutput = crypto.decodeBase64(VECTORS.letter.ciphertext);
    cipherOutput[cipherOutput.length - 1] ^= 1;
    const alteredLetter = { ...VECTORS.letter, ciphertext: crypto.encodeBase64(cipherOutput) };
    await assertRejects(decryptLetter(crypto, alteredLetter, VECTORS.letter.linkKey), 'decryption-failed');
}

async function checkLetterRoundTrip({ crypto }) {
    const letter = await decryptLetter(crypto, VECTORS.letter, VECTORS.letter.linkKey);
    const encryptedLetter = await encryptLetter(crypto, letter);
    const linkKey = crypto.encodeBase64Url(crypto.decodeBase64(encryptedLetter.shareKey));
    assertEqual('letter', await decryptLetter(crypto, encryptedLetter, linkKey), letter);
}

async function checkLetterId({ crypto }) {
    assertEqual('id', await createSharedLetterId(crypto, VECTORS.letterId), VECTORS.letterId.expectedId);
}

async function checkTicketSignature({ crypto }) {
    const { secret, fields, expectedSignature } = VECTORS.ticket;
    assertEqual('signature', await createTicketSignature(crypto, crypto.decodeBase64(secret), fields), expectedSignature);
}

async function checkKeyDerivation({ crypto }) {
    const { passphrase, salt, expectedKey } = VECTORS.pbkdf2;
    const keyBytes = await deriveKeyBytes(crypto, passphrase, crypto.decodeBase64(salt));

    assertEqual('key', crypto.encodeBase64(new Uint8Array(keyBytes)), expectedKey);
}

async function checkBackupRoundTrip({ crypto }) {
    const { passphrase } = VECTORS.pbkdf2;
    const content = await decryptLetter(crypto, VECTORS.letter, VECTORS.letter.linkKey);
    const createdAt = new Date().toISOString();
    const letter = { ...content, id: 'deviceCheck', status: 'draft', revoked: false, createdAt, updatedAt: createdAt };

    const bytes = await encryptBackup(crypto, { letter: [letter] }, passphrase);
    const [restoredLetter] = (await decryptBackup(crypto, bytes, passphrase)).recordsByKind.letter;

    assertEqual('pages', restoredLetter.pages, letter.pages);
}

function checkBase64({ crypto }) {
    const bytes = Uint8Array.of(0, 0xfb, 0xff, 0).subarray(1, 3);
    assertEqual('encoded texts', [crypto.encodeBase64(bytes), crypto.encodeBase64Url(bytes)], ['+/8=', '-_8']);
    assertEqual('decoded bytes', [...crypto.decodeBase64Url('-_8')], [...bytes]);
}

function checkByteComparison({ crypto }) {
    const compareWith = (...values) => crypto.areBytesEqual(Uint8Array.of(1, 2), Uint8Array.from(values));
    assertEqual('results', [compareWith(1, 2), compareWith(1, 3), compareWith(1)], [true, false, false]);
}

function checkRandomValues({ crypto }) {
    const keys = [crypto.getRandomBytes(32), crypto.getRandomBytes(32)].map(key => crypto.encodeBase64(key));
    assertEqual('distinct key count', new Set(keys).size, 2);
    assertEqual('UUID validity', UUID_PATTERN.test(crypto.createUuid()), true);
}

export const CRYPTO_CHECKS = [
    { title: 'A known letter decrypts', run: checkLetterVector },
    { title: 'An altered letter is rejected', run: checkAlteredTag },
    { title: 'A new letter encrypts and decrypts', run: checkLetterRoundTrip },
    { title: 'SHA-256 letter id', run: checkLetterId },
    { title: 'HMAC ticket signature', run: checkTicketSignature },
    { title: 'PBKDF2 backup and password key', run: checkKeyDerivation },
    { title: 'A new backup encrypts and decrypts', run: checkBackupRoundTrip },
    { title: 'Base64 and base64url', run: checkBase64 },
    { title: 'Byte comparison', run: checkByteComparison },
    { title: 'Random keys and UUIDs', run: checkRandomValues },
];
