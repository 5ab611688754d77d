import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useTheme } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import SegmentedControl from '~/components/controls/SegmentedControl';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import { useSelection } from '~/components/hooks/useSelection';
import { useToastScope } from '~/components/hooks/useToastScope';
import BottomBar from '~/components/layout/BottomBar';
import ScreenHeader from '~/components/layout/ScreenHeader';
import ControlHint from '~/editor/controls/ControlHint';
import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { SPACING } from '~/global/theme';
import { showErrorToast, showToast } from '~/global/toast';
import { getPhotoErrorMessage } from '~/media/photoErrors';

import AlbumSource from './AlbumSource';
import LibrarySource from './LibrarySource';
import { usePhotoImport } from './usePhotoImport';

const SOURCES = [
    { id: 'library', title: msg({ message: 'Photos', context: 'photo library' }), icon: 'image-outline' },
    { id: 'album', title: msg`From Album`, icon: 'image-multiple-outline' },
];

function getTitle({ maxCount, albumToolId }) {
    if (albumToolId) {
        return msg`From your Album`;
    }
    return maxCount > 1 ? msg`Choose photos` : msg`Choose a photo`;
}

function reportBrowseError(error) {
    logError('browsePhotos', error);
    showErrorToast(getPhotoErrorMessage(error));
}

function ConfirmBar({ selectedCount, minCount, maxCount, onConfirm }) {
    const { t } = useLingui();
    const label = t`${plural(selectedCount, { 0: 'Use photos', one: 'Use # photo', other: 'Use # photos' })}`;

    return (
        <BottomBar>
            <ControlHint text={t`Choose ${minCount} to ${maxCount} photos.`} />
            <AppButton label={label} isDisabled={selectedCount < minCount} onPress={onConfirm} />
        </BottomBar>
    );
}

/**
 * Picks `minCount` to `maxCount` photos from the library, the system's picker or the Album, imports them for `tool` and passes
 * them to `onPick`. With `albumToolId` it lists only that tool's creations, and keeps their transparency. With
 * `isSingleByDefault` a tap picks one photo at once, until the user asks to select several. Splitting a long screenshot
 * gives up to `maxImportCount` photos.
 */
export default function PhotoPicker({
    tool,
    minCount = 1,
    maxCount,
    albumToolId,
    isSingleByDefault = false,
    maxImportCount = maxCount,
    onPick,
}) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const { mediaPicker } = useServices();
    const [sourceId, setSourceId] = useState(albumToolId ? 'album' : 'library');
    const { selectedItems, selectedIds, toggleItem, setSelectedItems } = useSelection(
        maxCount > 1 && !isSingleByDefault ? [] : null,
    );
    const selectableCount = selectedIds ? maxCount : 1;
    const remainingCount = selectableCount - (selectedIds?.length ?? 0);
    const { importPhotos, importOverlay } = usePhotoImport();
    const bindToast = useToastScope(selectedItems);
    const reportLimit = () => bindToast(showToast(msg`You can choose up to ${maxCount} photos.`));

    const [pickAssets] = useAsyncAction('pickAssets', async assets => {
        const options = { minCount, maxImportCount, shouldKeepTransparency: Boolean(albumToolId) };
        const photos = await importPhotos(tool, assets, options);
        if (photos) {
            onPick(photos);
        }
    });

    async function addBrowsedAssets() {
        const browsedAssets = await mediaPicker.pickPhotos({ maxCount: remainingCount });
        const assets = [...(selectedItems ?? []), ...browsedAssets];
        if (browsedAssets.length === 0) {
            return;
        }
        if (assets.length >= minCount) {
            await pickAssets(assets);
        } else {
            bindToast(showErrorToast(msg`Choose at least ${minCount} photos.`));
            await Promise.all(browsedAssets.map(asset => mediaPicker.releaseAsset(asset)));
        }
    }

    function browsePhotos() {
        if (remainingCount > 0) {
            addBrowsedAssets().catch(reportBrowseError);
        } else {
            reportLimit();
        }
    }

    function handlePress(asset) {
        if (!selectedIds) {
            pickAssets([asset]);
        } else if (remainingCount > 0 || selectedIds.includes(asset.id)) {
            toggleItem(asset);
        } else {
            reportLimit();
        }
    }

    return (
        <View style={[styles.fill, { backgroundColor: colors.background }]}>
            <ScreenHeader title={t(getTitle({ maxCount: selectableCount, albumToolId }))}>
                {!albumToolId && <AppButton isInHeader mode="text" label={t`Browse`} onPress={browsePhotos} />}
            </ScreenHeader>
            {!albumToolId && (
                <SegmentedControl
                    label={t`Source`}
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
                    onConfirm={() => pickAssets(selectedItems)}
                />
            )}
            {selectableCount < maxCount && (
                <BottomBar>
                    <AppButton
                        mode="tonal"
                        icon="checkbox-multiple-marked-outline"
                        label={t`Select several`}
                        onPress={() => setSelectedItems([])}
                    />
                </BottomBar>
            )}
            {importOverlay}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    sources: { marginHorizontal: SPACING.lg, marginVertical: SPACING.md },
});
