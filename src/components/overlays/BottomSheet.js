import { ScrollView, StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Modal, Text, useTheme } from 'react-native-paper';
import { Easing, SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppIconButton from '~/components/controls/AppIconButton';
import DoubleTapGuard from '~/components/controls/DoubleTapGuard';
import { MAX_FONT_SCALES, MIN_TARGET_SIZE, RADII, SPACING } from '~/global/theme';

import Overlay, { MODAL_THEME } from './Overlay';
import ToastAnchor from './ToastAnchor';

const SLIDE_TRANSITION = {
    entering: SlideInDown.duration(320).easing(Easing.bezier(0.05, 0.7, 0.1, 1)),
    exiting: SlideOutDown.duration(220).easing(Easing.bezier(0.3, 0, 0.8, 0.15)),
};

/**
 * A panel over the bottom of the screen, above the keyboard. Render it while it is open. `footer` does not scroll. While
 * `isBusy` it has no Close button and ignores a tap outside it, so only Android's Back and VoiceOver's escape call `onDismiss`.
 */
export default function BottomSheet({ title, footer, hasBackdrop, isBusy = false, onDismiss, children }) {
    const { t } = useLingui();
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();

    return (
        <Overlay transition={SLIDE_TRANSITION} hasBackdrop={hasBackdrop}>
            <Modal
                visible
                dismissable={!isBusy}
                dismissableBackButton
                theme={MODAL_THEME}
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
                    {!isBusy && <AppIconButton icon="close" label={t`Close`} onPress={onDismiss} />}
                </View>
                <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
                    {children}
                </ScrollView>
                {footer && <View style={styles.footer}>{footer}</View>}
                <DoubleTapGuard key={isBusy} />
            </Modal>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    modal: { top: '12%', justifyContent: 'flex-end', marginBottom: 0 },
    // On iOS, Paper wraps the sheet in a view of the sheet's own height, so a smaller percentage would cut its content.
    sheet: { maxHeight: '100%', borderTopWidth: 1, borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg },
    anchor: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: MIN_TARGET_SIZE + 2 * SPACING.sm,
        padding: SPACING.sm,
        paddingLeft: SPACING.lg,
    },
    title: { flex: 1 },
    footer: { padding: SPACING.lg, paddingTop: SPACING.xs },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
