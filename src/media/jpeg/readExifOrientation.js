import { TAGS, UPRIGHT_ORIENTATION } from './jpegMetadata';

const LITTLE_ENDIAN_MARK = 0x4949;
const DIRECTORY_POINTER_OFFSET = 4;
const ENTRY_COUNT_BYTES = 2;
const ENTRY_BYTES = 12;
const ENTRY_VALUE_OFFSET = 8;

function findOrientation(tiff) {
    const isLittleEndian = tiff.getUint16(0) === LITTLE_ENDIAN_MARK;
    const directoryOffset = tiff.getUint32(DIRECTORY_POINTER_OFFSET, isLittleEndian);
    const entryCount = tiff.getUint16(directoryOffset, isLittleEndian);
    for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
        const entryOffset = directoryOffset + ENTRY_COUNT_BYTES + entryIndex * ENTRY_BYTES;
        if (tiff.getUint16(entryOffset, isLittleEndian) === TAGS.orientation) {
            return tiff.getUint16(entryOffset + ENTRY_VALUE_OFFSET, isLittleEndian);
        }
    }
    return UPRIGHT_ORIENTATION;
}

/**
 * Returns the orientation in the TIFF data of an Exif segment, or the upright one if it is missing or cut off.
 * image-size is not used, because it ignores the pointer to the first directory.
 */
export function readExifOrientation(tiffBytes) {
    try {
        return findOrientation(new DataView(tiffBytes.buffer, tiffBytes.byteOffset, tiffBytes.length));
    } catch {
        return UPRIGHT_ORIENTATION;
    }
}
