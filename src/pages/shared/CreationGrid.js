import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import SelectionMark from '~/components/controls/SelectionMark';
import Touchable from '~/components/controls/Touchable';
import AppList from '~/components/layout/AppList';
import { RADII, SPACING } from '~/global/theme';

import { getCreationFormat, getCreationLabel, getVideoFileName } from './creationDetails';
import CreationThumbnail from './CreationThumbnail';

const MIN_COLUMN_WIDTH = 120;
const BADGES_BY_FORMAT = { gif: 'GIF', pdf: 'PDF' };

function CreationTile({ creation, getCaption, selectedIds, onPress, onLongPress }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const badgeText = getVideoFileName(creation) ? t`LIVE` : BADGES_BY_FORMAT[getCreationFormat(creation)];
    const isSelected = selectedIds?.includes(creation.id);
    const caption = getCaption?.(creation);

    return (
        <Touchable
            role={selectedIds ? 'checkbox' : 'button'}
            aria-label={caption ?? getCreationLabel(creation)}
            aria-checked={isSelected}
            onPress={() => onPress(creation)}
            onLongPress={onLongPress && (() => onLongPress(creation))}
            style={[styles.tile, { backgroundColor: isSelected ? colors.primaryContainer : colors.surfaceVariant }]}
        >
            <CreationThumbnail creation={creation} style={styles.thumbnail} />
            {caption && (
                <Text variant="labelMedium" numberOfLines={2} style={styles.caption}>
                    {caption}
                </Text>
            )}
            {badgeText && (
                <View style={[styles.badge, { backgroundColor: colors.inverseSurface }]}>
                    <Text variant="labelSmall" style={{ color: colors.inverseOnSurface }}>
                        {badgeText}
                    </Text>
                </View>
            )}
            {selectedIds && <SelectionMark isSelected={isSelected} />}
        </Touchable>
    );
}

/**
 * A grid of `creations` that mounts only what is on screen. With `selectedIds`, its tiles are checkboxes, and
 * `getCaption(creation)` names each.
 */
export default function CreationGrid({ creations, ...tileProps }) {
    const insets = useSafeAreaInsets();
    const columnCount = Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH);

    return (
        <AppList
            data={creations}
            numColumns={columnCount}
            renderItem={({ item }) => <CreationTile creation={item} {...tileProps} />}
            contentContainerStyle={{ padding: SPACING.sm, paddingBottom: insets.bottom + SPACING.sm }}
        />
    );
}

const styles = StyleSheet.create({
    tile: { aspectRatio: 1, margin: SPACING.xs, padding: SPACING.sm, borderRadius: RADII.md },
    thumbnail: { flex: 1 },
    caption: { marginTop: SPACING.xs, textAlign: 'center' },
    badge: {
        position: 'absolute',
        left: SPACING.sm,
        bottom: SPACING.sm,
        paddingHorizontal: SPACING.xs,
        borderRadius: RADII.sm,
    },
});
