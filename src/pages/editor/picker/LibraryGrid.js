import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppButton from '~/components/controls/AppButton';
import SelectionMark from '~/components/controls/SelectionMark';
import Touchable from '~/components/controls/Touchable';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import AppList from '~/components/layout/AppList';
import LoadingIndicator from '~/components/status/LoadingIndicator';
import StatusMessage from '~/components/status/StatusMessage';
import { formatDisplayDate } from '~/global/dates';
import { useServices } from '~/global/ServicesContext';
import { SPACING } from '~/global/theme';

import { useLibraryPhotos } from './useLibraryPhotos';

const MIN_COLUMN_WIDTH = 105;

function PhotoTile({ asset, selectedIds, onPress }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const selectionNumber = selectedIds ? selectedIds.indexOf(asset.id) + 1 : 0;
    const date = asset.capturedOn && formatDisplayDate(asset.capturedOn);

    return (
        <Touchable
            role={selectedIds ? 'checkbox' : 'button'}
            aria-label={date ? t`Library photo, ${date}` : t`Library photo`}
            aria-checked={selectedIds ? selectionNumber > 0 : undefined}
            onPress={() => onPress(asset)}
            style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}
        >
            {/* The disk cache would keep a copy of a photo that the user then redacts. */}
            <Image source={asset.uri} alt="" recyclingKey={asset.id} cachePolicy="memory" style={styles.fill} />
            {selectedIds && <SelectionMark isSelected={selectionNumber > 0} number={selectionNumber} />}
        </Touchable>
    );
}

function LimitedAccessBar({ onSelectionChanged }) {
    const { t } = useLingui();
    const { photoLibrary } = useServices();
    const { colors } = useTheme();
    const [selectMorePhotos] = useAsyncAction('selectMorePhotos', async () => {
        await photoLibrary.selectMorePhotos();
        onSelectionChanged();
    });

    return (
        <View style={styles.limitedBar}>
            <Text variant="bodySmall" style={[styles.fill, { color: colors.onSurfaceVariant }]}>
                {t`Deckle sees only the photos you’ve allowed.`}
            </Text>
            <AppButton mode="text" label={t`Select more photos`} onPress={selectMorePhotos} style={styles.limitedButton} />
        </View>
    );
}

/** The photos that the app may see, newest first. With `selectedIds`, its tiles are numbered checkboxes. */
export default function LibraryGrid({ isLimited, browseButton, ...tileProps }) {
    const { t } = useLingui();
    const insets = useSafeAreaInsets();
    const columnCount = Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH);
    const { assets, error, loadMore, reloadPhotos } = useLibraryPhotos();

    if (!assets) {
        return <LoadingIndicator />;
    }
    if (error && assets.length === 0) {
        return (
            <StatusMessage
                icon="alert-circle-outline"
                title={t`Your photos didn’t load`}
                body={t`Try again, or browse for one.`}
            >
                <AppButton label={t`Retry`} onPress={reloadPhotos} />
                {browseButton}
            </StatusMessage>
        );
    }
    return (
        <>
            {isLimited && <LimitedAccessBar onSelectionChanged={reloadPhotos} />}
            {assets.length === 0 ? (
                <StatusMessage
                    icon="image-outline"
                    title={t`No photos to show`}
                    body={t`Photos that Deckle can see appear here.`}
                >
                    {browseButton}
                </StatusMessage>
            ) : (
                <AppList
                    data={assets}
                    numColumns={columnCount}
                    renderItem={({ item }) => <PhotoTile asset={item} {...tileProps} />}
                    onEndReached={loadMore}
                    contentContainerStyle={{ paddingBottom: insets.bottom }}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    tile: { aspectRatio: 1, margin: 1 },
    limitedBar: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg, paddingBottom: SPACING.sm },
    limitedButton: { maxWidth: '60%' },
});
