import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import { useAsyncAction } from '~/components/hooks/useAsyncAction';
import KeyboardScreen from '~/components/layout/KeyboardScreen';
import ScreenHeader from '~/components/layout/ScreenHeader';
import { useIsKeyboardVisible } from '~/components/layout/useIsKeyboardVisible';
import ActionBar from '~/components/letters/ActionBar';
import PrintButton from '~/components/letters/PrintButton';
import PrintSheet from '~/components/letters/PrintSheet';
import ConfirmDialog from '~/components/overlays/ConfirmDialog';
import { useServices } from '~/global/ServicesContext';
import { showToast } from '~/global/toast';
import { resolveLetterTheme } from '~/letters/themes';
import { ROUTES } from '~/navigation/routes';
import { useProGate } from '~/navigation/useProGate';
import { saveLetter } from '~/store/actions/letters';
import { letterCollection } from '~/store/reducers/collections';
import { selectIsLetterLocked } from '~/store/reducers/letters';

import { returnToTab } from '../collection/letterTabs';
import SendOptionsSheet from '../send/SendOptionsSheet';
import SendSheet from '../send/SendSheet';
import { useSendFlow } from '../send/useSendFlow';
import EditorBanners from './EditorBanners';
import EditorPaper from './EditorPaper';
import LockOverlay from './LockOverlay';
import ThemeSheet from './ThemeSheet';
import { useLetterForm } from './useLetterForm';
import { usePages } from './usePages';

const TITLES_BY_STATUS = { draft: msg`Draft`, private: msg`Private`, sent: msg`Sent` };

/** Edits the letter `route.params.letterId`, or a new one, which starts with the optional `names`, `{ to, from }`. */
export default function LetterEditor({ navigation, route }) {
    const { t } = useLingui();
    const dispatch = useDispatch();
    const { crypto } = useServices();
    const runIfUnlocked = useProGate();
    const isFocused = useIsFocused();
    const isKeyboardVisible = useIsKeyboardVisible();
    const [letterId] = useState(() => route.params?.letterId ?? crypto.createUuid());
    const [isThemeSheetOpen, setIsThemeSheetOpen] = useState(false);
    const [isPrintSheetOpen, setIsPrintSheetOpen] = useState(false);
    const status = useSelector(state => letterCollection.selectById(state, letterId)?.status);
    const isLocked = useSelector(state => selectIsLetterLocked(state, letterId));
    const letterForm = useLetterForm(letterId, route.params?.names);
    const pages = usePages(letterId, letterForm);
    const { autosave, themeIds } = letterForm;

    function showFirstError(errors) {
        if (errors.title) {
            pages.selectPage(0);
        } else {
            letterForm.showErrorUntilEdit(errors.pages.message);
        }
    }

    async function saveAsPrivate(values) {
        await dispatch(saveLetter({ letterId, values, shouldKeepPrivate: true }));
        showToast(msg`Letter kept private`);
        returnToTab(navigation, 'private');
    }

    // A draft keeps its PRO theme after a sign-out or a refund.
    function openPrintSheet() {
        const { palette, stationery } = resolveLetterTheme(themeIds);
        runIfUnlocked({ isPro: palette.isPro || stationery.isPro }, () => setIsPrintSheetOpen(true));
    }

    const submitForm = onValid => letterForm.handleSubmit(onValid, showFirstError)();
    const [keepPrivate] = useAsyncAction('keepPrivate', () => submitForm(saveAsPrivate));
    const sendFlow = useSendFlow({ letterId, isPrivate: status === 'private', themeIds, submitForm });

    // The stored status decides, because a send can complete just as it is cancelled, and a sent letter is read-only.
    useEffect(() => {
        if (status === 'sent' && isFocused) {
            returnToTab(navigation, 'sent', { name: ROUTES.letterShare, params: { letterId } });
        }
    }, [navigation, status, isFocused, letterId]);

    const sheets = (
        <>
            {isThemeSheetOpen && (
                <ThemeSheet
                    themeIds={themeIds}
                    onSelect={(fieldName, theme) => runIfUnlocked(theme, () => letterForm.setField(fieldName, theme.id))}
                    onDismiss={() => setIsThemeSheetOpen(false)}
                />
            )}
            {isPrintSheetOpen && <PrintSheet letter={letterForm.getValues()} onDismiss={() => setIsPrintSheetOpen(false)} />}
            {sendFlow.openSheet === 'send' && <SendSheet themeIds={themeIds} sendFlow={sendFlow} />}
            {sendFlow.openSheet === 'options' && (
                <SendOptionsSheet
                    control={sendFlow.control}
                    onDone={sendFlow.submitOptions}
                    onDismiss={sendFlow.closeOptions}
                />
            )}
        </>
    );

    return (
        <KeyboardScreen>
            <ScreenHeader title={status ? t(TITLES_BY_STATUS[status]) : t`New letter`}>
                {!isLocked && (
                    <View style={styles.headerActions}>
                        <AppButton mode="text" label={t`Stationery`} onPress={() => setIsThemeSheetOpen(true)} />
                        <PrintButton onPress={openPrintSheet} />
                    </View>
                )}
            </ScreenHeader>
            <LockOverlay isLocked={isLocked}>
                <EditorBanners autosave={autosave} pages={pages} />
                <EditorPaper
                    letterForm={letterForm}
                    pages={pages}
                    isCovered={
                        isLocked ||
                        isThemeSheetOpen ||
                        isPrintSheetOpen ||
                        sendFlow.openSheet !== null ||
                        autosave.isExitBlocked
                    }
                />
                {!isKeyboardVisible && (
                    <ActionBar
                        secondaryAction={{ icon: 'lock-outline', label: t`Keep private`, onPress: keepPrivate }}
                        primaryAction={{ icon: 'send', label: t`Send`, onPress: sendFlow.startSend }}
                    />
                )}
            </LockOverlay>
            {!isLocked && sheets}
            {autosave.isExitBlocked && (
                <ConfirmDialog
                    title={t`Leave without saving?`}
                    message={t`Your latest changes couldn’t be saved, and will be lost if you leave now.`}
                    confirmLabel={t`Leave`}
                    onConfirm={autosave.exitWithoutSaving}
                    onDismiss={autosave.cancelExit}
                />
            )}
        </KeyboardScreen>
    );
}

const styles = StyleSheet.create({
    headerActions: { flexDirection: 'row', alignItems: 'center' },
});
