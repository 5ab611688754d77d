import { assertNotAborted } from '~/errors/assertNotAborted';
import { encodeThumbnail } from '~/graphics/exportArtwork';
import { getGraphicsService } from '~/graphics/graphicsService';
import { convertToSrgb, decodeImage, encodeImage, getImageSize } from '~/graphics/images';
import { runInResourceScope } from '~/graphics/resourceScope';

import { createLivePhotoFiles } from './livePhotoFiles';

// The frame is encoded again, because the system's encoder adds an Exif segment and the video's colour profile.
function encodeStill(frameBytes) {
    return runInResourceScope(() => {
        const image = convertToSrgb(decodeImage(frameBytes));
        return { jpegBytes: encodeImage(image, 'jpeg'), thumbnail: encodeThumbnail(image, 'jpeg'), ...getImageSize(image) };
    });
}

/** Returns `{ output, movie }` for `segment` of an open video. `output` is the frame at `stillTime`, as a creation's output. */
export async function exportLivePhoto(services, { video: { asset }, segment, stillTime, onProgress, signal }) {
    const frameBytes = await services.video.extractFrame(asset.uri, stillTime);
    await getGraphicsService().waitUntilGpuAvailable();
    const { jpegBytes, ...stillFields } = encodeStill(frameBytes);
    const request = { asset, segment, jpegBytes, stillTime: stillTime - segment.startTime, onProgress, signal };
    const { photo, movie } = await createLivePhotoFiles(services, request);
    assertNotAborted(signal);
    return { output: { ...photo, ...stillFields, format: 'jpeg' }, movie };
}
