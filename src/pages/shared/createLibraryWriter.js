import { msg, plural } from '@lingui/core/macro';

import { getFailureMessage } from '~/components/hooks/useAsyncAction';
import { AppError } from '~/errors/AppError';
import { logError } from '~/global/logger';
import { showErrorToast, showToast } from '~/global/toast';

import { getCreationFormat, getVideoFileName } from './creationDetails';
import { createNamedFileCopier } from './namedFiles';

const MESSAGES_BY_CODE = { 'unsupported-format': msg`Photos can’t hold a PDF. Use Share for that.` };

async function addToPhotoLibrary({ mediaStore, photoLibrary }, creation, copyNamedFile) {
    if (getCreationFormat(creation) === 'pdf') {
        throw new AppError('unsupported-format', 'the photo library does not accept the format pdf');
    }
    const videoFileName = getVideoFileName(creation);
    const copyUris = [await copyNamedFile(creation)];
    try {
        if (videoFileName && photoLibrary.livePhotoFormat === 'pairedMovie') {
            copyUris.push(await copyNamedFile(creation, videoFileName));
            await photoLibrary.saveLivePhoto(...copyUris);
        } else {
            await photoLibrary.saveImage(copyUris[0]);
        }
    } finally {
        await Promise.all(copyUris.map(mediaStore.deleteNamedCopy)).catch(error => logError('deleteNamedCopy', error));
    }
}

/**
 * Creates `{ addCreation, reportOutcome }`, which save creations to Photos and then tell the user once. Neither rejects.
 * `savedIds` collects the ids that are saved, and none of them is saved twice.
 */
export function createLibraryWriter(services, savedIds = new Set()) {
    const attemptedIds = new Set(savedIds);
    const copyNamedFile = createNamedFileCopier(services.mediaStore);
    let lastError = null;

    async function addCreation(creation) {
        const isRepeat = attemptedIds.has(creation.id);
        attemptedIds.add(creation.id);
        // After a denial, Android would ask for the permission again with each file.
        if (isRepeat || lastError?.code === 'permission-denied') {
            return;
        }
        try {
            await addToPhotoLibrary(services, creation, copyNamedFile);
            savedIds.add(creation.id);
        } catch (error) {
            logError('saveToPhotos', error);
            lastError = error;
        }
    }

    function reportOutcome() {
        const [savedCount, attemptCount] = [savedIds.size, attemptedIds.size];
        if (!lastError) {
            showToast(savedCount === 1 ? msg`Saved to Photos` : msg`${savedCount} saved to Photos`);
        } else if (lastError.code === 'permission-denied') {
            const message = msg`${plural(attemptCount, {
                one: 'It’s in your Album, but Deckle isn’t allowed to add to Photos.',
                other: 'They’re in your Album, but Deckle isn’t allowed to add to Photos.',
            })}`;
            showToast(message, { label: msg`Settings`, onPress: () => services.links.openSettings() });
        } else {
            const reason = getFailureMessage(lastError, MESSAGES_BY_CODE);
            showErrorToast(attemptCount === 1 ? reason : msg`${savedCount} of ${attemptCount} saved to Photos. ${reason}`);
        }
    }

    return { addCreation, reportOutcome };
}
