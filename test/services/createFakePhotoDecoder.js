import { decodeImage, encodeImage } from '~/graphics/images';
import { renderImage } from '~/graphics/passes';
import { runInResourceScope, untrackResource } from '~/graphics/resourceScope';
import { readPhotoHeader } from '~/media/photoHeader';

/** Creates a photo decoder over `fileSystem`. Skia decodes every format that tests build, so it converts nothing. */
export function createFakePhotoDecoder(fileSystem) {
    async function openRegionDecoder({ uri }) {
        const bytes = await fileSystem.readFile(uri);
        const image = runInResourceScope(() => untrackResource(decodeImage(bytes)));

        async function decodeRegion(rect) {
            if (rect.x + rect.width > image.width() || rect.y + rect.height > image.height()) {
                throw new Error('Invalid crop options have been passed');
            }
            const drawRegion = canvas => canvas.drawImage(image, -rect.x, -rect.y);
            return runInResourceScope(() => encodeImage(renderImage(rect, drawRegion), 'png'));
        }

        return { decodeRegion, releaseImage: () => image.dispose() };
    }

    return {
        decodePhoto: async ({ uri }) => ({ bytes: await fileSystem.readFile(uri) }),
        readHeader: async ({ uri }) => readPhotoHeader(await fileSystem.readFile(uri)),
        openRegionDecoder,
    };
}
