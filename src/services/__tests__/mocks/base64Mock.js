// A mock of react-native-quick-base64. Like Buffer, it decodes both alphabets and does not pad URL-safe text.

export const fromByteArray = (bytes, isUrlSafe) =>
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength).toString(isUrlSafe ? 'base64url' : 'base64');
export const toByteArray = text => new Uint8Array(Buffer.from(text, 'base64'));
