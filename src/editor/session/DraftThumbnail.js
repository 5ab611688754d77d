import { useEffect, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Image } from 'expo-image';
import { Icon, useTheme } from 'react-native-paper';

import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { ICON_SIZES, RADII } from '~/global/theme';

import { getScreenSizePx } from './getScreenSizePx';
import { renderDraftThumbnail } from './renderDraftThumbnail';

/** Returns a data URI of the draft of `edit`: undefined while it renders, and null when none can be shown. */
export function useDraftThumbnail(tool, edit, maxEdgePx) {
    const services = useServices();
    const [uri, setUri] = useState();

    useEffect(() => {
        renderDraftThumbnail({ tool, edit, services, screenSize: getScreenSizePx(), maxEdgePx }).then(setUri, error => {
            logError('renderDraftThumbnail', error);
            setUri(null);
        });
    }, [tool, edit, services, maxEdgePx]);

    return uri;
}

/** The draft of `edit` in a square of `size` points, or an icon when it cannot be shown. */
export default function DraftThumbnail({ tool, edit, size, style }) {
    const { colors } = useTheme();
    const uri = useDraftThumbnail(tool, edit, PixelRatio.getPixelSizeForLayoutSize(size));

    return (
        <View aria-hidden style={[styles.frame, { width: size, height: size, backgroundColor: colors.canvas }, style]}>
            {uri === null && <Icon source="eye-off-outline" size={ICON_SIZES.lg} color={colors.onSurfaceVariant} />}
            {uri && (
                <Image testID="draft-thumbnail" source={uri} contentFit="contain" cachePolicy="none" style={styles.image} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.sm, overflow: 'hidden' },
    image: { width: '100%', height: '100%' },
});
