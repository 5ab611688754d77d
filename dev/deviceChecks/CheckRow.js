import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Image } from 'expo-image';
import { Icon, Text, useTheme } from 'react-native-paper';

import Touchable from '~/components/controls/Touchable';
import { ICON_SIZES, SPACING } from '~/global/theme';

const THUMBNAIL_SIZE = 56;
const ICONS_BY_STATUS = {
    pending: { source: 'play-circle-outline', colorName: 'onSurfaceVariant' },
    passed: { source: 'check-circle', colorName: 'success' },
    failed: { source: 'close-circle', colorName: 'error' },
};

/** One check with its latest result. Pressing it runs the check. */
export default function CheckRow({ title, status = 'pending', detail, durationMs, imageUri, shouldShowDuration, onPress }) {
    const { colors } = useTheme();
    const icon = ICONS_BY_STATUS[status];
    const durationText = shouldShowDuration && status === 'passed' && `${Math.ceil(durationMs)} ms`;
    const summary = [durationText, detail].filter(Boolean).join(' · ');

    return (
        <Touchable aria-label={[title, status, summary].filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
            {icon ? (
                <Icon source={icon.source} size={ICON_SIZES.lg} color={colors[icon.colorName]} />
            ) : (
                <ActivityIndicator color={colors.primary} style={styles.spinner} />
            )}
            <View style={styles.texts}>
                <Text variant="bodyLarge">{title}</Text>
                {summary !== '' && (
                    <Text
                        variant="bodySmall"
                        style={{ color: status === 'failed' ? colors.error : colors.onSurfaceVariant }}
                    >
                        {summary}
                    </Text>
                )}
            </View>
            {imageUri && <Image source={imageUri} contentFit="contain" cachePolicy="none" style={styles.thumbnail} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
    spinner: { width: ICON_SIZES.lg },
    texts: { flex: 1 },
    thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
});
