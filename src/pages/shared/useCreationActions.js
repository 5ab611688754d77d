import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { useServices } from '~/global/ServicesContext';
import { OUTPUT_FORMATS } from '~/graphics/outputFormats';

import { createLibraryWriter } from './createLibraryWriter';
import { getCreationFormat, getVideoFileName } from './creationDetails';
import { createNamedFileCopier, createNamedOutputs } from './namedFiles';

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
        const fileUris = await createNamedOutputs(mediaStore, creations);
        if (creations.length === 1) {
            await sharing.shareFile(fileUris[0], OUTPUT_FORMATS[getCreationFormat(creations[0])].mimeType);
        } else {
            await sharing.shareFiles(fileUris);
        }
    });

    const [shareVideo] = useAsyncAction('shareVideo', async creation => {
        const fileName = getVideoFileName(creation);
        const mimeType = fileName.endsWith('.mov') ? 'video/quicktime' : 'video/mp4';
        const copyNamedFile = createNamedFileCopier(mediaStore);
        await sharing.shareFile(await copyNamedFile(creation, fileName), mimeType);
    });

    return { saveToPhotos, shareCreation: creation => shareCreations([creation]), shareCreations, shareVideo };
}
