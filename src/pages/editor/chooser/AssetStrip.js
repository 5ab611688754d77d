import { FlatList, StyleSheet } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import { useTheme } from 'react-native-paper';

import SelectionMark from '~/components/controls/SelectionMark';
import Touchable from '~/components/controls/Touchable';
import { formatPhotoNumber } from '~/editor/controls/valueFormats';
import { RADII, SPACING } from '~/global/theme';

const THUMBNAIL_SIZE = 96;

// The disk cache would keep a copy of a photo that the user then redacts.
function AssetImage({ asset, ...imageProps }) {
    return <Image source={asset.thumbnailUri ?? asset.uri} cachePolicy="memory" {...imageProps} />;
}

/** The photos that a tool is about to get. Of several, each is a checkbox with its position in `selectedIds`. */
export default function AssetStrip({ assets, selectedIds, onToggle }) {
    const { t } = useLingui();
    const { colors } = useTheme();

    function renderAsset({ item: asset, index }) {
        const selectionNumber = selectedIds.indexOf(asset.id) + 1;
        if (assets.length === 1) {
            return <AssetImage asset={asset} alt={t`Your picture`} contentFit="contain" style={styles.single} />;
        }
        return (
            <Touchable
                role="checkbox"
                aria-label={formatPhotoNumber(index)}
                aria-checked={selectionNumber > 0}
                onPress={() => onToggle(asset)}
            >
                <AssetImage asset={asset} alt="" style={[styles.thumbnail, { backgroundColor: colors.surfaceVariant }]} />
                <SelectionMark isSelected={selectionNumber > 0} number={selectionNumber} />
            </Touchable>
        );
    }

    return (
        <FlatList
            horizontal
            data={assets}
            renderItem={renderAsset}
            windowSize={3}
            showsHorizontalScrollIndicator={false}
            style={[styles.strip, { backgroundColor: colors.canvas }]}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    strip: { flexGrow: 0, flexShrink: 0 },
    content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, padding: SPACING.lg },
    thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.sm },
    single: { width: 2.5 * THUMBNAIL_SIZE, height: 1.25 * THUMBNAIL_SIZE },
});
