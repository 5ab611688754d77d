/** Resolves with the text of the QR code in `pixels`, as ZXing reads it, or with null. NodeEnvironment provides ZXing. */
export async function readQrCode({ data, width, height }) {
    const imageData = { data: new Uint8ClampedArray(data), width, height };
    const [barcode] = await globalThis.readBarcodes(imageData, { formats: ['QRCode'] });
    return barcode?.text ?? null;
}
