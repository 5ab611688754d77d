import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ToastAnchor from '~/components/overlays/ToastAnchor';
import { SPACING } from '~/global/theme';

/** Holds a screen's main actions under its content, clear of the home bar. */
export default function BottomBar({ children }) {
    const { colors } = useTheme();
    const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;

    return (
        <ToastAnchor
            style={[styles.bar, { paddingBottom, backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
        >
            {children}
        </ToastAnchor>
    );
}

const styles = StyleSheet.create({
    bar: {
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.md,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
});
