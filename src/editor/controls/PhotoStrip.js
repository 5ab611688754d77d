import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import { useTheme } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import AppIconButton from '~/components/controls/AppIconButton';
import Touchable from '~/components/controls/Touchable';
import { movePhoto } from '~/editor/document/documentEdits';
import { isPhotoBatchTool } from '~/editor/document/items';
import { selectItemCount } from '~/editor/session/createEditorSession';
import { useEditor, useEditorState } from '~/editor/session/editorContext';
import { selectSelectedPhotoIndex, selectStripPhotoCount } from '~/editor/session/photoSelectors';
import { RADII, SPACING } from '~/global/theme';

import BatchPhotoControls, { useAddItems } from './BatchPhotoControls';
import ControlButton from './ControlButton';
import ControlRow from './ControlRow';
import OptionScroller from './OptionScroller';
import SelectionRing from './SelectionRing';
import { usePanelSizes } from './usePanelSizes';
import { formatPhotoNumber } from './valueFormats';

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

    // One long screenshot can come back as several photos, of which the later ones become items of their own.
    async function insertPickedPhotos({ index, removedCount, maxCount }) {
        const state = session.getState();
        const freeItemCount = (tool.maxItemCount ?? 1) - selectItemCount(state);
        const pickedPhotos = await pickPhotos({ maxCount, maxImportCount: maxCount + freeItemCount });
        const addedItems = pickedPhotos.slice(maxCount).map(photo => ({ photos: [photo] }));
        if (addedItems.length > 0) {
            session.spliceItems(state.itemIndex, 1, [{ photos: pickedPhotos.slice(0, maxCount) }, ...addedItems]);
        } else if (pickedPhotos.length > 0) {
            session.updateDocument({ photos: splicePhotos(photos, index, removedCount, pickedPhotos) });
            selectPhoto(index);
        }
    }

    function moveSelectedPhoto(offset) {
        session.updateDocument({ photos: movePhoto(photos, selectedIndex, selectedIndex + offset) });
        selectPhoto(selectedIndex + offset);
    }

    return {
        photos: photos.slice(0, photoCount),
        selectedIndex,
        selectPhoto,
        moveSelectedPhoto,
        addPhotos: () =>
            insertPickedPhotos({ index: photoCount, removedCount: 0, maxCount: tool.photoCount.max - photoCount }),
        replacePhoto: () => insertPickedPhotos({ index: selectedIndex, removedCount: 1, maxCount: 1 }),
        removePhoto: () => session.updateDocument({ photos: splicePhotos(photos, selectedIndex, 1) }),
    };
}

function PhotoThumbnail({ photo, isSelected }) {
    const { getPhotoUri } = useEditor();
    const size = usePanelSizes().photoThumbnailSize;

    return (
        <SelectionRing isSelected={isSelected} borderRadius={RADII.sm}>
            <Image source={getPhotoUri(photo)} alt="" cachePolicy="memory" style={{ width: size, height: size }} />
        </SelectionRing>
    );
}

function SinglePhoto({ strip: { photos, replacePhoto, removePhoto }, isOptional }) {
    const { t } = useLingui();
    const { tool } = useEditor();
    const addItems = useAddItems();

    return (
        <View style={styles.singlePhoto}>
            <PhotoThumbnail photo={photos[0]} />
            <AppButton mode="tonal" icon="image-refresh-outline" label={t`Replace`} onPress={replacePhoto} />
            {isOptional && <AppButton mode="tonal" label={t`Remove`} onPress={removePhoto} />}
            {isPhotoBatchTool(tool) && <AppButton mode="tonal" label={t`Add more`} onPress={addItems} />}
        </View>
    );
}

function PhotoSequence({ strip, min, max }) {
    const { t } = useLingui();
    const { photos, selectedIndex, selectPhoto, moveSelectedPhoto, addPhotos, replacePhoto, removePhoto } = strip;
    const { colors } = useTheme();
    const size = usePanelSizes().photoThumbnailSize;
    const addButtonStyle = [styles.addButton, { width: size, height: size, borderColor: colors.outline }];

    return (
        <>
            <OptionScroller label={t`Photos`}>
                {photos.map((photo, index) => (
                    <Touchable
                        key={photo.fileName}
                        role="radio"
                        aria-label={formatPhotoNumber(index)}
                        aria-checked={index === selectedIndex}
                        onPress={() => selectPhoto(index)}
                    >
                        <PhotoThumbnail photo={photo} isSelected={index === selectedIndex} />
                    </Touchable>
                ))}
                {photos.length < max && (
                    <AppIconButton icon="plus" label={t`Add photos`} onPress={addPhotos} style={addButtonStyle} />
                )}
            </OptionScroller>
            <ControlRow>
                <ControlButton
                    icon="arrow-left"
                    label={t({ message: 'Earlier', context: 'photo order' })}
                    isDisabled={selectedIndex === 0}
                    onPress={() => moveSelectedPhoto(-1)}
                />
                <ControlButton
                    icon="arrow-right"
                    label={t({ message: 'Later', context: 'photo order' })}
                    isDisabled={selectedIndex === photos.length - 1}
                    onPress={() => moveSelectedPhoto(1)}
                />
                <ControlButton icon="image-refresh-outline" label={t`Replace`} onPress={replacePhoto} />
                <ControlButton
                    icon="trash-can-outline"
                    label={t`Remove`}
                    isDisabled={photos.length <= min}
                    onPress={removePhoto}
                />
            </ControlRow>
        </>
    );
}

/** The work's photos, with the actions that the tool's `photoCount` allows: add, replace, remove and reorder. */
export default function PhotoStrip() {
    const { t } = useLingui();
    const { tool } = useEditor();
    const { min, max } = tool.photoCount;
    const strip = usePhotoStrip();
    const isPhotoBatch = useEditorState(state => isPhotoBatchTool(tool) && selectItemCount(state) > 1);

    if (isPhotoBatch) {
        return <BatchPhotoControls onReplace={strip.replacePhoto} />;
    }
    if (strip.photos.length === 0) {
        return <AppButton mode="tonal" icon="image-plus-outline" label={t`Add a photo`} onPress={strip.addPhotos} />;
    }
    return max === 1 ? (
        <SinglePhoto strip={strip} isOptional={min === 0} />
    ) : (
        <PhotoSequence strip={strip} min={min} max={max} />
    );
}

const styles = StyleSheet.create({
    singlePhoto: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
    addButton: { borderWidth: 1, borderStyle: 'dashed', borderRadius: RADII.sm },
});
