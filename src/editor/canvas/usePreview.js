import { useEffect, useState } from 'react';
import { Skia } from '@shopify/react-native-skia';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { shallowEqual } from 'react-redux';

import { createPreviewLoop } from './createPreviewLoop';

function createEmptyPicture() {
    const recorder = Skia.PictureRecorder();
    recorder.beginRecording();
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
}

// The UI thread can draw a picture until it has applied the write that replaces it. Its queue keeps that order.
function disposeReplacedPicture(picture) {
    const disposePicture = () => picture?.dispose();
    scheduleOnUI(() => scheduleOnRN(disposePicture));
}

/**
 * Records the editor's preview into `sharedPicture` and `sharedSize`. It causes a render only when the `outputSize` or the
 * `error` that it also returns changes.
 */
export function usePreview(editor) {
    const [emptyPicture] = useState(createEmptyPicture);
    const sharedPicture = useSharedValue(emptyPicture);
    const sharedSize = useSharedValue({ width: 1, height: 1 });
    const [status, setStatus] = useState({});

    useEffect(() => {
        let shownFrame = {};

        function showFrame(frame) {
            const { picture = emptyPicture, outputSize, error } = frame;
            sharedPicture.set(picture);
            if (outputSize) {
                sharedSize.set(outputSize);
            }
            if (error || !shallowEqual(outputSize, shownFrame.outputSize)) {
                setStatus({ outputSize, error });
            }
            disposeReplacedPicture(shownFrame.picture);
            shownFrame = frame;
        }

        const stopRendering = createPreviewLoop(editor).startRendering(showFrame);
        return () => {
            stopRendering();
            showFrame({});
        };
    }, [editor, emptyPicture, sharedPicture, sharedSize]);

    return { ...status, sharedPicture, sharedSize };
}
