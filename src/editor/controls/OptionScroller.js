import { ScrollView, StyleSheet, View } from 'react-native';

import { useTranslateText } from '~/components/hooks/useTranslateText';
import { SPACING } from '~/global/theme';

/** A group of options that is centred when it fits, and otherwise scrolls from edge to edge of the panel. */
export default function OptionScroller({ label, scrollViewRef, children }) {
    const translateText = useTranslateText();

    return (
        <View role="radiogroup" aria-label={translateText(label)} style={styles.group}>
            <ScrollView
                ref={scrollViewRef}
                horizontal
                keyboardShouldPersistTaps="handled"
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.options}
            >
                {children}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    group: { marginHorizontal: -SPACING.lg },
    options: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
