const ALGORITHM = 'AES-GCM';
const NONCE_SIZE_BYTES = 12;

export const KEY_SIZE_BYTES = 32;
export const TAG_SIZE_BYTES = 16;

/** Returns `value` as UTF-8 JSON. */
export function encodeJson(value) {
    return new TextEncoder().encode(JSON.stringify(value));
}

/** Parses UTF-8 JSON, and throws for an invalid byte sequence. */
export function decodeJson(bytes) {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
}

/** Encrypts `plaintext` under `keyBytes` and a new nonce, and returns `{ nonce, ciphertext }` in standard base64. */
export async function encryptBytes(crypto, keyBytes, plaintext) {
    const nonceBytes = crypto.getRandomBytes(NONCE_SIZE_BYTES);
    const cryptoKey = await crypto.subtle.importKey('raw', keyBytes, { name: ALGORITHM }, false, ['encrypt']);
    const cipherOutput = await crypto.subtle.encrypt({ name: ALGORITHM, iv: nonceBytes }, cryptoKey, plaintext);
    return { nonce: crypto.encodeBase64(nonceBytes), ciphertext: crypto.encodeBase64(new Uint8Array(cipherOutput)) };
}

/** Reverses encryptBytes. Rejects when the authentication tag does not match `keyBytes`. */
export async function decryptBytes(crypto, keyBytes, { nonce, ciphertext }) {
    const cryptoKey = await crypto.subtle.importKey('raw', keyBytes, { name: ALGORITHM }, false, ['decrypt']);
    const algorithm = { name: ALGORITHM, iv: crypto.decodeBase64(nonce) };
    return new Uint8Array(await crypto.subtle.decrypt(algorithm, cryptoKey, crypto.decodeBase64(ciphertext)));
}
