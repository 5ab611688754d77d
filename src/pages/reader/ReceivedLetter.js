import { useState } from 'react';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import ScreenHeader from '~/components/layout/ScreenHeader';
import ActionBar from '~/components/letters/ActionBar';
import PrintButton from '~/components/letters/PrintButton';
import PrintSheet from '~/components/letters/PrintSheet';
import { showToast } from '~/global/toast';
import { ROUTES } from '~/navigation/routes';
import { keepLetter } from '~/store/actions/receivedLetters';
import { keptLetterCollection } from '~/store/reducers/collections';

import OpenedPages from './OpenedPages';

/** The pages of the received `letter` with Write back. Keep and printing need the sender's `canKeep`. */
export default function ReceivedLetter({ letterId, letter, hasPassword = false }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const isKept = useSelector(state => Boolean(keptLetterCollection.selectById(state, letterId)));
    const [isPrintSheetOpen, setIsPrintSheetOpen] = useState(false);
    const { to, from } = letter;
    const canKeep = letter.canKeep === true;

    const [startKeep] = useAsyncAction('keepLetter', async () => {
        await dispatch(keepLetter(letterId, letter));
        showToast(
            hasPassword
                ? msg`Kept in Received, where it opens without the password`
                : msg`Kept in Received, to read even offline`,
        );
    });

    function writeBack() {
        navigation.navigate(ROUTES.letterEditor, { names: { to: from, from: to } });
        if (from) {
            showToast(msg`Your reply is addressed to ${from}`);
        }
    }

    const keepAction = isKept
        ? { icon: 'check', label: t`Kept`, isDisabled: true }
        : { icon: 'bookmark-outline', label: t({ message: 'Keep', context: 'letter' }), onPress: startKeep };

    return (
        <>
            <ScreenHeader title={from ? t`From ${from}` : t`Letter`}>
                {canKeep && <PrintButton onPress={() => setIsPrintSheetOpen(true)} />}
            </ScreenHeader>
            <OpenedPages letter={letter} />
            <ActionBar
                secondaryAction={canKeep && keepAction}
                primaryAction={{ icon: 'feather', label: t`Write back`, onPress: writeBack }}
            />
            {isPrintSheetOpen && <PrintSheet letter={letter} onDismiss={() => setIsPrintSheetOpen(false)} />}
        </>
    );
}
