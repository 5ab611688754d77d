import { AppError } from '~/errors/AppError';
import { importForRedaction } from '~/media/importForRedaction';
import { getCaptureDate } from '~/storage/creationRecord';

import { createAvailabilityCheck } from './editorDrafts';

/** Resolves with the photos that Edit again opens. A creation without `photos` gives its output, with `isSourceOutput`. */
export function loadCreationPhotos(creation) {
    return async (dispatch, getState, services) => {
        if (!creation.photos) {
            const uri = services.mediaStore.getFileUri(creation.outputUri);
            const photos = await importForRedaction(services, { uri, capturedOn: getCaptureDate(creation) });
            return photos.map(photo => ({ ...photo, isSourceOutput: true }));
        }
        if (!creation.photos.every(await createAvailabilityCheck(services, creation, creation.photos))) {
            throw new AppError('file-missing', `a source photo of creation ${creation.id} does not exist`);
        }
        return creation.photos;
    };
}
