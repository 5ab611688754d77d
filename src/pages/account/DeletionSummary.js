import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Icon, Text, useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { logError } from '~/global/logger';
import { ICON_SIZES, SPACING } from '~/global/theme';
import { isOwnedByOtherAccount } from '~/letters/delivery';
import { loadCollection } from '~/store/actions/collections';
import { letterCollection } from '~/store/reducers/collections';

const LOCAL_LETTER_TEXTS = [
    msg`The private letters, drafts and sent copies on this phone, including any in Recently Deleted`,
    msg`The letters you’ve received on this phone, also those you kept`,
];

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

export default function DeletionSummary({ user: { uid, email }, shouldDeleteLocalLetters }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const { colors } = useTheme();
    const hasOtherAccountLetters = useSelector(state =>
        letterCollection.selectAllStored(state).some(letter => isOwnedByOtherAccount(letter, uid)),
    );

    useEffect(() => {
        dispatch(loadCollection(letterCollection)).catch(error => logError('loadCollection', error));
    }, [dispatch]);

    const localLetterTexts = LOCAL_LETTER_TEXTS.map(text => t(text));
    const deletedTexts = [
        t`Your account, ${email}`,
        t`Every letter you’ve sent from it: their links stop working`,
        t`PRO, if you bought it. You can restore it to a new account on your iPhone.`,
        ...(shouldDeleteLocalLetters ? localLetterTexts : []),
    ];
    const keptTexts = [
        t`Your creations, tickets and stamps`,
        ...(shouldDeleteLocalLetters ? [] : localLetterTexts),
        ...(hasOtherAccountLetters ? [t`The letters that another account sent from this phone, and their links`] : []),
    ];

    return (
        <>
            <ConsequenceList heading={t`What goes`} icon="close" iconColor={colors.error} texts={deletedTexts} />
            <ConsequenceList heading={t`What stays`} icon="check" iconColor={colors.success} texts={keptTexts} />
        </>
    );
}

const styles = StyleSheet.create({
    list: { gap: SPACING.sm, marginBottom: SPACING.sm },
    item: { flexDirection: 'row', gap: SPACING.md },
    text: { flex: 1 },
});
