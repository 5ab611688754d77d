import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { ICON_SIZES, SPACING } from '~/global/theme';

const LOCAL_LETTERS_TEXT = 'The private letters, drafts and sent copies on this phone';

function ConsequenceList({ heading, icon, iconColor, texts }) {
    return (
        <View style={styles.list}>
            <Text variant="titleLarge" role="heading">
                {heading}
            </Text>
            {texts.map(text => (
                <View key={text} style={styles.item}>
                    <Icon source={icon} size={ICON_SIZES.lg} color={iconColor} />
                    <Text variant="bodyLarge" style={styles.text}>
                        {text}
                    </Text>
                </View>
            ))}
        </View>
    );
}

export default function DeletionSummary({ email, shouldDeleteLocalLetters }) {
    const { colors } = useTheme();
    const deletedTexts = [
        `Your account, ${email}`,
        'Every letter you’ve sent from it: their links stop working',
        'PRO, if you bought it. You can restore it to a new account on your iPhone.',
        ...(shouldDeleteLocalLetters ? [LOCAL_LETTERS_TEXT] : []),
    ];
    const keptTexts = ['Your creations, tickets and stamps', ...(shouldDeleteLocalLetters ? [] : [LOCAL_LETTERS_TEXT])];

    return (
        <>
            <ConsequenceList heading="What goes" icon="close" iconColor={colors.error} texts={deletedTexts} />
            <ConsequenceList heading="What stays" icon="check" iconColor={colors.success} texts={keptTexts} />
        </>
    );
}

const styles = StyleSheet.create({
    list: { gap: SPACING.sm, marginBottom: SPACING.sm },
    item: { flexDirection: 'row', gap: SPACING.md },
    text: { flex: 1 },
});
