import { useLayoutEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, useTheme } from 'react-native-paper';

import { MAX_FONT_SCALES, RADII, SPACING } from '~/global/theme';

import Overlay, { MODAL_THEME } from './Overlay';

/** A dialog that scrolls and stays above the keyboard. Render it while it is open. */
export default function AppDialog({ title, actions, onDismiss, children }) {
    const { colors } = useTheme();

    // KeyboardAvoidingView does not detect a keyboard that opened before it mounted.
    useLayoutEffect(() => Keyboard.dismiss(), []);

    return (
        <Overlay>
            <Dialog
                visible
                theme={MODAL_THEME}
                onDismiss={onDismiss}
                style={[styles.dialog, { borderColor: colors.outlineVariant }]}
            >
                <Dialog.Title maxFontSizeMultiplier={MAX_FONT_SCALES.heading}>{title}</Dialog.Title>
                <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
                    {children}
                </ScrollView>
                <View style={styles.actions}>{actions}</View>
            </Dialog>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    // On iOS, Paper wraps the dialog in a view of the dialog's own height, so a smaller percentage would cut its content.
    dialog: { flexShrink: 1, maxHeight: '100%', marginVertical: SPACING.lg, borderWidth: 1, borderRadius: RADII.lg },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm, padding: SPACING.lg },
});
