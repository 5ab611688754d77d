import { activateLocale } from '~/global/locale';
import { createPreviewRenderer } from '~/graphics/createPreviewRenderer';
import { initializeGraphics } from '~/graphics/graphicsService';
import { encodeImage } from '~/graphics/images';
import { OUTPUT_FORMATS } from '~/graphics/outputFormats';
import { runInResourceScope, trackResource } from '~/graphics/resourceScope';
import { importPhoto } from '~/media/importPhoto';
import { getPhotoErrorMessage } from '~/media/photoErrors';

import { createMemoryMediaStore } from '../../test/services/createMemoryMediaStore';
import { browserFileSystem } from '../preview/services/browserFiles';
import { createBrowserCrypto } from '../preview/services/createBrowserCrypto';
import { createBrowserFaceModel } from '../preview/services/createBrowserFaceModel';
import { createBrowserGraphics } from '../preview/services/createBrowserGraphics';
import { createBrowserLocalization } from '../preview/services/createBrowserLocalization';
import { createBrowserPhotoDecoder } from '../preview/services/createBrowserPhotoDecoder';
import { createBrowserMediaPicker } from '../preview/services/createBrowserPickers';
import { createEntryExporter } from './createEntryExporter';
import { listEntries } from './galleryEntries';
import { renderThumbnailGrid } from './renderThumbnailGrid';

const SAMPLE_CAPTURE_DATE = '2026-06-14';

/** Creates the functions that Node scripts call in the gallery page. They run the app's import, draw and export code. */
export function createGallery() {
    activateLocale(createBrowserLocalization().getPreferences());
    initializeGraphics(createBrowserGraphics());
    const cacheStore = createMemoryMediaStore();
    const { readFile } = cacheStore;
    const previewRenderer = createPreviewRenderer({ readFile });
    const services = {
        cacheStore,
        crypto: createBrowserCrypto(),
        photoDecoder: createBrowserPhotoDecoder(),
        faceModel: createBrowserFaceModel(),
        mediaPicker: createBrowserMediaPicker(),
    };
    const exporter = createEntryExporter(services);

    /** Resolves with `{ photo }`, or with the `{ errorMessage }` that the app would show. */
    async function importPhotoFile(bytes) {
        const asset = { uri: browserFileSystem.addFile(bytes), capturedOn: SAMPLE_CAPTURE_DATE };
        try {
            return { photo: await importPhoto(services, asset) };
        } catch (error) {
            return { errorMessage: getPhotoErrorMessage(error) };
        }
    }

    async function exportEntry({ entry, photos }) {
        const { creation, output, thumbnail } = await exporter.exportEntry(entry, photos);
        const { extension } = OUTPUT_FORMATS[output.format];
        return { bytes: output.bytes, extension, thumbnailBytes: thumbnail.bytes, params: creation.params };
    }

    async function previewEntry({ entry, photos, maxEdgePx }) {
        const { artwork, pageIndex } = await exporter.resolveEntry(entry, photos);
        const image = await previewRenderer.renderThumbnail(artwork, { maxEdgePx, pageIndex });
        const bytes = runInResourceScope(() => encodeImage(trackResource(image), 'png'));
        return { bytes, extension: OUTPUT_FORMATS.png.extension, thumbnailBytes: bytes };
    }

    return { services, listEntries, readFile, importPhotoFile, exportEntry, previewEntry, renderThumbnailGrid };
}
