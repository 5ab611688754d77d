import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import ScrollScreen from '~/components/layout/ScrollScreen';
import { SPACING } from '~/global/theme';

// Generated from PRIVACY_POLICY.md by `npm run build:notices`.
import POLICY_BLOCKS from './generated/privacyPolicy.json';

function ListItem({ text }) {
    return (
        <View style={styles.listItem}>
            <Text aria-hidden variant="bodyLarge">
                •
            </Text>
            <Text variant="bodyLarge" style={styles.listText}>
                {text}
            </Text>
        </View>
    );
}

function PolicyBlock({ type, text }) {
    if (type === 'heading') {
        return (
            <Text variant="titleLarge" role="heading" style={styles.heading}>
                {text}
            </Text>
        );
    }
    return type === 'listItem' ? <ListItem text={text} /> : <Text variant="bodyLarge">{text}</Text>;
}

export default function PrivacyPolicy() {
    return (
        <ScrollScreen contentStyle={styles.content}>
            {POLICY_BLOCKS.map(block => (
                <PolicyBlock key={block.text} {...block} />
            ))}
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.md },
    listItem: { flexDirection: 'row', gap: SPACING.md },
    listText: { flex: 1 },
    heading: { marginTop: SPACING.lg },
});
