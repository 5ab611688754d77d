import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SPACING } from '~/global/theme';

export default function BulletItem({ text }) {
    return (
        <View style={styles.item}>
            <Text aria-hidden variant="bodyLarge">
                •
            </Text>
            <Text variant="bodyLarge" style={styles.text}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    item: { flexDirection: 'row', gap: SPACING.md },
    text: { flex: 1 },
});
