import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import Touchable from '~/components/controls/Touchable';
import { ICON_SIZES, RADII, SPACING } from '~/global/theme';
import CreationThumbnail from '~/pages/shared/CreationThumbnail';
import { describeStub, getStubName } from '~/pages/shared/recordDescriptions';

import { useLinkedCreation } from './useLinkedCreation';

// The pocket is the deep shade of the accent in both colour schemes, like dyed leather.
function getPocketColors({ dark, colors }) {
    return dark
        ? { backgroundColor: colors.primaryContainer, color: colors.onPrimaryContainer, borderColor: colors.primary }
        : { backgroundColor: colors.primary, color: colors.onPrimary, borderColor: colors.primaryContainer };
}

function ClippedTicket({ creation }) {
    const aspectRatio = creation.width / creation.height;

    return (
        <View style={styles.opening}>
            <CreationThumbnail
                creation={creation}
                style={[aspectRatio > 1 ? styles.wideTicket : styles.tallTicket, { aspectRatio }]}
            />
        </View>
    );
}

/** A row of the wallet: the ticket, tucked into a stitched pocket that carries its name. */
export default function WalletPocket({ stub, onPress }) {
    const theme = useTheme();
    const { backgroundColor, color, borderColor } = getPocketColors(theme);
    const creation = useLinkedCreation(stub);
    const label = [getStubName(stub), describeStub(stub), stub.checkedInAt && 'checked in'].filter(Boolean).join(', ');

    return (
        <Touchable aria-label={label} onPress={onPress} style={styles.row}>
            {creation && <ClippedTicket creation={creation} />}
            <View style={[styles.pocket, { backgroundColor, boxShadow: `0 -4px 8px -5px ${theme.colors.shadow}` }]}>
                <View style={[styles.stitching, { borderColor }]}>
                    <View style={styles.texts}>
                        <Text variant="titleLarge" style={{ color }}>
                            {getStubName(stub)}
                        </Text>
                        <Text variant="bodyMedium" style={{ color }}>
                            {describeStub(stub)}
                        </Text>
                    </View>
                    {stub.checkedInAt && (
                        <View style={styles.checkIn}>
                            <Icon source="check-decagram" size={ICON_SIZES.lg} color={color} />
                            <Text variant="labelSmall" style={{ color }}>
                                Checked in
                            </Text>
                        </View>
                    )}
                </View>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
    opening: { aspectRatio: 2.9, alignItems: 'center', overflow: 'hidden' },
    wideTicket: { position: 'absolute', top: 0, width: '96%' },
    tallTicket: { position: 'absolute', top: 0, width: '38%' },
    pocket: {
        padding: SPACING.sm,
        borderRadius: RADII.sm,
        borderBottomLeftRadius: RADII.lg,
        borderBottomRightRadius: RADII.lg,
    },
    stitching: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.sm,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderRadius: RADII.md,
    },
    texts: { flex: 1 },
    checkIn: { alignItems: 'center' },
});
