import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { FONT_FAMILIES } from '~/global/fonts';

/** A line of text under the envelope, set like the web reader's. */
export default function EnvelopeCaption({ children }) {
    const { colors } = useTheme();

    return <Text style={[styles.caption, { color: colors.onSurfaceVariant }]}>{children}</Text>;
}

const styles = StyleSheet.create({
    caption: { fontFamily: FONT_FAMILIES.letter, fontSize: 20, lineHeight: 26, textAlign: 'center' },
});
