import { useAsyncAction } from '~/components/useAsyncAction';
import { AppError } from '~/errors/AppError';
import { useServices } from '~/global/ServicesContext';
import { showToast } from '~/global/toast';
import { OUTPUT_FORMATS } from '~/graphics/outputFormats';

import { getCreationFormat } from './creationDetails';

async function getOutputFileUri(mediaStore, { outputUri }) {
    if (!(await mediaStore.hasFile(outputUri))) {
        throw new AppError('file-missing', `outputUri ${outputUri} does not exist`);
    }
    return mediaStore.getFileUri(outputUri);
}

/** Returns `{ saveToPhotos, shareCreation }`. Each takes a creation and tells the user its outcome. */
export function useCreationActions() {
    const { links, mediaStore, photoLibrary, sharing } = useServices();

    const [saveToPhotos] = useAsyncAction('saveToPhotos', async creation => {
        try {
            await photoLibrary.saveImage(await getOutputFileUri(mediaStore, creation));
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
        await sharing.shareFile(await getOutputFileUri(mediaStore, creation), mimeType);
    });

    return { saveToPhotos, shareCreation };
}
