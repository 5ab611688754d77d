import { StyleSheet, useWindowDimensions } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import { useFocusedSelector } from '~/components/hooks/useFocusedSelector';
import { useIsShortScreen } from '~/components/layout/useIsShortScreen';
import StationerySet from '~/components/letters/StationerySet';
import LockedMessage from '~/components/lock/LockedMessage';
import ToastAnchor from '~/components/overlays/ToastAnchor';
import StatusMessage from '~/components/status/StatusMessage';
import { MIN_TARGET_SIZE, RADII, SPACING } from '~/global/theme';
import { ROUTES } from '~/navigation/routes';
import { selectLettersByStatus } from '~/store/reducers/letters';
import { selectIsPrivateLocked } from '~/store/reducers/privateLock';

import LetterList from './LetterList';
import { LETTER_TABS } from './letterTabs';
import PrivateHeader from './PrivateHeader';
import SentHeader from './SentHeader';

const ILLUSTRATION_WIDTHS = { compact: 96, regular: 220 };
const FLOATING_BUTTON_HEIGHT = MIN_TARGET_SIZE + SPACING.sm;

/** The letters whose status is the route's name, or that tab's empty state. */
export default function LetterTab({ navigation, route: { name: status } }) {
    const { t } = useLingui();
    const { fontScale } = useWindowDimensions();
    const isShortScreen = useIsShortScreen();
    const letters = useFocusedSelector(state => selectLettersByStatus(state, status));
    const isLocked = useSelector(selectIsPrivateLocked) && status === 'private';
    const { emptyTitle, emptyBody, illustration } = LETTER_TABS[status];

    function openNewLetter() {
        navigation.navigate('draft');
        navigation.navigate(ROUTES.letterEditor);
    }

    const hasLetters = letters.length > 0;
    const header = { private: hasLetters && <PrivateHeader />, sent: <SentHeader hasLetters={hasLetters} /> }[status];

    if (isLocked) {
        return (
            <LockedMessage body={t`Unlock it to see your private letters.`}>
                <AppButton mode="text" icon="feather" label={t`New letter`} onPress={openNewLetter} />
            </LockedMessage>
        );
    }
    if (!hasLetters) {
        const width = ILLUSTRATION_WIDTHS[isShortScreen ? 'compact' : 'regular'];
        return (
            <>
                {header}
                <StatusMessage
                    illustration={<StationerySet themeIds={illustration} width={width} />}
                    title={t(emptyTitle)}
                    body={t(emptyBody)}
                >
                    <AppButton icon="feather" label={t`New letter`} onPress={openNewLetter} />
                </StatusMessage>
            </>
        );
    }
    return (
        <>
            <LetterList letters={letters} header={header} bottomInset={FLOATING_BUTTON_HEIGHT * fontScale + SPACING.lg} />
            <ToastAnchor style={styles.floatingAnchor}>
                <AppButton icon="feather" label={t`New letter`} onPress={openNewLetter} style={styles.floatingButton} />
            </ToastAnchor>
        </>
    );
}

const styles = StyleSheet.create({
    floatingAnchor: { position: 'absolute', right: SPACING.lg, bottom: SPACING.lg },
    floatingButton: { minHeight: FLOATING_BUTTON_HEIGHT, paddingHorizontal: SPACING.xl, borderRadius: RADII.full },
});
