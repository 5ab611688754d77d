import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import LivePhotoPlayer from '~/components/media/LivePhotoPlayer';
import { useServices } from '~/global/ServicesContext';
import { getVideoFileName } from '~/pages/shared/creationDetails';

/** Loops a saved live photo, and shows its key frame while it is paused. */
export default function LivePhotoView({ creation }) {
    const { mediaStore } = useServices();
    const [isPaused, setIsPaused] = useState(useReducedMotion());
    // These are times in the source video. The saved video starts at startTime.
    const { startTime, endTime, stillTime } = creation.params;

    return (
        <LivePhotoPlayer
            uri={mediaStore.getFileUri(getVideoFileName(creation))}
            segment={{ startTime: 0, endTime: endTime - startTime }}
            isPaused={isPaused}
            pausedTime={stillTime - startTime}
            onPausedChange={setIsPaused}
        />
    );
}
