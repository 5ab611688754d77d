import { useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { t } from '@lingui/core/macro';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import AppIconButton from '~/components/controls/AppIconButton';
import DoubleTapGuard from '~/components/controls/DoubleTapGuard';
import { useTranslateText } from '~/components/hooks/useTranslateText';
import AccountDeletionOutcome from '~/components/overlays/AccountDeletionOutcome';
import OverlayHost from '~/components/overlays/OverlayHost';
import RenderErrorBoundary from '~/components/status/RenderErrorBoundary';
import { useServices } from '~/global/ServicesContext';
import { createNavigationTheme, SPACING } from '~/global/theme';
import { bindToastsToScreens } from '~/global/toast';
import { ACCOUNT_SCREENS } from '~/pages/account/screens';
import { ALBUM_SCREENS } from '~/pages/album/screens';
import { BACKUP_SCREENS } from '~/pages/backup/screens';
import { EDITOR_SCREENS } from '~/pages/editor/screens';
import Home from '~/pages/home/Home';
import LetterCollection from '~/pages/letters/LetterCollection';
import { LETTER_SCREENS } from '~/pages/letters/screens';
import { LIVE_PHOTO_SCREENS } from '~/pages/livePhoto/screens';
import { READER_SCREENS } from '~/pages/reader/screens';
import { RECENTLY_DELETED_SCREENS } from '~/pages/recentlyDeleted/screens';
import { SETTINGS_SCREENS } from '~/pages/settings/screens';
import { TICKET_SCREENS } from '~/pages/tickets/screens';
import { selectLockState } from '~/store/reducers/privateLock';

import { ROUTES } from './routes';
import { useIncomingLinks } from './useIncomingLinks';
import { useIncomingShares } from './useIncomingShares';

const Stack = createStackNavigator();
// Each phone keeps its own transition. Elsewhere 'default' scales a screen up from 85 %, and FlashList's measurement there
// includes transforms, so a list would keep that width.
const STACK_ANIMATION = Platform.select({ native: 'default', default: 'slide_from_right' });
const SETTINGS_STATE = { routes: [{ name: ROUTES.home }, { name: ROUTES.settings }] };

function HomeScreen({ navigation }) {
    return <Home navigation={navigation} LettersMode={LetterCollection} />;
}

// Each screen is `{ name, getComponent, options }`, so its modules are evaluated when it first opens and not at launch.
const APP_SCREENS = [
    { name: ROUTES.home, component: HomeScreen, options: { title: 'Deckle', headerShown: false } },
    ...EDITOR_SCREENS,
    ...ALBUM_SCREENS,
    ...TICKET_SCREENS,
    ...LIVE_PHOTO_SCREENS,
    ...LETTER_SCREENS,
    ...READER_SCREENS,
    ...ACCOUNT_SCREENS,
    ...SETTINGS_SCREENS,
    ...BACKUP_SCREENS,
    ...RECENTLY_DELETED_SCREENS,
];

function renderBackButton({ onPress }) {
    return <AppIconButton icon="arrow-left" label={t`Back`} onPress={onPress} style={styles.backButton} />;
}

function renderScreenLayout({ navigation, children }) {
    return <RenderErrorBoundary onOpenSettings={() => navigation.navigate(ROUTES.settings)}>{children}</RenderErrorBoundary>;
}

function renderStackLayout({ state, children }) {
    return (
        <>
            {children}
            <DoubleTapGuard key={state.routes[state.index].key} />
        </>
    );
}

function AppStack({ initialState }) {
    const translateText = useTranslateText();
    const theme = useTheme();
    const shouldReduceMotion = useReducedMotion();
    const { developerScreens } = useServices();
    const { fontFamily, fontWeight } = theme.fonts.titleLarge;
    const navigationRef = useNavigationContainerRef();
    useIncomingLinks(navigationRef);
    useIncomingShares(navigationRef);
    useEffect(() => bindToastsToScreens(navigationRef), [navigationRef]);

    const screenOptions = {
        animation: shouldReduceMotion ? 'none' : STACK_ANIMATION,
        cardStyle: styles.card,
        // Without an animation a detached screen gets `display: 'none'`, in which a FlashList would mount all of its rows.
        detachPreviousScreen: !shouldReduceMotion,
        headerLeft: renderBackButton,
        headerMode: 'screen',
        headerRightContainerStyle: styles.headerRight,
        headerTitleAllowFontScaling: false,
        headerTitleStyle: { fontFamily, fontWeight },
    };

    return (
        <NavigationContainer ref={navigationRef} initialState={initialState} theme={createNavigationTheme(theme)}>
            <Stack.Navigator screenOptions={screenOptions} layout={renderStackLayout} screenLayout={renderScreenLayout}>
                {[...APP_SCREENS, ...developerScreens].map(screen => (
                    <Stack.Screen
                        key={screen.name}
                        {...screen}
                        options={{ ...screen.options, title: translateText(screen.options?.title) }}
                    />
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
}

/** Each screen has its own error boundary. The outer one catches the errors of headers, dialogs and sheets. */
export default function RootNavigator() {
    const [initialState, setInitialState] = useState();
    // The lock closes overlays in the background, and their exit animation would show a private letter on return.
    const shouldAnimateExit = useSelector(state => selectLockState(state) !== 'unlocked');

    return (
        <RenderErrorBoundary
            onRetry={() => setInitialState(undefined)}
            onOpenSettings={() => setInitialState(SETTINGS_STATE)}
        >
            <OverlayHost shouldAnimateExit={shouldAnimateExit}>
                <AppStack initialState={initialState} />
                <AccountDeletionOutcome />
            </OverlayHost>
        </RenderErrorBoundary>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1 },
    backButton: { marginLeft: SPACING.xs },
    headerRight: { paddingRight: SPACING.sm },
});
