import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Text, useTheme } from 'react-native-paper';

import { SPACING } from '~/global/theme';

// Memoised, so that a keystroke renders only the row that it changes.
const PreviewRow = memo(function PreviewRow({ number, name, seat }) {
    const { colors } = useTheme();
    const secondaryStyle = { color: colors.onSurfaceVariant };

    return (
        <View accessible style={[styles.row, { borderColor: colors.outlineVariant }]}>
            <Text variant="labelMedium" style={[styles.number, secondaryStyle]}>
                {number}
            </Text>
            <Text variant="bodyLarge" numberOfLines={2} style={styles.name}>
                {name}
            </Text>
            <Text variant="bodyMedium" numberOfLines={1} style={[styles.seat, secondaryStyle]}>
                {seat}
            </Text>
        </View>
    );
});

/** Lists `guests` as their tickets will name them. */
export default function GuestPreview({ guests }) {
    const { t } = useLingui();
    return (
        <View>
            <Text variant="titleSmall" role="heading" style={styles.heading}>{t`Check the names and seats`}</Text>
            {guests.map(({ name, seat }, index) => (
                <PreviewRow key={index} number={index + 1} name={name} seat={seat} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { paddingBottom: SPACING.sm },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingVertical: SPACING.sm,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
    number: { minWidth: SPACING.xl },
    name: { flex: 1 },
    seat: { maxWidth: '40%' },
});
