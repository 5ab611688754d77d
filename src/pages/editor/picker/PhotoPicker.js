import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import SegmentedControl from '~/components/controls/SegmentedControl';
import { useSelection } from '~/components/hooks/useSelection';
import BottomBar from '~/components/layout/BottomBar';
import ScreenHeader from '~/components/layout/ScreenHeader';
import ProgressSheet from '~/components/overlays/ProgressSheet';
import ControlHint from '~/editor/controls/ControlHint';
import { SPACING } from '~/global/theme';
import { showToast } from '~/global/toast';

import AlbumSource from './AlbumSource';
import LibrarySource from './LibrarySource';
import SplitDialog from './SplitDialog';
import { usePhotoImport } from './usePhotoImport';

const SOURCES = [
    { id: 'library', title: 'Photos', icon: 'image-outline' },
    { id: 'album', title: 'From Album', icon: 'image-multiple-outline' },
];

function getTitle({ maxCount, albumToolId }) {
    if (albumToolId) {
        return 'From your Album';
    }
    return maxCount > 1 ? 'Choose photos' : 'Choose a photo';
}

function ConfirmBar({ selectedCount, minCount, maxCount, onConfirm }) {
    const label = { 0: 'Use photos', 1: 'Use 1 photo' }[selectedCount] ?? `Use ${selectedCount} photos`;

    return (
        <BottomBar>
            <ControlHint text={`Choose ${minCount} to ${maxCount} photos.`} />
            <AppButton label={label} isDisabled={selectedCount < minCount} onPress={onConfirm} />
        </BottomBar>
    );
}

function ImportProgress({ progress: { index, count, fraction }, onCancel }) {
    const label = count === 1 ? 'Opening your photo…' : `Opening photo ${index + 1} of ${count}…`;

    return <ProgressSheet title="One moment" label={label} fraction={fraction} onCancel={onCancel} />;
}

/**
 * Picks `minCount` to `maxCount` photos from the library, the system's picker or the Album, imports them and passes them
 * to `onPick`. With `albumToolId` it offers only that tool's creations, and keeps their transparency. With
 * `isSingleByDefault` a tap picks one photo at once, until the user asks to select several. A picker that
 * `isForRedaction` offers to split a long screenshot, and so gives up to `maxImportCount` photos.
 */
export default function PhotoPicker({
    minCount = 1,
    maxCount,
    albumToolId,
    isSingleByDefault = false,
    isForRedaction,
    maxImportCount = maxCount,
    onPick,
}) {
    const { colors } = useTheme();
    const [sourceId, setSourceId] = useState(albumToolId ? 'album' : 'library');
    const { selectedItems, selectedIds, toggleItem, setSelectedItems } = useSelection(
        maxCount > 1 && !isSingleByDefault ? [] : null,
    );
    const selectableCount = selectedIds ? maxCount : 1;
    const { importAssets, browsePhotos, cancelImport, progress, answerSplit } = usePhotoImport({
        minCount,
        maxCount: selectableCount,
        shouldKeepTransparency: Boolean(albumToolId),
        isForRedaction,
        maxImportCount,
        onPick,
    });

    function handlePress(asset) {
        if (!selectedIds) {
            importAssets([asset]);
        } else if (selectedIds.length < maxCount || selectedIds.includes(asset.id)) {
            toggleItem(asset);
        } else {
            showToast(`You can choose up to ${maxCount} photos.`);
        }
    }

    return (
        <View style={[styles.fill, { backgroundColor: colors.background }]}>
            <ScreenHeader title={getTitle({ maxCount: selectableCount, albumToolId })}>
                {!albumToolId && <AppButton isInHeader mode="text" label="Browse" onPress={browsePhotos} />}
            </ScreenHeader>
            {!albumToolId && (
                <SegmentedControl
                    label="Source"
                    options={SOURCES}
                    selectedId={sourceId}
                    onSelect={setSourceId}
                    style={styles.sources}
                />
            )}
            <View style={styles.fill}>
                {sourceId === 'album' ? (
                    <AlbumSource toolId={albumToolId} selectedIds={selectedIds} onPress={handlePress} />
                ) : (
                    <LibrarySource selectedIds={selectedIds} onPress={handlePress} onBrowse={browsePhotos} />
                )}
            </View>
            {selectedIds && (
                <ConfirmBar
                    selectedCount={selectedIds.length}
                    minCount={minCount}
                    maxCount={maxCount}
                    onConfirm={() => importAssets(selectedItems)}
                />
            )}
            {selectableCount < maxCount && (
                <BottomBar>
                    <AppButton
                        mode="tonal"
                        icon="checkbox-multiple-marked-outline"
                        label="Select several"
                        onPress={() => setSelectedItems([])}
                    />
                </BottomBar>
            )}
            {answerSplit && <SplitDialog onAnswer={answerSplit} onDismiss={cancelImport} />}
            {progress && !answerSplit && <ImportProgress progress={progress} onCancel={cancelImport} />}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    sources: { marginHorizontal: SPACING.lg, marginVertical: SPACING.md },
});
