import { invertTransform } from './affineTransform';
import { getLongEdge, scaleSize } from './geometry';
import { getGraphicsService } from './graphicsService';
import { decodeImage, samplePixels } from './images';
import { getPhotoTransform } from './photoTransform';
import { runInResourceScope } from './resourceScope';

const CHANNEL_COUNT = 4;
const PHOTO_SAMPLE_EDGE_PX = 480;
const CROP_SAMPLE_EDGE_PX = 128;
// Enough for a whole batch.
const MAX_CACHED_RESULT_COUNT = 100;

/** Returns the RGBA values on a grid over what `frame` shows of `photo`, whose whole file `pixels` samples. */
export function sampleCrop({ data, width, height }, photo, frame) {
    const { scaleX, skewX, translateX, skewY, scaleY, translateY } = invertTransform(getPhotoTransform(photo, frame));
    const gridSize = scaleSize(frame, CROP_SAMPLE_EDGE_PX / getLongEdge(frame));
    const rgbaPixels = new Uint8Array(gridSize.width * gridSize.height * CHANNEL_COUNT);
    let length = 0;
    for (let row = 0; row < gridSize.height; row++) {
        const y = frame.y + ((row + 0.5) / gridSize.height) * frame.height;
        for (let column = 0; column < gridSize.width; column++) {
            const x = frame.x + ((column + 0.5) / gridSize.width) * frame.width;
            const sourceX = Math.floor((scaleX * x + skewX * y + translateX) * width);
            const sourceY = Math.floor((skewY * x + scaleY * y + translateY) * height);
            if (sourceX >= 0 && sourceX < width && sourceY >= 0 && sourceY < height) {
                for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
                    rgbaPixels[length++] = data[(sourceY * width + sourceX) * CHANNEL_COUNT + channel];
                }
            }
        }
    }
    return rgbaPixels.subarray(0, length);
}

async function loadPhotoSample(photo, readFile) {
    const bytes = await readFile(photo.previewFileName);
    await getGraphicsService().waitUntilGpuAvailable();
    return runInResourceScope(() => samplePixels(decodeImage(bytes), PHOTO_SAMPLE_EDGE_PX));
}

// The returned function reuses the promise of `load` for each of its latest keys, unless that promise was rejected.
function createPromiseCache(maxKeyCount) {
    const promisesByKey = new Map();
    return (key, load) => {
        if (!promisesByKey.has(key)) {
            if (promisesByKey.size === maxKeyCount) {
                promisesByKey.delete(promisesByKey.keys().next().value);
            }
            promisesByKey.set(key, load());
            promisesByKey.get(key).catch(() => promisesByKey.delete(key));
        }
        return promisesByKey.get(key);
    };
}

/**
 * Creates `(photo, frame, readFile)`, which resolves with `analyzePixels(rgbaPixels)` of the cropped photo. It caches the
 * last file and recent results, so that `deriveParams` can call it for every preview.
 */
export function createCropAnalyzer(analyzePixels) {
    const getCachedSample = createPromiseCache(1);
    const getCachedResult = createPromiseCache(MAX_CACHED_RESULT_COUNT);
    return (photo, frame, readFile) =>
        getCachedResult(JSON.stringify([photo.fileName, photo.crop, frame]), async () => {
            const pixels = await getCachedSample(photo.fileName, () => loadPhotoSample(photo, readFile));
            return analyzePixels(sampleCrop(pixels, photo, frame));
        });
}
