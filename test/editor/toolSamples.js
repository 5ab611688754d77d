import { createGradientPhoto, createScenePhoto, createSolidPhoto } from '../pixels/photoFactories';

const PHOTO_SIZE = { width: 256, height: 192 };

/** Returns a tool's sample from dev/samples, with as many different `photos` as it asks for, up to three. */
export function loadToolSample(tool) {
    const sample = jest.requireActual(`../../dev/samples/${tool.id}`).default;
    const photoCount = sample.photoCount ?? Math.max(1, tool.photoCount.min);
    const photos = [
        createScenePhoto({ ...PHOTO_SIZE, capturedOn: '2026-06-14' }),
        createGradientPhoto({ capturedOn: '2026-06-20' }),
        createSolidPhoto({ color: '#7A3F7D', capturedOn: '2026-07-02' }),
    ];
    return { ...sample, photos: photos.slice(0, photoCount) };
}
