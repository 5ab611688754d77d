import { AppError } from '~/errors/AppError';
import { concatenateBytes } from '~/global/concatenateBytes';
import { getPlainText, parseLetterContent } from '~/letters/document';

import { LETTER_RECORD } from './letterRecord';
import { addSchemaVersion, migrateRecord } from './records';

/*
 * A backup file of version 1:
 *   "DECKLEBK" | version (1 byte) | salt (16) | nonce (12) | AES-256-GCM output and tag | SHA-256 of all before it (32)
 * The first four fields are the cipher's additional data. The key is PBKDF2-HMAC-SHA-256 of the NFKC passphrase. The
 * plaintext is one letter record per line as UTF-8 JSON. The checksum only tells damage from a wrong passphrase.
 */
const SIGNATURE = new TextEncoder().encode('DECKLEBK');
const FORMAT_VERSION = 1;
const SALT_SIZE_BYTES = 16;
const NONCE_SIZE_BYTES = 12;
const CHECKSUM_SIZE_BYTES = 32;
const SALT_OFFSET = SIGNATURE.length + 1;
const NONCE_OFFSET = SALT_OFFSET + SALT_SIZE_BYTES;
const HEADER_SIZE_BYTES = NONCE_OFFSET + NONCE_SIZE_BYTES;
const PBKDF2_ITERATION_COUNT = 600_000;
const KEY_SIZE_BITS = 256;
const LINE_FEED = 0x0a;

export const MAX_BACKUP_SIZE_MB = 100;
export const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MB * 1024 * 1024;

async function computeChecksum(crypto, bytes) {
    return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
}

async function deriveCipher({ subtle }, passphrase, header) {
    const passphraseBytes = new TextEncoder().encode(passphrase.normalize('NFKC'));
    const passphraseKey = await subtle.importKey('raw', passphraseBytes, { name: 'PBKDF2' }, false, ['deriveBits']);
    const salt = header.slice(SALT_OFFSET, NONCE_OFFSET);
    const derivation = { name: 'PBKDF2', hash: 'SHA-256', salt, iterations: PBKDF2_ITERATION_COUNT };
    const keyBytes = await subtle.deriveBits(derivation, passphraseKey, KEY_SIZE_BITS);

    return {
        algorithm: { name: 'AES-GCM', iv: header.slice(NONCE_OFFSET), additionalData: header },
        key: await subtle.importKey('raw', keyBytes, { name: 'AES-GCM' }, false, ['encrypt', 'decrypt']),
    };
}

// plainText is derived from the pages. A pendingSend stays on its device, or an edit elsewhere would delete that upload.
function encodeLetter(letter) {
    const record = { ...addSchemaVersion(LETTER_RECORD, letter), plainText: undefined, pendingSend: undefined };
    return new TextEncoder().encode(`${JSON.stringify(record)}\n`);
}

function parseLine(lineBytes) {
    try {
        const record = JSON.parse(new TextDecoder().decode(lineBytes));
        const letter = migrateRecord(LETTER_RECORD, { ...record, plainText: '' });
        return letter && { ...letter, plainText: getPlainText(parseLetterContent(letter).pages) };
    } catch {
        return null;
    }
}

// Lines are decoded one at a time, because the TextDecoder on a phone is JavaScript that holds an array of its input.
function decodeLetters(plaintext) {
    const letters = [];
    let lineStart = 0;
    for (let lineEnd = plaintext.indexOf(LINE_FEED); lineEnd !== -1; lineEnd = plaintext.indexOf(LINE_FEED, lineStart)) {
        letters.push(parseLine(plaintext.slice(lineStart, lineEnd)));
        lineStart = lineEnd + 1;
    }
    if (letters.includes(null)) {
        // The plaintext is authenticated, so the record is intact and has a schema that this version does not know.
        throw new AppError('backup-too-new', `record at index ${letters.indexOf(null)} has an unknown schema`);
    }
    return letters;
}

/** Returns the bytes of a backup file that holds `letters`. Rejects with 'backup-too-large' past the restore limit. */
export async function encryptBackup(crypto, letters, passphrase) {
    const header = concatenateBytes([
        SIGNATURE,
        [FORMAT_VERSION],
        crypto.getRandomBytes(SALT_SIZE_BYTES + NONCE_SIZE_BYTES),
    ]);
    const { algorithm, key } = await deriveCipher(crypto, passphrase, header);
    const cipherOutput = await crypto.subtle.encrypt(algorithm, key, concatenateBytes(letters.map(encodeLetter)));
    const body = concatenateBytes([header, new Uint8Array(cipherOutput)]);

    const sizeBytes = body.length + CHECKSUM_SIZE_BYTES;
    if (sizeBytes > MAX_BACKUP_SIZE_BYTES) {
        throw new AppError(
            'backup-too-large',
            `sizeBytes ${sizeBytes} exceeds MAX_BACKUP_SIZE_BYTES ${MAX_BACKUP_SIZE_BYTES}`,
        );
    }
    return concatenateBytes([body, await computeChecksum(crypto, body)]);
}

/** Checks a file without its passphrase. Rejects with 'not-a-backup', 'backup-too-new' or 'backup-damaged'. */
export async function verifyBackup(crypto, bytes) {
    if (!SIGNATURE.every((byte, index) => bytes[index] === byte)) {
        throw new AppError('not-a-backup', 'file does not start with SIGNATURE');
    }
    const version = bytes[SIGNATURE.length];
    if (version > FORMAT_VERSION) {
        throw new AppError('backup-too-new', `version ${version} exceeds FORMAT_VERSION ${FORMAT_VERSION}`);
    }
    const isIntact =
        bytes.length > HEADER_SIZE_BYTES + CHECKSUM_SIZE_BYTES &&
        crypto.areBytesEqual(
            await computeChecksum(crypto, bytes.slice(0, -CHECKSUM_SIZE_BYTES)),
            bytes.slice(-CHECKSUM_SIZE_BYTES),
        );
    if (!isIntact) {
        throw new AppError('backup-damaged', `checksum does not match the file of length ${bytes.length}`);
    }
}

/** Returns every letter of a backup file. Rejects like verifyBackup, or with 'wrong-passphrase'. */
export async function decryptBackup(crypto, bytes, passphrase) {
    await verifyBackup(crypto, bytes);
    const { algorithm, key } = await deriveCipher(crypto, passphrase, bytes.slice(0, HEADER_SIZE_BYTES));
    const cipherOutput = bytes.slice(HEADER_SIZE_BYTES, -CHECKSUM_SIZE_BYTES);
    const plaintext = await crypto.subtle.decrypt(algorithm, key, cipherOutput).catch(cause => {
        throw new AppError('wrong-passphrase', 'authentication tag does not match the derived key', { cause });
    });
    return decodeLetters(new Uint8Array(plaintext));
}
