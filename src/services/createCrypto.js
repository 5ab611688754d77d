import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { getRandomValues, randomUUID, subtle, timingSafeEqual } from 'react-native-quick-crypto';

/** Creates the crypto service on native OpenSSL and simdutf. */
export function createCrypto() {
    return {
        subtle,
        getRandomBytes: byteCount => getRandomValues(new Uint8Array(byteCount)),
        createUuid: () => randomUUID(),
        encodeBase64: bytes => fromByteArray(bytes),
        decodeBase64: text => toByteArray(text),
        // The URL-safe encoding has no padding, and the decoder accepts both alphabets.
        encodeBase64Url: bytes => fromByteArray(bytes, true),
        decodeBase64Url: text => toByteArray(text),
        // timingSafeEqual throws for unequal lengths.
        areBytesEqual: (first, second) => first.length === second.length && timingSafeEqual(first, second),
    };
}
