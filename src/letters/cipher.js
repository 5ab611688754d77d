import { AppError } from '~/errors/AppError';

import { parseLetterContent } from './document';

const ALGORITHM = 'AES-GCM';
const KEY_SIZE_BYTES = 32;
const NONCE_SIZE_BYTES = 12;
const TAG_SIZE_BYTES = 16;
const MAX_CIPHERTEXT_LENGTH = 524_288;

/** The largest plaintext whose base64 ciphertext, tag included, fits in MAX_CIPHERTEXT_LENGTH characters. */
export const MAX_PLAINTEXT_SIZE_BYTES = (MAX_CIPHERTEXT_LENGTH / 4) * 3 - TAG_SIZE_BYTES;

/** Returns the wire-format fields of `letter` as UTF-8 JSON. */
export function encodePlaintext(letter) {
    return new TextEncoder().encode(JSON.stringify(parseLetterContent(letter)));
}

/** Encrypts `letter` under a new key and nonce, and returns `{ shareKey, nonce, ciphertext }` in standard base64. */
export async function encryptLetter(crypto, letter) {
    const plaintext = encodePlaintext(letter);
    if (plaintext.length > MAX_PLAINTEXT_SIZE_BYTES) {
        throw new AppError(
            'letter-too-large',
            `plaintext size ${plaintext.length} exceeds MAX_PLAINTEXT_SIZE_BYTES ${MAX_PLAINTEXT_SIZE_BYTES}`,
        );
    }

    const keyBytes = crypto.getRandomBytes(KEY_SIZE_BYTES);
    const nonceBytes = crypto.getRandomBytes(NONCE_SIZE_BYTES);
    const cryptoKey = await crypto.subtle.importKey('raw', keyBytes, { name: ALGORITHM }, false, ['encrypt']);
    const cipherOutput = await crypto.subtle.encrypt({ name: ALGORITHM, iv: nonceBytes }, cryptoKey, plaintext);

    return {
        shareKey: crypto.encodeBase64(keyBytes),
        nonce: crypto.encodeBase64(nonceBytes),
        ciphertext: crypto.encodeBase64(new Uint8Array(cipherOutput)),
    };
}

// The last character of a key has two unused bits, so four strings decode to the same bytes. Only one is accepted.
function decodeLinkKey(crypto, linkKey) {
    const keyBytes = crypto.decodeBase64Url(linkKey);
    if (keyBytes.length !== KEY_SIZE_BYTES || crypto.encodeBase64Url(keyBytes) !== linkKey) {
        throw new Error(`linkKey is not the canonical base64url of ${KEY_SIZE_BYTES} bytes`);
    }
    return keyBytes;
}

/** Returns the whole validated content of a shared letter, or rejects with the code 'decryption-failed'. */
export async function decryptLetter(crypto, { ciphertext, nonce }, linkKey) {
    try {
        const keyBytes = decodeLinkKey(crypto, linkKey);
        const cryptoKey = await crypto.subtle.importKey('raw', keyBytes, { name: ALGORITHM }, false, ['decrypt']);
        const algorithm = { name: ALGORITHM, iv: crypto.decodeBase64(nonce) };
        const plaintext = await crypto.subtle.decrypt(algorithm, cryptoKey, crypto.decodeBase64(ciphertext));
        return parseLetterContent(JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(new Uint8Array(plaintext))));
    } catch (error) {
        // The cause is left out, because a JSON.parse message quotes the plaintext.
        throw new AppError('decryption-failed', `ciphertext did not decrypt to a valid letter (${error.name})`);
    }
}
