import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react';
import { Text, useTheme } from 'react-native-paper';

import Touchable from '~/components/controls/Touchable';
import { FONT_FAMILIES } from '~/global/fonts';
import { SPACING } from '~/global/theme';
import CreationThumbnail from '~/pages/shared/CreationThumbnail';
import { describeStamp, getStampName } from '~/pages/shared/recordDescriptions';

import { useLinkedCreation } from './useLinkedCreation';

/** A stamp on the album page. Its mount is dark in both colour schemes, so that the perforations show. */
export default function StampMount({ stamp, onPress }) {
    useLingui();
    const { colors, dark } = useTheme();
    const creation = useLinkedCreation(stamp);

    return (
        <Touchable aria-label={`${getStampName(stamp)}, ${describeStamp(stamp)}`} onPress={onPress} style={styles.cell}>
            <View style={[styles.frame, { borderColor: colors.outline }]}>
                <View style={[styles.mount, { backgroundColor: dark ? colors.canvas : colors.inverseSurface }]}>
                    {creation && <CreationThumbnail creation={creation} style={styles.stamp} />}
                </View>
            </View>
            <Text variant="bodyLarge" style={styles.name}>
                {getStampName(stamp)}
            </Text>
            <Text variant="bodyMedium" style={[styles.description, { color: colors.onSurfaceVariant }]}>
                {describeStamp(stamp)}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    cell: { padding: SPACING.sm },
    frame: { padding: SPACING.xs, borderWidth: StyleSheet.hairlineWidth },
    mount: { aspectRatio: 1, padding: SPACING.sm },
    stamp: { flex: 1 },
    name: { marginTop: SPACING.xs, fontFamily: FONT_FAMILIES.letterBold, textAlign: 'center' },
    description: { fontFamily: FONT_FAMILIES.letterItalic, textAlign: 'center' },
});
