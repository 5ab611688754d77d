import decodeQrCode from 'jsqr';

/** Returns the text of the QR code in `pixels`, as jsQR reads it, or null. */
export function readQrCode({ data, width, height }) {
    return decodeQrCode(new Uint8ClampedArray(data), width, height)?.data ?? null;
}
