const PBKDF2_ITERATION_COUNT = 600_000;
const KEY_SIZE_BITS = 256;

/** Returns the 32 key bytes that PBKDF2-HMAC-SHA-256 derives from the UTF-8 of `secret` and the bytes of `salt`. */
export async function deriveKeyBytes({ subtle }, secret, salt) {
    const baseKey = await subtle.importKey('raw', new TextEncoder().encode(secret), { name: 'PBKDF2' }, false, [
        'deriveBits',
    ]);
    const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt, iterations: PBKDF2_ITERATION_COUNT };
    return new Uint8Array(await subtle.deriveBits(algorithm, baseKey, KEY_SIZE_BITS));
}
