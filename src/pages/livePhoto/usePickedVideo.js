import { useEffect, useState } from 'react';

import { useAbortableTask } from '~/components/hooks/useAbortableTask';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { closeVideo, openVideo } from '~/media/video/openVideo';

import { getVideoErrorMessage } from './videoErrors';

/**
 * Holds the open video and deletes its files when it is replaced or the screen closes. A rejected video keeps the previous
 * one and calls `onError({ title, body })`.
 */
export function usePickedVideo(onError) {
    const services = useServices();
    const [video, setVideo] = useState(null);
    const { createSignal } = useAbortableTask();

    useEffect(() => (video ? () => closeVideo(services, video) : undefined), [services, video]);

    const [pickVideo, isPicking] = useAsyncAction('pickVideo', async () => {
        const signal = createSignal();
        try {
            const asset = await services.mediaPicker.pickVideo();
            if (asset) {
                setVideo(await openVideo(services, asset, { signal }));
            }
        } catch (error) {
            if (!signal.aborted) {
                logError('openVideo', error);
                onError(getVideoErrorMessage(error));
            }
        }
    });

    return { video, isPicking, pickVideo };
}
