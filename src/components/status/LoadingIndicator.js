import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Fills a screen with a spinner. */
export default function LoadingIndicator({ label = 'Loading' }) {
    const { colors } = useTheme();

    return (
        <ActivityIndicator
            accessible
            accessibilityLabel={label}
            size="large"
            color={colors.primary}
            style={styles.indicator}
        />
    );
}

const styles = StyleSheet.create({
    indicator: { flex: 1 },
});
