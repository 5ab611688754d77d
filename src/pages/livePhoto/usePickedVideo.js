import { useEffect, useState } from 'react';

import { useAbortableTask } from '~/components/hooks/useAbortableTask';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { closeVideo, openVideo } from '~/media/video/openVideo';

import { getVideoErrorMessage } from './videoErrors';

/**
 * Holds the open video and deletes its files when it is replaced or the screen closes. A refused video keeps the previous
 * one and calls `onRefusal({ title, body })`. `progress` is null unless a video is being opened.
 */
export function usePickedVideo(onRefusal) {
    const services = useServices();
    const [video, setVideo] = useState(null);
    const [progress, setProgress] = useState(null);
    const { createSignal, abortTask } = useAbortableTask();

    useEffect(() => (video ? () => closeVideo(services, video) : undefined), [services, video]);

    const [pickVideo, isPicking] = useAsyncAction('pickVideo', async () => {
        const signal = createSignal();
        // The encoder can report progress after it has finished or was cancelled.
        const onProgress = fraction => setProgress(previous => (previous === null ? null : fraction));
        try {
            const asset = await services.mediaPicker.pickVideo();
            if (asset) {
                setProgress(0);
                setVideo(await openVideo(services, asset, { onProgress, signal }));
            }
        } catch (error) {
            if (!signal.aborted) {
                logError('openVideo', error);
                onRefusal(getVideoErrorMessage(error));
            }
        } finally {
            setProgress(null);
        }
    });

    return { video, progress, isPicking, pickVideo, cancelOpening: abortTask };
}
