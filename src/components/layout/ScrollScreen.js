import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '~/global/theme';

import KeyboardScreen from './KeyboardScreen';

/** The root of a screen whose content scrolls clear of the keyboard and the home bar. */
export default function ScrollScreen({ contentStyle, children }) {
    const insets = useSafeAreaInsets();

    return (
        <KeyboardScreen>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }, contentStyle]}
            >
                {children}
            </ScrollView>
        </KeyboardScreen>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
