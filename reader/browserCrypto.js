import { convertToBase64Url } from '~/letters/link';

function decodeBase64(text) {
    const binary = atob(text);
    return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
}

/** The part of the app's crypto service that decryptLetter uses. `subtle` is undefined outside a secure context. */
export const browserCrypto = {
    subtle: crypto.subtle,
    decodeBase64,
    decodeBase64Url: text => decodeBase64(text.replaceAll('-', '+').replaceAll('_', '/')),
    encodeBase64Url: bytes => convertToBase64Url(btoa(String.fromCharCode(...bytes))),
};
