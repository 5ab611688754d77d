import { useState } from 'react';
import { msg } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { useAbortableTask } from '~/components/hooks/useAbortableTask';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { useServices } from '~/global/ServicesContext';
import { ROUTES } from '~/navigation/routes';
import { useCreationActions } from '~/pages/shared/useCreationActions';
import { saveLivePhoto } from '~/store/actions/livePhotos';

const MESSAGES_BY_CODE = {
    'file-missing': msg`That video is no longer on this phone. Choose it again.`,
    'video-unreadable': msg`That part of the video can’t be read. Try another part, or another video.`,
};

/**
 * Returns `{ startSave, cancelSave, isSaving, progress }`. `startSave({ video, segment, stillTime })` stores the live photo
 * in the Album before it asks the photo library, so a failure there loses nothing.
 */
export function useLivePhotoSave() {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const { haptics } = useServices();
    const { saveToPhotos } = useCreationActions();
    const { createSignal, abortTask } = useAbortableTask();
    const [progress, setProgress] = useState(0);

    async function runSave(selection) {
        const signal = createSignal();
        setProgress(0);
        try {
            const creation = await dispatch(saveLivePhoto({ ...selection, onProgress: setProgress, signal }));
            // A cancel during the last writes leaves the live photo in the Album and goes no further.
            if (!signal.aborted) {
                haptics.playSuccess();
                navigation.navigate(ROUTES.creationViewer, { creationId: creation.id });
                await saveToPhotos(creation);
            }
        } catch (error) {
            if (!signal.aborted) {
                throw error;
            }
        }
    }

    const [startSave, isSaving] = useAsyncAction('saveLivePhoto', runSave, MESSAGES_BY_CODE);
    return { startSave, cancelSave: abortTask, isSaving, progress };
}
