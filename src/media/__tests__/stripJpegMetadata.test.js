import { readJpegOrientation, stripJpegMetadata } from '../jpeg/stripJpegMetadata';

const START_OF_IMAGE = 'ffd8';
const END_OF_IMAGE = 'ffd9';
const TABLE = 'ffdb 0004 ffe1';
// Its data holds a stuffed 0xFF and a restart marker.
const SCAN = 'ffda 0003 01 12ff0034 ffd0 56';

function createFile(...hexParts) {
    return new Uint8Array(Buffer.from([START_OF_IMAGE, ...hexParts].join('').replaceAll(' ', ''), 'hex'));
}

function createSegment(marker, text, hex = '') {
    const payload = Buffer.from(text).toString('hex') + hex.replaceAll(' ', '');
    return `${marker}${(payload.length / 2 + 2).toString(16).padStart(4, '0')}${payload}`;
}

test.each([
    ['Exif', createSegment('ffe1', 'Exif\0\0MM')],
    ['XMP', createSegment('ffe1', 'http://ns.adobe.com/xap/1.0/\0')],
    ['IPTC', createSegment('ffed', 'Photoshop 3.0\0')],
    ['a multi-picture index', createSegment('ffe2', 'MPF\0')],
    ['a JFIF thumbnail', createSegment('ffe0', 'JFIF\0', '0101 00 0001 0001 0101 c8503c')],
    ['a comment', createSegment('fffe', 'Home')],
])('removes %s, also between two scans', (_, segment) => {
    const { bytes } = stripJpegMetadata(createFile(segment, TABLE, SCAN, segment, SCAN, END_OF_IMAGE));

    expect(bytes).toEqual(createFile(TABLE, SCAN, SCAN, END_OF_IMAGE));
});

test('removes a second image', () => {
    const { bytes } = stripJpegMetadata(createFile(SCAN, END_OF_IMAGE, START_OF_IMAGE, TABLE, SCAN, END_OF_IMAGE));

    expect(bytes).toEqual(createFile(SCAN, END_OF_IMAGE));
});

test('keeps the scan of a truncated file', () => {
    expect(stripJpegMetadata(createFile(SCAN, 'ff')).bytes).toEqual(createFile(SCAN, 'ff'));
});

test.each([
    ['a colour profile', createSegment('ffe2', 'ICC_PROFILE\0'), true],
    ["Adobe's colour transform", createSegment('ffee', 'Adobe'), false],
])('keeps %s', (_, segment, hasColorProfile) => {
    const bytes = createFile(segment, SCAN, END_OF_IMAGE);

    expect(stripJpegMetadata(bytes)).toEqual({ bytes, hasColorProfile });
});

test('keeps only the orientation of a little-endian Exif directory that follows its values', () => {
    const makeEntry = '0f01 0200 06000000 08000000';
    const orientationEntry = '1201 0300 01000000 06000000';
    const tiff = `4949 2a00 0e000000 ${Buffer.from('Maker\0').toString('hex')} 0200 ${makeEntry} ${orientationEntry}`;

    const { bytes } = stripJpegMetadata(createFile(createSegment('ffe1', 'Exif\0\0', tiff), SCAN, END_OF_IMAGE));

    expect(readJpegOrientation(bytes)).toBe(6);
    expect(Buffer.from(bytes).includes('Maker')).toBe(false);
});
