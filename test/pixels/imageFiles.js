import { crc32, deflateSync } from 'node:zlib';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

function encodeUint32(value) {
    const buffer = Buffer.alloc(4);
    buffer.writeUInt32BE(value);
    return buffer;
}

function createPngChunk(type, data) {
    const body = Buffer.concat([Buffer.from(type), data]);
    return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/** Creates the start of a 1-bit indexed PNG file, which declares a size and holds no pixels. */
export function createPngHeader({ width, height }) {
    const header = Buffer.concat([encodeUint32(width), encodeUint32(height), Buffer.of(1, 3, 0, 0, 0)]);
    return new Uint8Array(Buffer.concat([PNG_SIGNATURE, createPngChunk('IHDR', header)]));
}

/** Creates a black PNG file without rendering it, which is quick at any size. */
export function createBlackPng({ width, height }) {
    const rows = Buffer.alloc((1 + Math.ceil(width / 8)) * height);
    const chunks = [
        createPngChunk('PLTE', Buffer.of(0, 0, 0)),
        createPngChunk('IDAT', deflateSync(rows)),
        createPngChunk('IEND', Buffer.alloc(0)),
    ];
    return new Uint8Array(Buffer.concat([createPngHeader({ width, height }), ...chunks]));
}

/** Returns a copy of a JPEG file with an EXIF segment that holds only `orientation`, from 1 to 8. */
export function addExifOrientation(jpegBytes, orientation) {
    const segmentHeader = 'ffe1 0022 457869660000';
    const tiffHeader = '4d4d 002a 00000008';
    const directory = `0001 0112 0003 00000001 000${orientation}0000 00000000`;
    const segment = Buffer.from((segmentHeader + tiffHeader + directory).replaceAll(' ', ''), 'hex');
    return new Uint8Array(Buffer.concat([jpegBytes.subarray(0, 2), segment, jpegBytes.subarray(2)]));
}
