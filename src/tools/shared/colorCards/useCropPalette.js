import { useEffect, useState } from 'react';

import { useEditor, useParam } from '~/editor/session/editorContext';
import { useSettledState } from '~/editor/session/useSettledState';
import { logError } from '~/global/logger';

import { loadCropPalette } from './cropPalette';

/** Returns the palette inside the `photoRect` of a card's `getLayout`, as of the last finished gesture, if there is a photo. */
export function useCropPalette(getLayout) {
    const { readFile } = useEditor();
    const photo = useSettledState(state => state.photos[0]);
    const styleId = useParam('styleId');
    const [result, setResult] = useState(null);

    useEffect(() => {
        let isCurrent = true;
        if (photo) {
            loadCropPalette(photo, getLayout({ photos: [photo], params: { styleId } }).photoRect, readFile).then(
                palette => isCurrent && setResult({ fileName: photo.fileName, palette }),
                error => logError('loadCropPalette', error),
            );
        }
        return () => {
            isCurrent = false;
        };
    }, [photo, getLayout, styleId, readFile]);

    return result && result.fileName === photo?.fileName ? result.palette : photo?.palette;
}
