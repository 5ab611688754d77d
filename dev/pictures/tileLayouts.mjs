import { NUMBER_PLATE_POINTS } from './scenes/towns.mjs';

/*
 * A tile is a stack of layers, each a tool's output: `{ toolId, photos, params, outputFormat, placement }`. `toolId`
 * defaults to the tile's id. A placement gives the layer's size and offset in percent of the tile, and its rotation.
 * Without one, the layer covers the tile from its `coverPosition`. `proStyleId` adds the picture `<id>Pro`, which the
 * Support screen shows, and `proPhotos` replaces its photos.
 */

const BACKGROUNDS = { sand: '#DCC9A8', sage: '#A9BBA0', clay: '#D6A08A', slate: '#8FA3B8', ink: '#2A2F3D', pine: '#27403A' };
const SCRATCH_STROKE = Array.from({ length: 12 }, (_, index) => ({ x: 0.12 + 0.07 * index, y: index % 2 ? 0.3 : 0.8 }));

function createCoverTile(photos, params, proStyleId) {
    return { layers: [{ photos, params }], proStyleId };
}

function createObjectTile(backgroundName, layer, proStyleId) {
    return { background: BACKGROUNDS[backgroundName], layers: [{ placement: { size: 86 }, ...layer }], proStyleId };
}

function createLayer(toolId, photo, params, placement) {
    return { toolId, photos: [photo], params, placement };
}

