import { useEffect, useState } from 'react';

import { logError } from '~/global/logger';

import { useEditor, useEditorState } from './editorContext';

function isSamePhotoFile(first, second) {
    return first?.fileName === second?.fileName;
}

/** Returns the RGBA `{ data, width, height }` of a small copy of the first photo, or null while there is none. */
export function usePhotoSample(maxEdgePx) {
    const { renderer } = useEditor();
    const photo = useEditorState(state => state.photos[0], isSamePhotoFile);
    const [sample, setSample] = useState(null);

    useEffect(() => {
        if (photo) {
            renderer.samplePhoto(photo, maxEdgePx).then(
                pixels => setSample({ photo, pixels }),
                error => logError('samplePhoto', error),
            );
        }
    }, [renderer, photo, maxEdgePx]);

    return sample && sample.photo === photo ? sample.pixels : null;
}
