import { randomBytes, randomUUID, timingSafeEqual, webcrypto } from 'node:crypto';

/** Creates the crypto service on Node's WebCrypto. */
export function createNodeCrypto() {
    return {
        subtle: webcrypto.subtle,
        getRandomBytes: byteCount => new Uint8Array(randomBytes(byteCount)),
        createUuid: () => randomUUID(),
        encodeBase64: bytes => Buffer.from(bytes).toString('base64'),
        decodeBase64: text => new Uint8Array(Buffer.from(text, 'base64')),
        encodeBase64Url: bytes => Buffer.from(bytes).toString('base64url'),
        decodeBase64Url: text => new Uint8Array(Buffer.from(text, 'base64url')),
        areBytesEqual: (first, second) => first.length === second.length && timingSafeEqual(first, second),
    };
}
