import { AppError } from '~/errors/AppError';
import { concatenateBytes } from '~/global/concatenateBytes';
import { deriveKeyBytes } from '~/letters/keyDerivation';

import { decodeRecords, encodeRecords } from './backupRecords';

/*
 * A backup file of version 1:
 *   "DECKLEBK" | version (1 byte) | salt (16) | nonce (12) | AES-256-GCM output and tag | SHA-256 of all before it (32)
 * The first four fields are the cipher's additional data. The key is PBKDF2-HMAC-SHA-256 of the NFKC passphrase. The
 * plaintext is described in backupRecords.js. The checksum only distinguishes corruption from a wrong passphrase.
 */
const SIGNATURE = new TextEncoder().encode('DECKLEBK');
const FORMAT_VERSION = 1;
const SALT_SIZE_BYTES = 16;
const NONCE_SIZE_BYTES = 12;
const TAG_SIZE_BYTES = 16;
const CHECKSUM_SIZE_BYTES = 32;
const SALT_OFFSET = SIGNATURE.length + 1;
const NONCE_OFFSET = SALT_OFFSET + SALT_SIZE_BYTES;
const HEADER_SIZE_BYTES = NONCE_OFFSET + NONCE_SIZE_BYTES;

export const MAX_BACKUP_SIZE_MB = 100;
export const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MB * 1024 * 1024;
const MAX_PLAINTEXT_SIZE_BYTES = MAX_BACKUP_SIZE_BYTES - HEADER_SIZE_BYTES - TAG_SIZE_BYTES - CHECKSUM_SIZE_BYTES;

async function computeChecksum(crypto, bytes) {
    return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
}

async function deriveCipher(crypto, passphrase, header) {
    const keyBytes = await deriveKeyBytes(crypto, passphrase.normalize('NFKC'), header.slice(SALT_OFFSET, NONCE_OFFSET));

    return {
        algorithm: { name: 'AES-GCM', iv: header.slice(NONCE_OFFSET), additionalData: header },
        key: await crypto.subtle.importKey('raw', keyBytes, { name: 'AES-GCM' }, false, ['encrypt', 'decrypt']),
    };
}

/** Returns the bytes of a backup file that holds `recordsByKind`. Rejects with 'backup-too-large' before it encrypts. */
export async function encryptBackup(crypto, recordsByKind, passphrase, signal) {
    const plaintext = await encodeRecords(recordsByKind, { maxSizeBytes: MAX_PLAINTEXT_SIZE_BYTES, signal });
    const header = concatenateBytes([
        SIGNATURE,
        [FORMAT_VERSION],
        crypto.getRandomBytes(SALT_SIZE_BYTES + NONCE_SIZE_BYTES),
    ]);
    const { algorithm, key } = await deriveCipher(crypto, passphrase, header);
    const cipherOutput = await crypto.subtle.encrypt(algorithm, key, plaintext);
    const body = concatenateBytes([header, new Uint8Array(cipherOutput)]);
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
    const hasValidChecksum =
        bytes.length > HEADER_SIZE_BYTES + CHECKSUM_SIZE_BYTES &&
        crypto.areBytesEqual(
            await computeChecksum(crypto, bytes.slice(0, -CHECKSUM_SIZE_BYTES)),
            bytes.slice(-CHECKSUM_SIZE_BYTES),
        );
    if (!hasValidChecksum) {
        throw new AppError('backup-damaged', `checksum does not match the file of length ${bytes.length}`);
    }
}

/** Returns the records of a backup file as decodeRecords does. Also rejects like verifyBackup, or with 'wrong-passphrase'. */
export async function decryptBackup(crypto, bytes, passphrase, signal) {
    await verifyBackup(crypto, bytes);
    const { algorithm, key } = await deriveCipher(crypto, passphrase, bytes.slice(0, HEADER_SIZE_BYTES));
    const cipherOutput = bytes.slice(HEADER_SIZE_BYTES, -CHECKSUM_SIZE_BYTES);
    const plaintext = await crypto.subtle.decrypt(algorithm, key, cipherOutput).catch(cause => {
        throw new AppError('wrong-passphrase', 'authentication tag does not match the derived key', { cause });
    });
    return decodeRecords(new Uint8Array(plaintext), signal);
}
