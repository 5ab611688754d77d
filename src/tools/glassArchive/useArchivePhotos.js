import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { selectSelectedPhotoIndex } from '~/editor/session/photoSelectors';

import { sortPhotoIndices } from './archiveMonths';

/** Returns the archive's photos, their indices in date order, the selection and the actions on it. */
export function useArchivePhotos() {
    const { tool, session, pickPhotos } = useEditor();
    const photos = useEditorState(state => state.photos);
    const selectedIndex = useEditorState(selectSelectedPhotoIndex);
    const sortedIndices = sortPhotoIndices(photos);
    const selectedPhoto = photos[selectedIndex];
    const otherPhotos = photos.filter(photo => photo !== selectedPhoto);
    const remainingCount = tool.photoCount.max - photos.length;

    function selectPhoto(selectedPhotoIndex) {
        session.updateView({ selectedPhotoIndex });
    }

    function updatePhotos(nextPhotos, nextSelectedIndex) {
        session.updateDocument({ photos: nextPhotos });
        selectPhoto(nextSelectedIndex);
    }

    async function addPhotos() {
        const pickedPhotos = await pickPhotos({ maxCount: remainingCount });
        if (pickedPhotos.length > 0) {
            updatePhotos([...photos, ...pickedPhotos], photos.length);
        }
    }

    function removePhoto() {
        const position = sortedIndices.indexOf(selectedIndex);
        const neighborIndex = sortedIndices[position + 1] ?? sortedIndices[position - 1];
        updatePhotos(otherPhotos, otherPhotos.indexOf(photos[neighborIndex]));
    }

    function setCaptureDate(targetPhotos, capturedOn) {
        session.updateDocument({
            photos: photos.map(photo => (targetPhotos.includes(photo) ? { ...photo, capturedOn } : photo)),
        });
    }

    return {
        photos,
        sortedIndices,
        selectedIndex,
        isFull: remainingCount === 0,
        selectPhoto,
        addPhotos,
        removePhoto,
        setCaptureDate,
        setCover: () => updatePhotos([selectedPhoto, ...otherPhotos], 0),
    };
}