export const TILE_LAYOUTS = {
    motionCard: {
        background: BACKGROUNDS.sand,
        layers: [
            { photos: ['lemons'], placement: { size: 70, x: -15, degrees: -10 } },
            { photos: ['dunes'], placement: { size: 70, x: 15, degrees: 10 } },
            { photos: ['balloons'], placement: { size: 78 } },
        ],
    },
    instantJournal: createCoverTile(['cat'], { styleId: 'square', caption: 'Sunday morning' }, 'taped'),
    bubbleStamp: createCoverTile(['dusk'], { size: 0.66, positionX: 0.5, positionY: 0.5 }),
    customSignature: createCoverTile(['aurora'], { size: 0.75, positionX: 0.5, positionY: 0.8 }),
    spectrumWallpaper: {
        background: BACKGROUNDS.ink,
        layers: [
            { photos: ['aurora'], params: { styleId: 'linear' }, placement: { size: 66, x: -27 } },
            { photos: ['blossom'], params: { styleId: 'radial' }, placement: { size: 66, x: 27 } },
            { photos: ['dusk'], params: { styleId: 'bands' }, placement: { size: 82 } },
        ],
        proStyleId: 'mesh',
    },
    privacyMosaic: createCoverTile(['camperVan'], {
        styleId: 'classic',
        blockSizePx: 48,
        regions: [{ shape: 'rectangle', points: NUMBER_PLATE_POINTS }],
    }),
    photoSketch: createCoverTile(['coffee'], { styleId: 'pencil' }, 'coloredPencil'),
    photoPainting: createCoverTile(['sunflowers'], { styleId: 'watercolor', strength: 100 }, 'gouache'),
    photoBack: createObjectTile(
        'slate',
        { photos: ['lighthouse'], params: { styleId: 'ruled' }, placement: { size: 92, degrees: -4 } },
        'archive',
    ),
    lightAndColor: {
        layers: [
            { photos: ['dunes'], params: { temperature: -60, tint: 30 }, coverPosition: 'left' },
            { photos: ['dunes'], params: { exposure: 0.1, temperature: 30 }, coverPosition: 'left', isRightHalf: true },
        ],
    },
    glassArchive: { layers: [{ photos: ['harbor', 'coffee', 'sunflowers', 'cat', 'lighthouse'], coverPosition: 'top' }] },
    paletteCard: createObjectTile('clay', { photos: ['lemons'], params: { styleId: 'strip' } }, 'poster'),
    glassCalendar: { layers: [{ photos: ['blossom'], coverPosition: 'left' }] },
    photoCalendar: createObjectTile('sage', { photos: ['balloons'], params: { styleId: 'wall' } }, 'desk'),
    flowingLightFan: {
        layers: [{ photos: ['dunes', 'blossom', 'sunflowers', 'lighthouse', 'aurora'], outputFormat: 'jpeg' }],
    },
    colorRelationship: createObjectTile('slate', { photos: ['autumn'] }),
    solarTermColors: createObjectTile('sand', { photos: [] }),
    photoTicket: createObjectTile(
        'pine',
        { photos: ['fireworks'], params: { styleId: 'cinema' }, placement: { size: 100, degrees: 14 } },
        'concert',
    ),
    ticketReveal: createObjectTile(
        'slate',
        { photos: ['sunflowers'], params: { strokes: [SCRATCH_STROKE] }, placement: { size: 94, degrees: -6 } },
        'gold',
    ),
    stampStudio: createObjectTile(
        'clay',
        { photos: ['lighthouse'], params: { styleId: 'classic' }, placement: { size: 88, degrees: -5 } },
        'engraved',
    ),
    postcard: {
        layers: [{ photos: ['harbor'], params: { styleId: 'airMail', caption: 'Old Quay' }, coverPosition: 'top' }],
        proStyleId: 'greetings',
        proPhotos: ['dusk'],
    },
    scanAndVerify: {
        background: BACKGROUNDS.ink,
        layers: [createLayer('photoTicket', 'fireworks', { styleId: 'cinema' }, { size: 150, y: -42 })],
        symbol: 'viewfinder',
    },
    ticketStubs: {
        background: BACKGROUNDS.sand,
        layers: [
            createLayer('photoTicket', 'aurora', { styleId: 'concert' }, { size: 92, y: -20, degrees: -7 }),
            createLayer('photoTicket', 'dunes', { styleId: 'boardingPass' }, { size: 92, y: 18, degrees: 5 }),
        ],
    },
    stampCollection: {
        background: BACKGROUNDS.ink,
        layers: [
            createLayer('stampStudio', 'blossom', { hasPostmark: false }, { size: 46, x: -22, y: -23 }),
            createLayer('stampStudio', 'cat', { styleId: 'engraved', hasPostmark: false }, { size: 46, x: 22, y: -23 }),
            createLayer(
                'stampStudio',
                'coffee',
                { styleId: 'engraved', inkId: 'carmine', hasPostmark: false },
                { size: 46, x: -22, y: 23 },
            ),
            createLayer('stampStudio', 'lemons', { shapeId: 'round', hasPostmark: false }, { size: 42, x: 22, y: 23 }),
        ],
    },
    album: {
        background: BACKGROUNDS.sage,
        layers: [
            createLayer('paletteCard', 'dunes', { styleId: 'strip' }, { size: 58, x: 18, y: -14, degrees: 8 }),
            createLayer('photoSketch', 'cat', { styleId: 'pencil' }, { size: 60, x: -15, y: -14, degrees: -9 }),
            createLayer('photoPainting', 'balloons', { styleId: 'watercolor' }, { size: 64, y: 19, degrees: -2 }),
        ],
    },
    livePhoto: { layers: [createLayer('lightAndColor', 'fireworks')], symbol: 'live' },
};

export const TILE_IDS_WITH_TEXT = [
    'colorRelationship',
    'glassArchive',
    'glassCalendar',
    'instantJournal',
    'motionCard',
    'paletteCard',
    'photoBack',
    'photoCalendar',
    'photoTicket',
    'postcard',
    'scanAndVerify',
    'solarTermColors',
    'stampCollection',
    'stampStudio',
    'ticketReveal',
    'ticketStubs',
];

/** Replacements for the texts of TILE_LAYOUTS, by language id and tile id. */
export const TRANSLATED_PARAMS = {
    'zh-Hans': { instantJournal: { caption: '星期天的早晨' }, postcard: { caption: '老码头' } },
};
