import { StyleSheet, View } from 'react-native';
import { Image } from 'expo-image';
import { Text, useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import LockBadge, { getLockableLabel } from '~/components/controls/LockBadge';
import Touchable from '~/components/controls/Touchable';
import { useTranslateText } from '~/components/hooks/useTranslateText';
import { RADII, SPACING } from '~/global/theme';
import { selectIsItemLocked } from '~/store/reducers/account';
import { TILE_DESCRIPTIONS } from '~/tools/tileDescriptions';
import { getTilePicture } from '~/tools/tilePictures';

export default function ToolTile({ tile, width, onPress }) {
    const translateText = useTranslateText();
    const { colors } = useTheme();
    const isLocked = useSelector(state => selectIsItemLocked(state, tile));

    return (
        <Touchable
            aria-label={getLockableLabel(translateText(tile.title), isLocked)}
            accessibilityHint={translateText(TILE_DESCRIPTIONS[tile.id])}
            onPress={onPress}
            style={[styles.tile, { width }]}
        >
            <Image source={getTilePicture(tile.id)} style={[styles.picture, { backgroundColor: colors.surfaceVariant }]} />
            <View>
                <Text variant="labelLarge">{translateText(tile.title)}</Text>
                <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                    {translateText(TILE_DESCRIPTIONS[tile.id])}
                </Text>
            </View>
            {isLocked && <LockBadge style={styles.badge} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: { gap: SPACING.xs, marginBottom: SPACING.xs },
    picture: { width: '100%', aspectRatio: 1, borderRadius: RADII.md },
    badge: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
