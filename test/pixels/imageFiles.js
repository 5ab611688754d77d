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

/** Creates a GIF file whose header declares 1 × 1 px and whose frame, after a comment, has the given size. */
export function createOversizedFrameGif({ width, height, commentBlockCount = 0 }) {
    const header = Buffer.from('474946383961 0100 0100 800000 000000ffffff 21fe'.replaceAll(' ', ''), 'hex');
    const commentBlocks = Buffer.alloc(commentBlockCount * 256, 0xff);
    const frame = Buffer.from('00 2c 0000 0000 0000 0000 00 02 024401 00 3b'.replaceAll(' ', ''), 'hex');
    frame.writeUInt16LE(width, 6);
    frame.writeUInt16LE(height, 8);
    return new Uint8Array(Buffer.concat([header, commentBlocks, frame]));
}
