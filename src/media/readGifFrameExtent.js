const SCREEN_FLAGS_OFFSET = 10;
const HEADER_SIZE_BYTES = 13;
const EXTENSION_INTRODUCER = 0x21;
const IMAGE_SEPARATOR = 0x2c;

// An extension is an introducer, a label, and sub-blocks that each start with their size. Size 0 ends it.
function skipExtension(bytes, startOffset) {
    let offset = startOffset + 2;
    while (bytes[offset] > 0) {
        offset += bytes[offset] + 1;
    }
    return offset + 1;
}

/** Returns the `{ right, bottom }` edges of a GIF's first frame, which are 0 when `bytes` ends before that frame. */
export function readGifFrameExtent(bytes) {
    const flags = bytes[SCREEN_FLAGS_OFFSET];
    const colorTableSizeBytes = flags & 0x80 ? 3 * 2 ** ((flags & 0x07) + 1) : 0;
    let offset = HEADER_SIZE_BYTES + colorTableSizeBytes;
    while (bytes[offset] === EXTENSION_INTRODUCER) {
        offset = skipExtension(bytes, offset);
    }
    if (bytes[offset] !== IMAGE_SEPARATOR) {
        return { right: 0, bottom: 0 };
    }
    const [x, y, width, height] = [1, 3, 5, 7].map(index => bytes[offset + index] | (bytes[offset + index + 1] << 8));
    return { right: x + width, bottom: y + height };
}
