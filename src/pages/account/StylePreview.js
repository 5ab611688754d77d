import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import { Text, useTheme } from 'react-native-paper';

import { SPACING } from '~/global/theme';

const HEIGHT_FRACTION = 0.34;

/** The user's artwork, at `uri`, in the locked style `title` that led to Support. */
export default function StylePreview({ uri, title }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const height = useWindowDimensions().height * HEIGHT_FRACTION;

    return (
        <View style={styles.preview}>
            <Image testID="style-preview" source={uri} alt="" contentFit="contain" cachePolicy="none" style={{ height }} />
            <Text variant="labelLarge" style={[styles.caption, { color: colors.onSurfaceVariant }]}>
                {t`Your picture in ${title}`}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    preview: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
    caption: { textAlign: 'center' },
});
