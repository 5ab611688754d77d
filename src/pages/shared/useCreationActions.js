import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { useServices } from '~/global/ServicesContext';
import { OUTPUT_FORMATS } from '~/graphics/outputFormats';

import { createLibraryWriter, getExistingFileUri } from './createLibraryWriter';
import { getCreationFormat, getVideoFileName } from './creationDetails';

/** Returns `{ saveToPhotos, shareCreation, shareCreations, shareVideo }`. Each tells the user its outcome. */
export function useCreationActions() {
    const services = useServices();
    const { mediaStore, sharing } = services;

    const [saveToPhotos] = useAsyncAction('saveToPhotos', async creation => {
        const libraryWriter = createLibraryWriter(services);
        await libraryWriter.addCreation(creation);
        libraryWriter.reportOutcome();
    });

    const [shareCreations] = useAsyncAction('shareCreations', async creations => {
        const fileUris = await Promise.all(creations.map(({ outputUri }) => getExistingFileUri(mediaStore, outputUri)));
        if (creations.length === 1) {
            await sharing.shareFile(fileUris[0], OUTPUT_FORMATS[getCreationFormat(creations[0])].mimeType);
        } else {
            await sharing.shareFiles(fileUris);
        }
    });

    const [shareVideo] = useAsyncAction('shareVideo', async creation => {
        const fileName = getVideoFileName(creation);
        const mimeType = fileName.endsWith('.mov') ? 'video/quicktime' : 'video/mp4';
        await sharing.shareFile(await getExistingFileUri(mediaStore, fileName), mimeType);
    });

    return { saveToPhotos, shareCreation: creation => shareCreations([creation]), shareCreations, shareVideo };
}
