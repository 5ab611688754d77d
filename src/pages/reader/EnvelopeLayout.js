import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Text } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '~/components/layout/useIsKeyboardVisible';
import { FONT_FAMILIES } from '~/global/fonts';
import { SPACING } from '~/global/theme';

const MAX_WINDOW_WIDTH_FRACTION = 0.86;
const MAX_WINDOW_HEIGHT_FRACTION = 0.4;
const MAX_CAPTION_WIDTH = 420;
const GAP_HEIGHT_FRACTION = 0.028;

/** The heading, the envelope from `renderEnvelope(width)`, and `children` under it. `textStyle` animates all but the envelope. */
export default function EnvelopeLayout({ renderEnvelope, textStyle, children }) {
    const { t } = useLingui();
    const { width, height } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const isKeyboardVisible = useIsKeyboardVisible();
    const scrollViewRef = useRef(null);
    const contentWidth = width * MAX_WINDOW_WIDTH_FRACTION;
    const spacingStyle = { gap: height * GAP_HEIGHT_FRACTION, paddingBottom: insets.bottom + SPACING.lg };

    function scrollAboveKeyboard() {
        if (isKeyboardVisible) {
            scrollViewRef.current.scrollToEnd();
        }
    }

    return (
        <ScrollView
            ref={scrollViewRef}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            onLayout={scrollAboveKeyboard}
            onContentSizeChange={scrollAboveKeyboard}
            contentContainerStyle={[styles.content, spacingStyle]}
        >
            <Animated.View style={textStyle}>
                <Text variant="displaySmall" role="heading" style={styles.heading}>{t`A letter for you`}</Text>
            </Animated.View>
            {renderEnvelope(Math.min(contentWidth, height * MAX_WINDOW_HEIGHT_FRACTION))}
            <Animated.View style={[styles.caption, { width: contentWidth }, textStyle]}>{children}</Animated.View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: SPACING.lg },
    heading: { fontFamily: FONT_FAMILIES.letterItalic, textAlign: 'center' },
    caption: { maxWidth: MAX_CAPTION_WIDTH, gap: SPACING.md },
});
