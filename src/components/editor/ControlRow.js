import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '~/global/theme';

// The width of the longest word in a column's label at the default text size.
const MIN_COLUMN_WIDTH = 52;

/** Places controls side by side in columns of equal width, which wrap at large text sizes. */
export default function ControlRow({ children }) {
    const { fontScale } = useWindowDimensions();
    const columnStyle = [styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }];

    return (
        <View style={styles.row}>{Children.map(children, child => child && <View style={columnStyle}>{child}</View>)}</View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    column: { flexGrow: 1 },
});
