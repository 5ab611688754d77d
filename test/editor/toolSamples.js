import { createGradientPhoto, createScenePhoto, createSolidPhoto } from '../pixels/photoFactories';

const DEFAULT_PHOTO_SIZE = { width: 192, height: 144 };

// Extracting a photo's palette is slow, so the tools of one test file share their photos.
const photosBySize = new Map();

function getSamplePhotos(sceneSize) {
    const sizeKey = `${sceneSize.width}x${sceneSize.height}`;
    if (!photosBySize.has(sizeKey)) {
        photosBySize.set(sizeKey, [
            createScenePhoto({ ...sceneSize, capturedOn: '2026-06-14' }),
            createGradientPhoto({ capturedOn: '2026-06-20' }),
            createSolidPhoto({ color: '#7A3F7D', capturedOn: '2026-07-02' }),
        ]);
    }
    return photosBySize.get(sizeKey);
}

/**
 * Returns a tool's sample from dev/samples, with one to three different `photos`. Each of its `changes` is `{ params }`, with
 * an optional `given` state in which they have an effect. `listChanges(photos)` replaces changes that depend on a photo.
 */
export function loadToolSample(tool) {
    const sample = jest.requireActual(`../../dev/samples/${tool.id}`).default;
    const photoCount = Math.max(1, sample.testPhotoCount ?? sample.photoCount ?? tool.photoCount.min);
    const photos = getSamplePhotos(sample.testPhotoSize ?? DEFAULT_PHOTO_SIZE);
    return { changes: sample.listChanges?.(photos), ...sample, photos: photos.slice(0, photoCount) };
}

/** Returns `{ tool, styleId }` for each style of `tools`. */
export function listToolStyles(tools) {
    return tools.flatMap(tool => (tool.styles ?? [{ id: 'default' }]).map(style => ({ tool, styleId: style.id })));
}
