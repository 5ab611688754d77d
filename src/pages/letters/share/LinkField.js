import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Icon, Text, useTheme } from 'react-native-paper';

import AppIconButton from '~/components/controls/AppIconButton';
import { ICON_SIZES, RADII, SPACING } from '~/global/theme';

/** Shows `link` on one line, and in full on request. */
export default function LinkField({ link }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const [isExpanded, setIsExpanded] = useState(false);

    return (
        <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
            <Icon source="link-variant" size={ICON_SIZES.sm} color={colors.onSurfaceVariant} />
            {/* Android draws no ellipsis in selectable text. */}
            <Text
                variant="bodyMedium"
                selectable={isExpanded}
                numberOfLines={isExpanded ? undefined : 1}
                style={styles.link}
            >
                {link}
            </Text>
            <AppIconButton
                icon={isExpanded ? 'chevron-up' : 'chevron-down'}
                label={t`Show the whole link`}
                aria-expanded={isExpanded}
                color={colors.onSurfaceVariant}
                onPress={() => setIsExpanded(!isExpanded)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md, borderWidth: 1, borderRadius: RADII.md },
    link: { flex: 1, minWidth: 0, paddingVertical: SPACING.sm, paddingLeft: SPACING.sm },
});
