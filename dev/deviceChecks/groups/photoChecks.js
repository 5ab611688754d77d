import { createImageCache } from '~/graphics/createImageCache';
import { decodeImage, readImagePixels } from '~/graphics/images';
import { loadPhotoImage } from '~/graphics/photoLoading';
import { runInResourceScope } from '~/graphics/resourceScope';

import { assertClose, assertEqual, assertRejects } from '../assertions';
// The files are stored as base64, because Android's build recompresses image assets.
import PHOTO_FILES from '../fixtures/photos.json';
import { runWithFile, runWithPhotoBytes } from '../temporaryFiles';

const CHANNEL_TOLERANCE = 3;
const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];
// The Display P3 fixtures store (200, 80, 60). A red value near 200 means that the profile was ignored.
const CONVERTED_RED = [216, 69, 50];
// A colour that an 8-bit round trip through Display P3 would shift by 8 levels.
const SATURATED_CYAN = [15, 235, 255];

async function readPhotoPixels({ readFile }, photo) {
    const imageCache = createImageCache();
    try {
        return readImagePixels(await loadPhotoImage(photo, Infinity, { readFile, imageCache }));
    } finally {
        imageCache.dispose();
    }
}

function createImportCheck(base64, { size, topLeftColor, topRightColor }) {
    return services =>
        runWithPhotoBytes(services, services.crypto.decodeBase64(base64), async photo => {
            const { data, width, height } = await readPhotoPixels(services.cacheStore, photo);
            const getColor = x => [...data.subarray(x * 4, x * 4 + 3)];

            assertEqual('size', [width, height], size);
            assertClose('top-left colour', getColor(0), topLeftColor, CHANNEL_TOLERANCE);
            assertClose('top-right colour', getColor(width - 1), topRightColor, CHANNEL_TOLERANCE);
        });
}

function createRejectionCheck(text, expectedCode) {
    return services =>
        assertRejects(
            runWithPhotoBytes(services, new TextEncoder().encode(text), () => {}),
            expectedCode,
        );
}

function checkRegionDecoder(services) {
    return runWithFile(services, services.crypto.decodeBase64(PHOTO_FILES.oversizedPng), async uri => {
        const { decodeRegion, releaseImage } = await services.photoDecoder.openRegionDecoder({ uri });
        const bytes = await decodeRegion({ x: 8150, y: 0, width: 10, height: 4 }).finally(releaseImage);
        const { data, width, height } = runInResourceScope(() => readImagePixels(decodeImage(bytes)));

        assertEqual('size', [width, height], [10, 4]);
        assertClose('top-left colour', [...data.subarray(0, 3)], WHITE, CHANNEL_TOLERANCE);
    });
}

export const PHOTO_CHECKS = [
    {
        title: 'EXIF orientation',
        run: createImportCheck(PHOTO_FILES.rotatedJpeg, { size: [32, 16], topLeftColor: BLACK, topRightColor: WHITE }),
    },
    {
        title: 'Display P3 becomes sRGB',
        run: createImportCheck(PHOTO_FILES.displayP3Jpeg, {
            size: [16, 16],
            topLeftColor: CONVERTED_RED,
            topRightColor: CONVERTED_RED,
        }),
    },
    {
        title: 'A Display P3 HEIC named .jpg',
        run: createImportCheck(PHOTO_FILES.displayP3Heic, {
            size: [128, 64],
            topLeftColor: CONVERTED_RED,
            topRightColor: WHITE,
        }),
    },
    {
        title: 'sRGB is kept, over white',
        run: createImportCheck(PHOTO_FILES.transparentPng, {
            size: [2, 1],
            topLeftColor: SATURATED_CYAN,
            topRightColor: WHITE,
        }),
    },
    {
        title: '8160 px becomes 4096 px',
        run: createImportCheck(PHOTO_FILES.oversizedPng, { size: [4096, 8], topLeftColor: BLACK, topRightColor: WHITE }),
    },
    { title: 'A region decodes at full resolution', run: checkRegionDecoder },
    { title: 'An empty file is rejected', run: createRejectionCheck('', 'photo-empty') },
    { title: 'A text file is rejected', run: createRejectionCheck('Shopping list', 'photo-not-image') },
];
