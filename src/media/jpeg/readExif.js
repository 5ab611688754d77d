import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { joinFields } from '../binaryFields';
import { TAGS, UPRIGHT_ORIENTATION } from './jpegMetadata';

const EXIF_SIGNATURE = 'Exif\0\0';
const LITTLE_ENDIAN_MARK = 0x4949;
const BIG_ENDIAN_MARK = 0x4d4d;
const DIRECTORY_POINTER_OFFSET = 4;
const ENTRY_COUNT_BYTES = 2;
const ENTRY_BYTES = 12;
const ENTRY_VALUE_OFFSET = 8;
const DATE_BYTES = 10;
const MAX_SEARCH_BYTES = 512 * 1024;

// Its functions throw a RangeError for a missing tag, as DataView does for data that is cut off.
function openTiff(tiffBytes) {
    const view = new DataView(tiffBytes.buffer, tiffBytes.byteOffset, tiffBytes.length);
    const isLittleEndian = view.getUint16(0) === LITTLE_ENDIAN_MARK;
    const readInt16 = offset => view.getUint16(offset, isLittleEndian);
    const readInt32 = offset => view.getUint32(offset, isLittleEndian);

    function findValueOffset(tag, directoryOffset = readInt32(DIRECTORY_POINTER_OFFSET)) {
        for (let entryIndex = 0; entryIndex < readInt16(directoryOffset); entryIndex++) {
            const entryOffset = directoryOffset + ENTRY_COUNT_BYTES + entryIndex * ENTRY_BYTES;
            if (readInt16(entryOffset) === tag) {
                return entryOffset + ENTRY_VALUE_OFFSET;
            }
        }
        throw new RangeError(`tag ${tag} is not in the directory at offset ${directoryOffset}`);
    }

    return { readInt16, readInt32, findValueOffset };
}

/**
 * Returns the orientation in the TIFF data of an Exif segment, or the upright one if it is missing or cut off.
 * image-size is not used, because it ignores the pointer to the first directory.
 */
export function readExifOrientation(tiffBytes) {
    try {
        const { readInt16, findValueOffset } = openTiff(tiffBytes);
        return readInt16(findValueOffset(TAGS.orientation));
    } catch {
        return UPRIGHT_ORIENTATION;
    }
}

// JPEG and HEIC both put the signature before the TIFF data. A HEIC's item list has it too, without a byte order mark.
function findTiffBytes(bytes) {
    const signature = joinFields(EXIF_SIGNATURE);
    for (let offset = bytes.indexOf(signature[0]); offset !== -1; offset = bytes.indexOf(signature[0], offset + 1)) {
        const tiffOffset = offset + signature.length;
        const byteOrderMark = (bytes[tiffOffset] << 8) | bytes[tiffOffset + 1];
        const isTiff = byteOrderMark === LITTLE_ENDIAN_MARK || byteOrderMark === BIG_ENDIAN_MARK;
        if (isTiff && signature.every((byte, index) => bytes[offset + index] === byte)) {
            return bytes.subarray(tiffOffset);
        }
    }
    return null;
}

/** Returns the `YYYY-MM-DD` on which a JPEG or HEIC file was taken, or undefined if it is missing or damaged. */
export function readExifCaptureDate(fileBytes) {
    const tiffBytes = findTiffBytes(fileBytes.subarray(0, MAX_SEARCH_BYTES));
    if (!tiffBytes) {
        return undefined;
    }
    try {
        const { readInt32, findValueOffset } = openTiff(tiffBytes);
        const exifDirectoryOffset = readInt32(findValueOffset(TAGS.exifDirectory));
        const textOffset = readInt32(findValueOffset(TAGS.dateTimeOriginal, exifDirectoryOffset));
        const isoDate = String.fromCharCode(...tiffBytes.subarray(textOffset, textOffset + DATE_BYTES)).replaceAll(':', '-');
        return /^\d{4}-\d\d-\d\d$/.test(isoDate) && isValid(parseISO(isoDate)) ? isoDate : undefined;
    } catch {
        return undefined;
    }
}
