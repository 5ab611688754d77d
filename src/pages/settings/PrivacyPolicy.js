import { StyleSheet, View } from 'react-native';
import { useLingui } from '@lingui/react';
import { Text } from 'react-native-paper';

import ScrollScreen from '~/components/layout/ScrollScreen';
import { useServices } from '~/global/ServicesContext';
import { SPACING } from '~/global/theme';

// Generated from PRIVACY_POLICY.md and its translations by `npm run build:notices`.
import BLOCKS_BY_LANGUAGE_ID from './generated/privacyPolicy.json';

const PUBLISHER_PATTERN = /\{publisher\.(name|email)\}/g;

// Only a release build must have a publisher. Without one, the paragraph that names it is left out.
function listPolicyBlocks(languageId, publisher) {
    return BLOCKS_BY_LANGUAGE_ID[languageId]
        .filter(({ text }) => publisher || !text.match(PUBLISHER_PATTERN))
        .map(({ type, text }) => ({
            type,
            text: text.replace(PUBLISHER_PATTERN, (placeholder, fieldName) => publisher[fieldName]),
        }));
}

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
    return type === 'listItem' ? (
        <ListItem text={text} />
    ) : (
        <Text selectable variant="bodyLarge">
            {text}
        </Text>
    );
}

export default function PrivacyPolicy() {
    const { i18n } = useLingui();
    const { publisher } = useServices();

    return (
        <ScrollScreen contentStyle={styles.content}>
            {listPolicyBlocks(i18n.locale, publisher).map(block => (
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
