import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import ScrollScreen from '~/components/ScrollScreen';
import { SPACING } from '~/global/theme';

import BulletItem from './BulletItem';
// Generated from PRIVACY_POLICY.md by `npm run build:notices`.
import POLICY_BLOCKS from './generated/privacyPolicy.json';

function PolicyBlock({ type, text }) {
    if (type === 'heading') {
        return (
            <Text variant="titleLarge" role="heading" style={styles.heading}>
                {text}
            </Text>
        );
    }
    return type === 'listItem' ? <BulletItem text={text} /> : <Text variant="bodyLarge">{text}</Text>;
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
    heading: { marginTop: SPACING.lg },
});
