import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { AppError } from '~/errors/AppError';
import { useServices } from '~/global/ServicesContext';
import { showToast } from '~/global/toast';
import { OUTPUT_FORMATS } from '~/graphics/outputFormats';

import { getCreationFormat, getVideoFileName } from './creationDetails';

async function getExistingFileUri(mediaStore, fileName) {
    if (!(await mediaStore.hasFile(fileName))) {
        throw new AppError('file-missing', `fileName ${fileName} does not exist`);
    }
    return mediaStore.getFileUri(fileName);
}

async function addToPhotoLibrary({ mediaStore, photoLibrary }, creation) {
    const photoUri = await getExistingFileUri(mediaStore, creation.outputUri);
    const videoFileName = getVideoFileName(creation);
    if (videoFileName && photoLibrary.livePhotoFormat === 'pairedMovie') {
        await photoLibrary.saveLivePhoto(photoUri, await getExistingFileUri(mediaStore, videoFileName));
    } else {
        await photoLibrary.saveImage(photoUri);
    }
}

/** Returns `{ saveToPhotos, shareCreation, shareVideo }`. Each takes a creation and tells the user its outcome. */
export function useCreationActions() {
    const { links, mediaStore, photoLibrary, sharing } = useServices();

    const [saveToPhotos] = useAsyncAction('saveToPhotos', async creation => {
        try {
            await addToPhotoLibrary({ mediaStore, photoLibrary }, creation);
            showToast('Saved to Photos');
        } catch (error) {
            if (error.code !== 'permission-denied') {
                throw error;
            }
            showToast('It’s in your Album, but Deckle isn’t allowed to add to Photos.', {
                label: 'Settings',
                onPress: () => links.openSettings(),
            });
        }
    });

    const [shareCreation] = useAsyncAction('shareCreation', async creation => {
        const { mimeType } = OUTPUT_FORMATS[getCreationFormat(creation)];
        await sharing.shareFile(await getExistingFileUri(mediaStore, creation.outputUri), mimeType);
    });

    const [shareVideo] = useAsyncAction('shareVideo', async creation => {
        const fileName = getVideoFileName(creation);
        const mimeType = fileName.endsWith('.mov') ? 'video/quicktime' : 'video/mp4';
        await sharing.shareFile(await getExistingFileUri(mediaStore, fileName), mimeType);
    });

    return { saveToPhotos, shareCreation, shareVideo };
}
