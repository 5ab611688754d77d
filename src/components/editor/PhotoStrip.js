import { StyleSheet } from 'react-native';
import { Image } from 'expo-image';
import { useTheme } from 'react-native-paper';

import AppButton from '~/components/AppButton';
import AppIconButton from '~/components/AppIconButton';
import Touchable from '~/components/Touchable';
import { RADII } from '~/global/theme';

import ControlButton from './ControlButton';
import ControlRow from './ControlRow';
import { useEditor, useEditorState } from './editorContext';
import OptionScroller from './OptionScroller';
import { selectSelectedPhotoIndex, selectStripPhotoCount } from './photoSelectors';
import SelectionRing from './SelectionRing';
import { usePanelSizes } from './usePanelSizes';

function splicePhotos(photos, index, removedCount, addedPhotos = []) {
    return [...photos.slice(0, index), ...addedPhotos, ...photos.slice(index + removedCount)];
}

function usePhotoStrip() {
    const { tool, session, pickPhotos } = useEditor();
    const photos = useEditorState(state => state.photos);
    const photoCount = useEditorState(selectStripPhotoCount);
    const selectedIndex = useEditorState(selectSelectedPhotoIndex);

    function selectPhoto(selectedPhotoIndex) {
        session.updateView({ selectedPhotoIndex });
    }

    async function insertPickedPhotos({ index, removedCount, maxCount }) {
        const pickedPhotos = await pickPhotos({ maxCount });
        if (pickedPhotos.length > 0) {
            session.updateDocument({ photos: splicePhotos(photos, index, removedCount, pickedPhotos) });
            selectPhoto(index);
        }
    }

    function movePhoto(offset) {
        const otherPhotos = splicePhotos(photos, selectedIndex, 1);
        session.updateDocument({ photos: splicePhotos(otherPhotos, selectedIndex + offset, 0, [photos[selectedIndex]]) });
        selectPhoto(selectedIndex + offset);
    }

    return {
        photos: photos.slice(0, photoCount),
        selectedIndex,
        selectPhoto,
        movePhoto,
        addPhotos: () =>
            insertPickedPhotos({ index: photoCount, removedCount: 0, maxCount: tool.photoCount.max - photoCount }),
        replacePhoto: () => insertPickedPhotos({ index: selectedIndex, removedCount: 1, maxCount: 1 }),
        removePhoto: () => session.updateDocument({ photos: splicePhotos(photos, selectedIndex, 1) }),
    };
}

/** The work's photos, with the actions that the tool's `photoCount` allows: add, replace, remove and reorder. */
export default function PhotoStrip() {
    const { tool, getPhotoUri } = useEditor();
    const { colors } = useTheme();
    const { photoThumbnailSize } = usePanelSizes();
    const { photos, selectedIndex, selectPhoto, movePhoto, addPhotos, replacePhoto, removePhoto } = usePhotoStrip();
    const { min, max } = tool.photoCount;
    const sizeStyle = { width: photoThumbnailSize, height: photoThumbnailSize };

    if (photos.length === 0) {
        return <AppButton mode="tonal" icon="image-plus-outline" label="Add a photo" onPress={addPhotos} />;
    }
    return (
        <>
            <OptionScroller label="Photos">
                {photos.map((photo, index) => (
                    <Touchable
                        key={photo.fileName}
                        role="radio"
                        aria-label={`Photo ${index + 1}`}
                        aria-checked={index === selectedIndex}
                        onPress={() => selectPhoto(index)}
                    >
                        <SelectionRing isSelected={max > 1 && index === selectedIndex} borderRadius={RADII.sm}>
                            <Image source={getPhotoUri(photo)} alt="" cachePolicy="memory" style={sizeStyle} />
                        </SelectionRing>
                    </Touchable>
                ))}
                {photos.length < max && (
                    <AppIconButton
                        icon="plus"
                        label="Add photos"
                        onPress={addPhotos}
                        style={[styles.addButton, sizeStyle, { borderColor: colors.outline }]}
                    />
                )}
            </OptionScroller>
            <ControlRow>
                {max > 1 && (
                    <ControlButton
                        icon="arrow-left"
                        label="Earlier"
                        isDisabled={selectedIndex === 0}
                        onPress={() => movePhoto(-1)}
                    />
                )}
                {max > 1 && (
                    <ControlButton
                        icon="arrow-right"
                        label="Later"
                        isDisabled={selectedIndex === photos.length - 1}
                        onPress={() => movePhoto(1)}
                    />
                )}
                <ControlButton icon="image-refresh-outline" label="Replace" onPress={replacePhoto} />
                {min < max && (
                    <ControlButton
                        icon="trash-can-outline"
                        label="Remove"
                        isDisabled={photos.length <= min}
                        onPress={removePhoto}
                    />
                )}
            </ControlRow>
        </>
    );
}

const styles = StyleSheet.create({
    addButton: { borderWidth: 1, borderStyle: 'dashed', borderRadius: RADII.sm },
});
