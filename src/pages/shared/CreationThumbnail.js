import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Image } from 'expo-image';
import { Icon, useTheme } from 'react-native-paper';

import { useServices } from '~/global/ServicesContext';
import { ICON_SIZES } from '~/global/theme';

/** A creation's whole thumbnail in the box that `style` gives, or a symbol when its file is missing. */
export default function CreationThumbnail({ creation: { thumbnailUri }, style }) {
    const { mediaStore } = useServices();
    const { colors } = useTheme();
    // Not a boolean, because a list recycles this component for other creations.
    const [failedUri, setFailedUri] = useState(null);

    if (failedUri === thumbnailUri) {
        return (
            <View style={[styles.missing, style]}>
                <Icon source="image-off-outline" size={ICON_SIZES.lg} color={colors.onSurfaceVariant} />
            </View>
        );
    }
    return (
        <Image
            source={mediaStore.getFileUri(thumbnailUri)}
            alt=""
            recyclingKey={thumbnailUri}
            // A copy in the disk cache would outlive a deleted creation.
            cachePolicy="memory"
            contentFit="contain"
            onError={() => setFailedUri(thumbnailUri)}
            style={style}
        />
    );
}

const styles = StyleSheet.create({
    missing: { alignItems: 'center', justifyContent: 'center' },
});
