import { formatIsoDate } from '~/global/dates';

import { createFakeDocumentPicker } from '../../../test/services/createFakeDocumentPicker';
import { createFakeMediaPicker } from '../../../test/services/createFakeMediaPicker';
import { browserFileSystem, readBlob, selectFiles } from './browserFiles';

async function readMediaFile(file) {
    return {
        bytes: await readBlob(file),
        fileName: file.name,
        width: 0,
        height: 0,
        capturedOn: formatIsoDate(file.lastModified),
    };
}

/** Creates a media picker on the browser's file chooser. Dimensions are 0, as when a phone cannot read them. */
export function createBrowserMediaPicker() {
    const picker = createFakeMediaPicker(browserFileSystem);

    return {
        async pickPhotos({ maxCount }) {
            const files = await selectFiles({ accept: 'image/*', isMultiple: maxCount > 1 });
            picker.queuePhotos(await Promise.all(files.map(readMediaFile)));
            return picker.pickPhotos({ maxCount });
        },
        async pickVideo() {
            const [file] = await selectFiles({ accept: 'video/*' });
            if (file) {
                picker.queueVideo(await readMediaFile(file));
            }
            return picker.pickVideo();
        },
        releaseAsset: picker.releaseAsset,
    };
}

/** Creates a document picker on the browser's file chooser. */
export function createBrowserDocumentPicker() {
    const picker = createFakeDocumentPicker();

    return {
        async pickDocument(options) {
            const [file] = await selectFiles();
            if (file) {
                picker.queueDocument({ fileName: file.name, bytes: await readBlob(file) });
            }
            return picker.pickDocument(options);
        },
    };
}
