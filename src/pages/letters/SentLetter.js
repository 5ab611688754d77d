import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import ScreenHeader from '~/components/layout/ScreenHeader';
import ActionBar from '~/components/letters/ActionBar';
import LetterPages from '~/components/letters/LetterPages';
import MissingLetter from '~/components/letters/MissingLetter';
import PrintButton from '~/components/letters/PrintButton';
import PrintSheet from '~/components/letters/PrintSheet';
import { showToast } from '~/global/toast';
import { getDeliveryState } from '~/letters/delivery';
import { ROUTES } from '~/navigation/routes';
import { copyLetterToDraft } from '~/store/actions/letters';
import { selectLetterById } from '~/store/reducers/letters';

import { returnToTab } from './collection/letterTabs';

/** Shows the sent letter `route.params.letterId` as its recipient sees it. */
export default function SentLetter({ navigation, route }) {
    const { t } = useLingui();
    const { letterId } = route.params;
    const dispatch = useDispatch();
    const { colors } = useTheme();
    const letter = useSelector(state => selectLetterById(state, letterId));
    const [isPrintSheetOpen, setIsPrintSheetOpen] = useState(false);

    const [editCopy] = useAsyncAction('copyLetter', async () => {
        // The screen stays mounted while it closes, so a second tap could make a second copy.
        if (navigation.isFocused()) {
            const draftId = await dispatch(copyLetterToDraft(letterId));
            showToast(msg`This is a new draft. The sent letter is unchanged.`);
            returnToTab(navigation, 'draft', { name: ROUTES.letterEditor, params: { letterId: draftId } });
        }
    });

    if (!letter) {
        return <MissingLetter />;
    }
    return (
        <View style={[styles.screen, { backgroundColor: colors.canvas }]}>
            <ScreenHeader title={t`Sent letter`}>
                <PrintButton onPress={() => setIsPrintSheetOpen(true)} />
            </ScreenHeader>
            <LetterPages letter={letter} />
            <ActionBar
                secondaryAction={{ icon: 'pencil-outline', label: t`Edit a copy`, onPress: editCopy }}
                primaryAction={{
                    icon: 'link-variant',
                    label: getDeliveryState(letter) === 'active' ? t`Share` : t`Details`,
                    onPress: () => navigation.navigate(ROUTES.letterShare, { letterId }),
                }}
            />
            {isPrintSheetOpen && <PrintSheet letter={letter} onDismiss={() => setIsPrintSheetOpen(false)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
