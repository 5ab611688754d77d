import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '~/global/theme';

/** Places controls side by side in columns of equal width. */
export default function ControlRow({ children }) {
    return (
        <View style={styles.row}>
            {Children.map(children, child => child && <View style={styles.column}>{child}</View>)}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.sm },
    column: { flex: 1 },
});
