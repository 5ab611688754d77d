import { encodeInt16, encodeInt32, joinFields } from '~/media/binaryFields';

// mediabunny writes no timed metadata track, and puts tags in moov/udta/meta, whereas a Live Photo has them in moov/meta.

const CONTENT_IDENTIFIER_KEY = 'com.apple.quicktime.content.identifier';
const STILL_IMAGE_TIME_KEY = 'com.apple.quicktime.still-image-time';
const DATA_TYPES = { utf8: 1, int8: 65 };
// A metadata item is a box whose type is the one-based index of its key.
const FIRST_KEY = encodeInt32(1);

const BOX_HEADER_BYTES = 8;
// Offsets in a version 0 mvhd box.
const TIMESCALE_OFFSET = 20;
const NEXT_TRACK_ID_OFFSET = 104;

const VIDEO_TRACK_ID = 1;
const FIXED_POINT_ONE = 0x10000;
const IDENTITY_MATRIX = encodeInt32(FIXED_POINT_ONE, 0, 0, 0, FIXED_POINT_ONE, 0, 0, 0, 0x40000000);
const NO_CREATION_TIMES = encodeInt32(0, 0);
const ENABLED_TRACK_FLAGS = 0xf;
const SELF_REFERENCE_FLAG = 1;
const UNDETERMINED_LANGUAGE = 0x55c4;
const EMPTY_EDIT_MEDIA_TIME = -1;
// Dither-copy graphics mode, a grey operand colour, a centred balance and a reserved field.
const BASE_MEDIA_INFO = encodeInt16(0x40, 0x8000, 0x8000, 0x8000, 0, 0);
const SAMPLE_DURATION_SECONDS = 1 / 600;

function createBox(type, ...fields) {
    const body = joinFields(...fields);
    return joinFields(encodeInt32(BOX_HEADER_BYTES + body.length), type, body);
}

// Version 0, no flags and an entry count precede the entries.
function createTableBox(type, ...entries) {
    return createBox(type, encodeInt32(0, entries.length), ...entries);
}

// Three reserved fields and an empty name follow the types.
function createHandlerBox(componentType, handlerType) {
    return createBox('hdlr', encodeInt32(0), componentType, handlerType, encodeInt32(0, 0, 0), encodeInt16(0));
}

function createIdentifierBox(contentIdentifier) {
    const valueBox = createBox('data', encodeInt32(DATA_TYPES.utf8, 0), contentIdentifier);
    return createBox(
        'meta',
        createHandlerBox(encodeInt32(0), 'mdta'),
        createTableBox('keys', createBox('mdta', CONTENT_IDENTIFIER_KEY)),
        createBox('ilst', createBox(FIRST_KEY, valueBox)),
    );
}

function createSampleTableBox({ duration, sizeBytes, fileOffset }) {
    const keyBox = createBox(
        FIRST_KEY,
        createBox('keyd', 'mdta', STILL_IMAGE_TIME_KEY),
        createBox('dtyp', encodeInt32(0, DATA_TYPES.int8)),
    );
    return createBox(
        'stbl',
        createTableBox('stsd', createBox('mebx', encodeInt16(0, 0, 0, 1), createBox('keys', keyBox))), // Data reference 1
        createTableBox('stts', encodeInt32(1, duration)), // Sample count, duration
        createTableBox('stsc', encodeInt32(1, 1, 1)), // First chunk, samples per chunk, description index
        createBox('stsz', encodeInt32(0, sizeBytes, 1)), // Version, sample size, sample count
        createTableBox('stco', encodeInt32(fileOffset)),
    );
}

function createMediaBox(timescale, sample) {
    return createBox(
        'mdia',
        createBox(
            'mdhd',
            encodeInt32(0),
            NO_CREATION_TIMES,
            encodeInt32(timescale, sample.duration),
            encodeInt16(UNDETERMINED_LANGUAGE, 0),
        ),
        createHandlerBox('mhlr', 'meta'),
        createBox(
            'minf',
            createBox('gmhd', createBox('gmin', encodeInt32(0), BASE_MEDIA_INFO)),
            createHandlerBox('dhlr', 'alis'),
            createBox('dinf', createTableBox('dref', createBox('alis', encodeInt32(SELF_REFERENCE_FLAG)))),
            createSampleTableBox(sample),
        ),
    );
}

function createTrackBox(trackId, timescale, sample) {
    const headerBox = createBox(
        'tkhd',
        encodeInt32(ENABLED_TRACK_FLAGS),
        NO_CREATION_TIMES,
        encodeInt32(trackId, 0, sample.time + sample.duration, 0, 0),
        encodeInt16(0, 0, 0, 0), // Layer, alternate group, volume, reserved
        IDENTITY_MATRIX,
        encodeInt32(0, 0), // Width, height
    );
    // An empty edit delays the sample, and that delay is the still's time.
    const emptyEdits = sample.time > 0 ? [encodeInt32(sample.time, EMPTY_EDIT_MEDIA_TIME, FIXED_POINT_ONE)] : [];
    const editListBox = createTableBox('elst', ...emptyEdits, encodeInt32(sample.duration, 0, FIXED_POINT_ONE));
    const referenceBox = createBox('tref', createBox('cdsc', encodeInt32(VIDEO_TRACK_ID)));
    return createBox('trak', headerBox, createBox('edts', editListBox), referenceBox, createMediaBox(timescale, sample));
}

/**
 * Adds a Live Photo's content identifier and still-image-time track to a MOV file. Its moov box, at `moovOffset`, must be
 * the last box, so that no sample moves. `stillTime` is in seconds.
 */
export function addLivePhotoMetadata(movieBytes, { moovOffset, contentIdentifier, stillTime }) {
    const moovBody = movieBytes.slice(moovOffset + BOX_HEADER_BYTES);
    const movieHeader = new DataView(moovBody.buffer);
    const timescale = movieHeader.getUint32(TIMESCALE_OFFSET);
    const trackId = movieHeader.getUint32(NEXT_TRACK_ID_OFFSET);
    movieHeader.setUint32(NEXT_TRACK_ID_OFFSET, trackId + 1);

    // Only the sample's time has a meaning. Its value is -1, as an iPhone's camera writes it.
    const sampleBytes = createBox(FIRST_KEY, [0xff]);
    const trackBox = createTrackBox(trackId, timescale, {
        time: Math.round(stillTime * timescale),
        duration: Math.ceil(SAMPLE_DURATION_SECONDS * timescale),
        sizeBytes: sampleBytes.length,
        fileOffset: moovOffset + BOX_HEADER_BYTES,
    });
    return joinFields(
        movieBytes.subarray(0, moovOffset),
        createBox('mdat', sampleBytes),
        createBox('moov', moovBody, trackBox, createIdentifierBox(contentIdentifier)),
    );
}
