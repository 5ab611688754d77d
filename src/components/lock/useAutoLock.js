import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';

import { logError } from '~/global/logger';
import { useServices } from '~/global/ServicesContext';
import { privateLocked, selectLockState } from '~/store/reducers/privateLock';

function startAutoLock(store, appSwitcher) {
    let isAppActive = true;
    let isPreviewHidden = false;

    function setPreviewHidden(shouldHide) {
        if (shouldHide !== isPreviewHidden) {
            isPreviewHidden = shouldHide;
            const request = shouldHide ? appSwitcher.hidePreview() : appSwitcher.showPreview();
            request.catch(error => logError('setPreviewHidden', error));
        }
    }

    // The system can take its snapshot before the locked screen is drawn, so the preview stays hidden until the app is active.
    function updatePreview() {
        setPreviewHidden(selectLockState(store.getState()) === 'unlocked' || (isPreviewHidden && !isAppActive));
    }

    function handleAppState(appState) {
        isAppActive = appState === 'active';
        // 'inactive' does not lock, because iOS reports it for the Face ID prompt itself.
        if (appState === 'background') {
            store.dispatch(privateLocked());
        }
        updatePreview();
    }

    const unsubscribeFromStore = store.subscribe(updatePreview);
    const appStateSubscription = AppState.addEventListener('change', handleAppState);
    return () => {
        unsubscribeFromStore();
        appStateSubscription.remove();
        // Android can replace the activity and keep the process. The library would then ignore the next hidePreview.
        setPreviewHidden(false);
    };
}

/** Locks Private when the app goes to the background, and hides the app switcher's preview while it is unlocked. */
export function useAutoLock() {
    const store = useStore();
    const { appSwitcher } = useServices();

    useEffect(() => startAutoLock(store, appSwitcher), [store, appSwitcher]);
}
