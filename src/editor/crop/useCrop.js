import { shallowEqual } from 'react-redux';

import { useEditor } from '~/editor/session/editorContext';
import { getCrop, removeCrop } from '~/graphics/photoTransform';

import { getCropBox } from './cropBox';

/** Returns the selectors and the update function of the photo that is being cropped, in the tool's frame or with a box. */
export function useCrop() {
    const { tool, session, selectPhotoFrame } = useEditor();
    const hasBox = !tool.getPhotoFrame;

    function selectFrame(state) {
        if (!hasBox) {
            return selectPhotoFrame(state);
        }
        return state.photos.length > 0 ? { photoIndex: 0, ...getCropBox(state.photos[0]) } : null;
    }

    function selectPhoto(state) {
        return state.photos[selectFrame(state)?.photoIndex];
    }

    /** Stores the result of `getNextCrop(photo, frame, ...args)`. Null restores the default crop. */
    function updateCrop(getNextCrop, ...args) {
        const state = session.getState();
        const frame = selectFrame(state);
        const photo = state.photos[frame.photoIndex];
        const crop = getNextCrop(photo, frame, ...args);
        const nextPhoto = crop ? { ...photo, crop } : removeCrop(photo);
        // A press at the end of a range must not become an undo step.
        if (!shallowEqual(crop, getCrop(photo, frame.rect))) {
            session.updateDocument({
                photos: state.photos.map((other, index) => (index === frame.photoIndex ? nextPhoto : other)),
            });
        }
    }

    return { hasBox, selectFrame, selectPhoto, updateCrop };
}
