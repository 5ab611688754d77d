import { encodeInt16, encodeInt32, joinFields } from '~/media/binaryFields';

const APP0_MARKER = 0xffe0;
const APP1_MARKER = 0xffe1;
export const MARKER_BYTES = 2;
export const LENGTH_BYTES = 2;

const TIFF_HEADER_BYTES = 8;
// The entry count, one entry and the offset of the next directory.
const DIRECTORY_BYTES = 2 + 12 + 4;
const TIFF_TYPES = { ascii: 2, short: 3, long: 4, undefined: 7 };
export const TAGS = {
    orientation: 0x0112,
    exifDirectory: 0x8769,
    dateTimeOriginal: 0x9003,
    makerNote: 0x927c,
    appleContentIdentifier: 0x0011,
};
export const UPRIGHT_ORIENTATION = 1;
// The signature, version 1 and big-endian byte order.
const APPLE_MAKER_NOTE_HEADER = 'Apple iOS\0\0\x01MM';

// A TIFF directory with one entry. `valueBytes` is the value when it fits in four bytes, and its offset otherwise.
function createDirectory(tag, type, count, valueBytes) {
    return joinFields(encodeInt16(1, tag, type), encodeInt32(count), valueBytes, encodeInt32(0));
}

function createExif(...fields) {
    return joinFields('Exif\0\0', 'MM\0*', encodeInt32(TIFF_HEADER_BYTES), ...fields);
}

// Offsets in Apple's MakerNote are relative to its own start.
function createAppleMakerNote(contentIdentifier) {
    const value = `${contentIdentifier}\0`;
    const valueOffset = APPLE_MAKER_NOTE_HEADER.length + DIRECTORY_BYTES;
    const directory = createDirectory(TAGS.appleContentIdentifier, TIFF_TYPES.ascii, value.length, encodeInt32(valueOffset));
    return joinFields(APPLE_MAKER_NOTE_HEADER, directory, value);
}

/** Returns the Exif payload by which Apple's Photos pairs a still with the movie that has the same `contentIdentifier`. */
export function createAppleExif(contentIdentifier) {
    const makerNote = createAppleMakerNote(contentIdentifier);
    const exifDirectoryOffset = TIFF_HEADER_BYTES + DIRECTORY_BYTES;
    const makerNoteOffset = exifDirectoryOffset + DIRECTORY_BYTES;
    return createExif(
        createDirectory(TAGS.exifDirectory, TIFF_TYPES.long, 1, encodeInt32(exifDirectoryOffset)),
        createDirectory(TAGS.makerNote, TIFF_TYPES.undefined, makerNote.length, encodeInt32(makerNoteOffset)),
        makerNote,
    );
}

/** Returns an Exif payload that holds only `orientation`. */
export function createMinimalExif(orientation = UPRIGHT_ORIENTATION) {
    return createExif(createDirectory(TAGS.orientation, TIFF_TYPES.short, 1, encodeInt16(orientation, 0)));
}

/** Adds one APP1 segment per payload to a JPEG that has none, after its JFIF segment. */
export function insertApp1Segments(jpegBytes, payloads) {
    const firstSegment = new DataView(jpegBytes.buffer, jpegBytes.byteOffset + MARKER_BYTES);
    const jfifLength = firstSegment.getUint16(0) === APP0_MARKER ? MARKER_BYTES + firstSegment.getUint16(MARKER_BYTES) : 0;
    const offset = MARKER_BYTES + jfifLength;
    const segments = payloads.map(payload => joinFields(encodeInt16(APP1_MARKER, LENGTH_BYTES + payload.length), payload));
    return joinFields(jpegBytes.subarray(0, offset), ...segments, jpegBytes.subarray(offset));
}
