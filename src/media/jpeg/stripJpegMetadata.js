import { concatenateBytes } from '~/global/concatenateBytes';

import { createMinimalExif, insertApp1Segments, LENGTH_BYTES, MARKER_BYTES, UPRIGHT_ORIENTATION } from './jpegMetadata';
import { readExifOrientation } from './readExif';

const MARKER_PREFIX = 0xff;
const MARKERS = {
    firstFrame: 0xc0,
    firstRestart: 0xd0,
    lastRestart: 0xd7,
    startOfImage: 0xd8,
    endOfImage: 0xd9,
    startOfScan: 0xda,
    // This and every higher marker start application data or a comment.
    firstApplication: 0xe0,
};
const EXIF_SEGMENT = { marker: 0xe1, signature: 'Exif\0' };
const ICC_SEGMENT = { marker: 0xe2, signature: 'ICC_PROFILE\0' };
// These say how the channels are encoded. A longer JFIF segment holds a thumbnail.
const JFIF_SEGMENT = { marker: 0xe0, signature: 'JFIF\0', maxSizeBytes: 18 };
const ADOBE_SEGMENT = { marker: 0xee, signature: 'Adobe' };
const PAYLOAD_OFFSET = MARKER_BYTES + LENGTH_BYTES;
const TIFF_OFFSET = PAYLOAD_OFFSET + 6;

// Inside a scan, 0xFF is followed by a stuffed zero or a restart marker. Before a marker, it can repeat as padding.
function isSegmentMarker(marker) {
    const isRestart = marker >= MARKERS.firstRestart && marker <= MARKERS.lastRestart;
    return marker >= MARKERS.firstFrame && marker !== MARKER_PREFIX && !isRestart;
}

function findSegmentStart(bytes, startOffset) {
    let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
    while (offset !== -1 && !isSegmentMarker(bytes[offset + 1])) {
        offset = bytes.indexOf(MARKER_PREFIX, offset + 1);
    }
    return offset === -1 ? bytes.length : offset;
}

function findSegmentEnd(bytes, offset) {
    const marker = bytes[offset + 1];
    if (marker === MARKERS.startOfImage || marker === MARKERS.endOfImage) {
        return offset + MARKER_BYTES;
    }
    const headerEnd = offset + MARKER_BYTES + ((bytes[offset + 2] << 8) | bytes[offset + 3]);
    return marker === MARKERS.startOfScan ? findSegmentStart(bytes, headerEnd) : headerEnd;
}

// Ends with the first image. A gain map or a Motion Photo's video can follow it, with metadata of its own.
function listSegments(bytes) {
    const segments = [];
    let offset = 0;
    while (offset < bytes.length && segments.at(-1)?.[1] !== MARKERS.endOfImage) {
        const endOffset = findSegmentEnd(bytes, offset);
        segments.push(bytes.subarray(offset, endOffset));
        offset = findSegmentStart(bytes, endOffset);
    }
    return segments;
}

function hasType(segment, { marker, signature, maxSizeBytes = Infinity }) {
    const signatureBytes = segment.subarray(PAYLOAD_OFFSET, PAYLOAD_OFFSET + signature.length);
    return segment[1] === marker && segment.length <= maxSizeBytes && String.fromCharCode(...signatureBytes) === signature;
}

function isNeededToDecode(segment) {
    return (
        segment[1] < MARKERS.firstApplication ||
        [JFIF_SEGMENT, ICC_SEGMENT, ADOBE_SEGMENT].some(type => hasType(segment, type))
    );
}

function findOrientation(segments) {
    const exifSegment = segments.find(segment => hasType(segment, EXIF_SEGMENT));
    return exifSegment ? readExifOrientation(exifSegment.subarray(TIFF_OFFSET)) : UPRIGHT_ORIENTATION;
}

/** Returns the Exif orientation of a JPEG file. */
export function readJpegOrientation(jpegBytes) {
    return findOrientation(listSegments(jpegBytes));
}

/**
 * Returns `{ bytes, hasColorProfile }`, a JPEG file that decodes to the pixels of `jpegBytes` and holds nothing else: the
 * compressed image, its colour profile and its orientation.
 */
export function stripJpegMetadata(jpegBytes) {
    const segments = listSegments(jpegBytes);
    const orientation = findOrientation(segments);
    const bytes = concatenateBytes(segments.filter(isNeededToDecode));
    return {
        bytes: orientation === UPRIGHT_ORIENTATION ? bytes : insertApp1Segments(bytes, [createMinimalExif(orientation)]),
        hasColorProfile: segments.some(segment => hasType(segment, ICC_SEGMENT)),
    };
}
