import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LARGE_FONT_SCALE, SPACING } from '~/global/theme';

/** Places controls side by side in columns of equal width. At large text sizes, a row holds two. */
export default function ControlRow({ children }) {
    const { fontScale } = useWindowDimensions();
    const columnStyle = fontScale > LARGE_FONT_SCALE ? styles.halfColumn : styles.column;

    return (
        <View style={styles.row}>{Children.map(children, child => child && <View style={columnStyle}>{child}</View>)}</View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    column: { flex: 1 },
    halfColumn: { flexGrow: 1, flexBasis: '40%' },
});
