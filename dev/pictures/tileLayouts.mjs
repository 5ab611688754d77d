/*
 * A tile is a stack of layers, each a tool's output: `{ toolId, photos, params, outputFormat, placement }`. `toolId`
 * defaults to the tile's id. A placement gives the layer's size and offset in percent of the tile, and its rotation.
 * Without one, the layer covers the tile from its `coverPosition`. `proStyleId` adds the picture `<id>Pro`, which the
 * Support screen shows.
 */

const BACKGROUNDS = { sand: '#DCC9A8', sage: '#A9BBA0', clay: '#D6A08A', slate: '#8FA3B8', ink: '#2A2F3D', pine: '#27403A' };
const LANDSCAPES = ['dusk', 'noon', 'autumn', 'night'];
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
            { photos: ['noon'], placement: { size: 70, x: -15, degrees: -10 } },
            { photos: ['autumn'], placement: { size: 70, x: 15, degrees: 10 } },
            { photos: ['dusk'], placement: { size: 78 } },
        ],
    },
    instantJournal: createCoverTile(['cat'], { styleId: 'square', caption: 'Sunday morning' }, 'taped'),
    bubbleStamp: createCoverTile(['dusk'], { size: 0.66, positionX: 0.5, positionY: 0.5 }),
    customSignature: createCoverTile(['night'], { size: 0.75, positionX: 0.5, positionY: 0.8 }),
    spectrumWallpaper: {
        background: BACKGROUNDS.ink,
        layers: [
            { photos: ['noon'], params: { styleId: 'linear' }, placement: { size: 66, x: -27 } },
            { photos: ['autumn'], params: { styleId: 'radial' }, placement: { size: 66, x: 27 } },
            { photos: ['dusk'], params: { styleId: 'bands' }, placement: { size: 82 } },
        ],
        proStyleId: 'mesh',
    },
    privacyMosaic: createCoverTile(['cat'], {
        blockSizePx: 20,
        regions: [
            {
                shape: 'rectangle',
                points: [
                    { x: 0.27, y: 0.27 },
                    { x: 0.79, y: 0.59 },
                ],
            },
        ],
    }),
    photoSketch: createCoverTile(['coffee'], { styleId: 'pencil' }, 'coloredPencil'),
    photoPainting: createCoverTile(['coffee'], { styleId: 'watercolor', strength: 100 }, 'gouache'),
    photoBack: createObjectTile(
        'slate',
        { photos: ['autumn'], params: { styleId: 'ruled' }, placement: { size: 92, degrees: -4 } },
        'archive',
    ),
    lightAndColor: {
        layers: [
            { photos: ['noon'], params: { exposure: -0.9, temperature: -50 } },
            { photos: ['noon'], params: { exposure: 0.2, temperature: 60 }, isRightHalf: true },
        ],
    },
    glassArchive: { layers: [{ photos: ['dusk', 'coffee', 'cat', 'noon', 'autumn'], coverPosition: 'top' }] },
    paletteCard: createObjectTile('clay', { photos: ['dusk'], params: { styleId: 'strip' } }, 'poster'),
    glassCalendar: { layers: [{ photos: ['autumn'], coverPosition: 'left' }] },
    photoCalendar: createObjectTile('sage', { photos: ['noon'], params: { styleId: 'wall' } }, 'desk'),
    flowingLightFan: { layers: [{ photos: [...LANDSCAPES, 'cat'], outputFormat: 'jpeg' }] },
    colorRelationship: createObjectTile('slate', { photos: ['autumn'] }),
    solarTermColors: createObjectTile('sand', { photos: [] }),
    photoTicket: createObjectTile(
        'pine',
        { photos: ['dusk'], params: { styleId: 'cinema' }, placement: { size: 100, degrees: 14 } },
        'concert',
    ),
    ticketReveal: createObjectTile(
        'slate',
        { photos: ['dusk'], params: { strokes: [SCRATCH_STROKE] }, placement: { size: 94, degrees: -6 } },
        'gold',
    ),
    stampStudio: createObjectTile(
        'clay',
        { photos: ['noon'], params: { styleId: 'classic' }, placement: { size: 88, degrees: -5 } },
        'engraved',
    ),
    postcard: {
        layers: [{ photos: ['autumn'], params: { styleId: 'airMail', caption: 'The Lakes' }, coverPosition: 'top' }],
        proStyleId: 'greetings',
    },
    scanAndVerify: {
        background: BACKGROUNDS.ink,
        layers: [createLayer('photoTicket', 'dusk', { styleId: 'cinema' }, { size: 150, y: -42 })],
        symbol: 'viewfinder',
    },
    ticketStubs: {
        background: BACKGROUNDS.sand,
        layers: [
            createLayer('photoTicket', 'night', { styleId: 'concert' }, { size: 92, y: -20, degrees: -7 }),
            createLayer('photoTicket', 'noon', { styleId: 'boardingPass' }, { size: 92, y: 18, degrees: 5 }),
        ],
    },
    stampCollection: {
        background: BACKGROUNDS.ink,
        layers: [
            createLayer('stampStudio', 'dusk', { hasPostmark: false }, { size: 46, x: -22, y: -23 }),
            createLayer('stampStudio', 'cat', { styleId: 'engraved', hasPostmark: false }, { size: 46, x: 22, y: -23 }),
            createLayer(
                'stampStudio',
                'coffee',
                { styleId: 'engraved', inkId: 'carmine', hasPostmark: false },
                { size: 46, x: -22, y: 23 },
            ),
            createLayer('stampStudio', 'noon', { shapeId: 'round', hasPostmark: false }, { size: 42, x: 22, y: 23 }),
        ],
    },
    album: {
        background: BACKGROUNDS.sage,
        layers: [
            createLayer('paletteCard', 'autumn', { styleId: 'strip' }, { size: 58, x: 18, y: -14, degrees: 8 }),
            createLayer('photoSketch', 'cat', { styleId: 'pencil' }, { size: 60, x: -15, y: -14, degrees: -9 }),
            createLayer('photoPainting', 'dusk', { styleId: 'watercolor' }, { size: 64, y: 19, degrees: -2 }),
        ],
    },
    livePhoto: { layers: [createLayer('lightAndColor', 'dusk')], symbol: 'live' },
};
