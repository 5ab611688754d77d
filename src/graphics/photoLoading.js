import { getPhotoRequests, hasChineseText } from './artwork';
import { ensureFontsLoaded, getGraphicsService } from './graphicsService';
import { convertToSrgb, decodeImage, resizeImage } from './images';
import { takeImportedImage } from './importedImages';
import { MAX_PHOTO_EDGE_PX, PREVIEW_PHOTO_EDGE_PX } from './outputFormats';
import { runWithRenderTarget } from './passes';
import { runInResourceScope, trackResource, untrackResource } from './resourceScope';

// A request is rounded up to one of these, so a size that follows a gesture does not decode on every frame.
const DECODE_EDGES_PX = [PREVIEW_PHOTO_EDGE_PX / 4, PREVIEW_PHOTO_EDGE_PX / 2, PREVIEW_PHOTO_EDGE_PX];

/** Resolves with the upright image of `fileName`, a file of `photo`, in its own colour space. The caller disposes it. */
export async function readPhotoImage(photo, fileName, readFile) {
    const importedImage = takeImportedImage(photo, fileName);
    if (importedImage) {
        return importedImage;
    }
    const bytes = await readFile(fileName);
    return runInResourceScope(() => untrackResource(decodeImage(bytes)));
}

/** Returns the photo's sRGB image from `imageCache`, or decodes it from the smaller file that satisfies `maxEdgePx`. */
export async function loadPhotoImage(photo, maxEdgePx, { readFile, imageCache, isOnScreen, isFullSizeOnScreen }) {
    const largestEdgePx = isOnScreen && !isFullSizeOnScreen ? PREVIEW_PHOTO_EDGE_PX : MAX_PHOTO_EDGE_PX;
    const edgePx = DECODE_EDGES_PX.find(candidateEdgePx => candidateEdgePx >= maxEdgePx) ?? largestEdgePx;
    const fileName = edgePx > PREVIEW_PHOTO_EDGE_PX ? photo.fileName : photo.previewFileName;
    const key = `${fileName}@${edgePx}`;

    const cachedImage = imageCache.getImage(key);
    if (cachedImage) {
        return cachedImage;
    }
    const fileImage = await readPhotoImage(photo, fileName, readFile);
    const hasColorProfile = photo.hasColorProfile && fileName === photo.fileName;

    function convertFileImage() {
        trackResource(fileImage);
        return untrackResource(resizeImage(hasColorProfile ? convertToSrgb(fileImage) : fileImage, edgePx));
    }

    await getGraphicsService().waitUntilGpuAvailable();
    const image = runWithRenderTarget({ isOnScreen }, () => runInResourceScope(convertFileImage));
    return imageCache.addImage(key, image);
}

/** Resolves once a page can be drawn, to the artwork with an `image` on each photo that the page draws. */
export async function loadPage(artwork, pageIndex, loadOptions) {
    await ensureFontsLoaded({ hasChinese: hasChineseText(artwork) });
    const photos = [...artwork.photos];
    // Sequential, so that only one file and one full decode are in memory at a time.
    for (const { photoIndex, maxEdgePx = Infinity, isFullSizeOnScreen } of getPhotoRequests(artwork, pageIndex)) {
        const photo = photos[photoIndex];
        photos[photoIndex] = {
            ...photo,
            image: await loadPhotoImage(photo, maxEdgePx, { ...loadOptions, isFullSizeOnScreen }),
        };
    }
    await getGraphicsService().waitUntilGpuAvailable();
    return { ...artwork, photos };
}
