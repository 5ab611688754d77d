import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { useTheme } from 'react-native-paper';

/** Fills a screen with a spinner. */
export default function LoadingIndicator({ label }) {
    const { t } = useLingui();
    const { colors } = useTheme();

    return (
        <ActivityIndicator
            accessible
            accessibilityLabel={label ?? t`Loading`}
            size="large"
            color={colors.primary}
            style={styles.indicator}
        />
    );
}

const styles = StyleSheet.create({
    indicator: { flex: 1 },
});
