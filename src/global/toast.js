import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { translateText } from './locale';

const INFO_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;
const ACTION_DURATION_MS = 8000;
// A cause can navigate some time after its toast, such as when a screen saves before it closes.
const MIN_DURATION_MS = 2000;

const interruptedToasts = [];
let currentToast = null;
let getScopeId = () => undefined;

function handleToastEnd(toast) {
    if (currentToast !== toast) {
        return;
    }
    currentToast = null;
    const interruptedToast = interruptedToasts.pop();
    if (interruptedToast) {
        showToast(interruptedToast.message, interruptedToast.action);
    }
}

function hideToast(toast) {
    if (currentToast === toast) {
        Toast.hide();
        // The library calls onHide only once the toast has rendered.
        handleToastEnd(toast);
    }
}

// `message` and the label of `action` are each a `msg` descriptor or a string.
function presentToast(type, message, durationMs, action) {
    const toast = { message, action, startTime: Date.now() };
    if (currentToast?.action?.shouldResume) {
        interruptedToasts.push(currentToast);
    }
    currentToast = toast;
    // The scope is read after the caller returns, so that a toast belongs to the screen to which its cause navigates.
    queueMicrotask(() => {
        toast.scopeId = getScopeId();
    });
    Toast.show({ type, text1: message, visibilityTime: durationMs, props: { action }, onHide: () => handleToastEnd(toast) });
    AccessibilityInfo.announceForAccessibility(translateText(message));

    return () => hideToast(toast);
}

/**
 * Shows a confirmation, and returns the function that hides it. `action`, `{ label, onPress, shouldResume }`, adds a button.
 * Set `shouldResume` for an Undo with no alternative: a toast that a newer one replaces then shows again after it.
 */
export function showToast(message, action) {
    return presentToast('info', message, action ? ACTION_DURATION_MS : INFO_DURATION_MS, action);
}

/** Shows what went wrong, in the user's words, and returns the function that hides it. */
export function showErrorToast(message) {
    return presentToast('error', message, ERROR_DURATION_MS);
}

/** Hides a toast whose context has ended. One with an action stays, so that Undo remains reachable. */
export function dismissToast() {
    if (currentToast && !currentToast.action) {
        hideToast(currentToast);
    }
}

/** Dismisses each toast when the user leaves its screen in `navigationRef`. Returns the function that stops it. */
export function bindToastsToScreens(navigationRef) {
    let dismissTimer;
    getScopeId = () => navigationRef.current?.getRootState()?.routes.at(-1).key;

    const unsubscribe = navigationRef.addListener('state', () => {
        const toast = currentToast;
        if (!toast?.scopeId || toast.scopeId === getScopeId() || toast.action?.shouldResume) {
            return;
        }
        const isScreenClosed = !navigationRef.getRootState().routes.some(route => route.key === toast.scopeId);
        // An Undo follows the user back, because a delete can close its screen. On a new screen it would seem to undo an edit.
        if (toast.action && isScreenClosed) {
            toast.scopeId = getScopeId();
        } else {
            clearTimeout(dismissTimer);
            dismissTimer = setTimeout(hideToast, Math.max(0, toast.startTime + MIN_DURATION_MS - Date.now()), toast);
        }
    });
    return () => {
        clearTimeout(dismissTimer);
        unsubscribe();
        currentToast = null;
        interruptedToasts.length = 0;
    };
}
