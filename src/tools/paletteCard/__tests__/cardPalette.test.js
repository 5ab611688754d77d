import { paletteCardTool } from '..';
import { createTestPhoto, readPhotoFile } from '../../../../test/pixels/photoFactories';
import { createTestArtwork } from '../../../../test/pixels/renderPixels';
import { listCardColors } from '../cardContent';

const [BROWN, GRAY] = ['#804020', '#B0B0B0'];
const TOP_CROP = { centerX: 0.5, centerY: 0, zoom: 3 };

function createWallPhoto(crop) {
    return createTestPhoto({ crop, getColor: (x, y) => (y < 36 ? [0x80, 0x40, 0x20] : [0xb0, 0xb0, 0xb0]) });
}

async function listCardHexes(photo, { params, readFile = readPhotoFile } = {}) {
    const artwork = createTestArtwork(paletteCardTool, { photos: [photo], params });
    const derivedParams = await paletteCardTool.deriveParams({ ...artwork, readFile });
    return listCardColors(photo, { ...artwork.params, ...derivedParams }).map(color => color.hex);
}

test('lists only the colours inside the crop', async () => {
    expect(await listCardHexes(createWallPhoto({ ...TOP_CROP, fit: 'fill' }))).toEqual([BROWN]);
});

test('a version 1 crop keeps the colours of the whole photo', async () => {
    expect(await listCardHexes(createWallPhoto(TOP_CROP))).toEqual([GRAY, BROWN]);
});

test('a second crop of the same photo reads no file', async () => {
    const photo = createWallPhoto({ ...TOP_CROP, fit: 'fill' });
    const readFile = jest.fn();
    await listCardHexes(photo);

    const hexes = await listCardHexes({ ...photo, crop: { ...photo.crop, centerY: 1 } }, { readFile });

    expect(hexes).toEqual([GRAY]);
    expect(readFile).not.toHaveBeenCalled();
});

test('a colour picked from another photo is ignored', async () => {
    const pickedColors = { fileName: 'replaced.jpg', hexesByIndex: { 0: '#FF0000' } };

    expect(await listCardHexes(createWallPhoto(), { params: { pickedColors } })).toEqual([GRAY, BROWN]);
});
