/** Creates the crypto service on the browser's WebCrypto. */
export function createBrowserCrypto() {
    return {
        subtle: crypto.subtle,
        getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
        createUuid: () => crypto.randomUUID(),
        encodeBase64: bytes => bytes.toBase64(),
        decodeBase64: text => Uint8Array.fromBase64(text),
        encodeBase64Url: bytes => bytes.toBase64({ alphabet: 'base64url', omitPadding: true }),
        decodeBase64Url: text => Uint8Array.fromBase64(text, { alphabet: 'base64url' }),
        areBytesEqual: (first, second) => first.toHex() === second.toHex(),
    };
}
