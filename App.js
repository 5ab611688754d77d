import { useEffect, useState } from 'react';
import { I18nProvider } from '@lingui/react';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useDispatch, useSelector } from 'react-redux';

import { useAutoLock } from '~/components/lock/useAutoLock';
import { FONT_ASSETS } from '~/global/fonts';
import { i18n } from '~/global/i18n';
import { logError } from '~/global/logger';
import { ServicesContext } from '~/global/ServicesContext';
import { initializeGraphics } from '~/graphics/graphicsService';
import RootNavigator from '~/navigation/RootNavigator';
import { startAccountSync } from '~/store/actions/account';
import { startDeliveryRetries } from '~/store/actions/deliveryRequests';
import { startDraftExpiry } from '~/store/actions/editorDrafts';
import { deleteUnreferencedFiles } from '~/store/actions/fileCleanup';
import { loadPrivateLock } from '~/store/actions/privateLock';
import { startPurging } from '~/store/actions/recentlyDeleted';
import { loadSettings, startLocaleSync } from '~/store/actions/settings';
import { createStore } from '~/store/createStore';
import { selectLockState } from '~/store/reducers/privateLock';
import { selectAreSettingsLoaded } from '~/store/reducers/settings';

import ThemedRoot from './src/components/layout/ThemedRoot';

SplashScreen.preventAutoHideAsync();

function AppContent() {
    const dispatch = useDispatch();
    const areSettingsLoaded = useSelector(selectAreSettingsLoaded);
    const isLockLoaded = useSelector(state => selectLockState(state) !== 'loading');
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const isReady = areSettingsLoaded && isLockLoaded && (areFontsLoaded || Boolean(fontError));

    useEffect(() => {
        dispatch(loadSettings()).catch(error => logError('loadSettings', error));
        dispatch(loadPrivateLock()).catch(error => logError('loadPrivateLock', error));
        dispatch(deleteUnreferencedFiles()).catch(error => logError('deleteUnreferencedFiles', error));
    }, [dispatch]);
    useEffect(() => dispatch(startLocaleSync()), [dispatch]);
    useEffect(() => dispatch(startPurging()), [dispatch]);
    useEffect(() => dispatch(startDraftExpiry()), [dispatch]);
    useEffect(() => dispatch(startAccountSync()), [dispatch]);
    useEffect(() => dispatch(startDeliveryRetries()), [dispatch]);
    useAutoLock();

    useEffect(() => {
        if (isReady) {
            SplashScreen.hide();
        }
    }, [isReady]);

    if (!isReady) {
        return null;
    }
    return (
        <I18nProvider i18n={i18n}>
            <ThemedRoot>
                <RootNavigator />
            </ThemedRoot>
        </I18nProvider>
    );
}

/** The whole app. `services` is everything that touches the device or the network; each entry builds its own. */
export default function App({ services }) {
    const [store] = useState(() => {
        initializeGraphics(services.graphics);
        return createStore(services);
    });

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <ServicesContext value={services}>
                    <StoreProvider store={store}>
                        <AppContent />
                    </StoreProvider>
                </ServicesContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
