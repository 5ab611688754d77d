import { useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Animated, { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { FONT_FAMILIES } from '~/global/fonts';
import { useServices } from '~/global/ServicesContext';
import { SPACING } from '~/global/theme';
import { OPENING_STEPS } from '~/letters/openingAnimation';
import { resolveLetterTheme } from '~/letters/themes';

import OpeningEnvelope from './OpeningEnvelope';
import { getFadeOutStyle, useStepStyle } from './useStepStyle';

const OPENING_DURATION_MS = OPENING_STEPS.fadeOut.endMs;
const MAX_WINDOW_WIDTH_FRACTION = 0.86;
const MAX_WINDOW_HEIGHT_FRACTION = 0.55;

/** The sealed envelope. A press calls `onOpenStart`, plays the opening animation and then calls `onOpenEnd`. */
export default function SealedLetter({ letter, onOpenStart, onOpenEnd }) {
    const { haptics } = useServices();
    const { colors } = useTheme();
    const { width, height } = useWindowDimensions();
    const { envelope, palette } = resolveLetterTheme(letter);
    const [isOpening, setIsOpening] = useState(false);
    // A second tap can arrive before React renders isOpening.
    const hasStartedRef = useRef(false);
    const elapsedMs = useSharedValue(0);
    const captionStyle = useStepStyle(elapsedMs, OPENING_STEPS.breakSeal, getFadeOutStyle);

    function openEnvelope() {
        if (hasStartedRef.current) {
            return;
        }
        hasStartedRef.current = true;
        setIsOpening(true);
        haptics.playSuccess();
        onOpenStart();
        // Under Reduce Motion, withTiming jumps to the end.
        const timing = { duration: OPENING_DURATION_MS, easing: Easing.linear };
        elapsedMs.set(withTiming(OPENING_DURATION_MS, timing, () => scheduleOnRN(onOpenEnd)));
    }

    return (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Animated.View style={captionStyle}>
                <Text variant="displaySmall" role="heading" style={styles.heading}>
                    A letter for you
                </Text>
            </Animated.View>
            <Pressable
                role="button"
                aria-label="Open the letter"
                accessibilityHint={`${envelope.title} envelope in ${palette.title}`}
                onPress={openEnvelope}
            >
                <OpeningEnvelope
                    letter={letter}
                    cardTitle={isOpening ? letter.title : null}
                    width={Math.min(width * MAX_WINDOW_WIDTH_FRACTION, height * MAX_WINDOW_HEIGHT_FRACTION)}
                    elapsedMs={elapsedMs}
                />
            </Pressable>
            <Animated.View style={captionStyle}>
                <Text variant="bodyLarge" style={[styles.hint, { color: colors.onSurfaceVariant }]}>
                    Tap the envelope to open it
                </Text>
            </Animated.View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xxl, padding: SPACING.lg },
    heading: { fontFamily: FONT_FAMILIES.letterItalic, textAlign: 'center' },
    hint: { textAlign: 'center' },
});
