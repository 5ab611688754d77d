import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Modal, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppIconButton from '~/components/controls/AppIconButton';
import { MAX_FONT_SCALES, RADII, SPACING } from '~/global/theme';

import Overlay from './Overlay';
import ToastAnchor from './ToastAnchor';

/** A panel over the bottom of the screen, above the keyboard. Render it while it is open. `footer` does not scroll. */
export default function BottomSheet({ title, footer, onDismiss, children }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();

    return (
        <Overlay>
            <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
                <View style={styles.container}>
                    <Modal
                        visible
                        onDismiss={onDismiss}
                        style={styles.modal}
                        contentContainerStyle={[
                            styles.sheet,
                            {
                                backgroundColor: colors.surface,
                                borderColor: colors.outlineVariant,
                                paddingBottom: insets.bottom,
                            },
                        ]}
                    >
                        <ToastAnchor style={styles.anchor} />
                        <View style={styles.header}>
                            <Text
                                variant="titleLarge"
                                maxFontSizeMultiplier={MAX_FONT_SCALES.heading}
                                role="heading"
                                style={styles.title}
                            >
                                {title}
                            </Text>
                            <AppIconButton icon="close" label={t`Close`} onPress={onDismiss} />
                        </View>
                        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
                            {children}
                        </ScrollView>
                        {footer && <View style={styles.footer}>{footer}</View>}
                    </Modal>
                </View>
            </KeyboardAvoidingView>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1 },
    modal: { top: '12%', justifyContent: 'flex-end', marginBottom: 0 },
    // On iOS, Paper wraps the sheet in a view of the sheet's own height, so a smaller percentage would cut its content.
    sheet: { maxHeight: '100%', borderTopWidth: 1, borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg },
    anchor: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingLeft: SPACING.lg },
    title: { flex: 1 },
    footer: { padding: SPACING.lg, paddingTop: SPACING.xs },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
