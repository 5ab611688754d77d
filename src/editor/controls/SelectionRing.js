import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

const RING_WIDTH = 2;

/** Rounds the corners of `children` to `borderRadius`, and outlines them when `isSelected`. */
export default function SelectionRing({ isSelected, borderRadius, children }) {
    const { colors } = useTheme();
    const ringStyle = {
        borderRadius: borderRadius + 2 * RING_WIDTH,
        borderColor: isSelected ? colors.primary : 'transparent',
    };

    return (
        <View style={[styles.ring, ringStyle]}>
            <View style={[styles.content, { borderRadius, backgroundColor: colors.canvas }]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { padding: RING_WIDTH, borderWidth: RING_WIDTH },
    content: { overflow: 'hidden' },
});
