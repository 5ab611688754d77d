import { crc32 } from 'node:zlib';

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

/** Creates the start of an 8-bit RGB PNG file, which declares a size and holds no pixels. */
export function createPngHeader({ width, height }) {
    const header = Buffer.concat([encodeUint32(width), encodeUint32(height), Buffer.of(8, 2, 0, 0, 0)]);
    return new Uint8Array(Buffer.concat([PNG_SIGNATURE, createPngChunk('IHDR', header)]));
}

/** Returns a copy of a JPEG file with an EXIF segment that holds only `orientation`, from 1 to 8. */
export function addExifOrientation(jpegBytes, orientation) {
    const segmentHeader = 'ffe1 0022 457869660000';
    const tiffHeader = '4d4d 002a 00000008';
    const directory = `0001 0112 0003 00000001 000${orientation}0000 00000000`;
    const segment = Buffer.from((segmentHeader + tiffHeader + directory).replaceAll(' ', ''), 'hex');
    return new Uint8Array(Buffer.concat([jpegBytes.subarray(0, 2), segment, jpegBytes.subarray(2)]));
}
