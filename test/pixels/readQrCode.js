// NodeEnvironment provides ZXing.
async function readFirstCode(input) {
    const [barcode] = await globalThis.readBarcodes(input, { formats: ['QRCode'] });
    return barcode?.text ?? null;
}

/** Resolves with the text of the QR code in RGBA pixels, or with null. */
export function readQrCode({ data, width, height }) {
    return readFirstCode({ data: new Uint8ClampedArray(data), width, height });
}

/** Resolves with the text of the QR code in the JPEG or PNG file `bytes`, or with null. */
export function readQrCodeFile(bytes) {
    return readFirstCode(new Blob([bytes]));
}
