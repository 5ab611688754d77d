import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const INFO_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;
const ACTION_DURATION_MS = 8000;

let currentToast = null;
let getScopeId = () => undefined;

function presentToast(type, message, durationMs, action) {
    const toast = { hasAction: Boolean(action) };
    currentToast = toast;
    // The scope is read after the caller returns, so that a toast belongs to the screen to which its cause navigates.
    queueMicrotask(() => {
        toast.scopeId = getScopeId();
    });
    Toast.show({ type, text1: message, visibilityTime: durationMs, props: { action } });
    AccessibilityInfo.announceForAccessibility(message);

    return function hideToast() {
        if (currentToast === toast) {
            Toast.hide();
        }
    };
}

/** Shows a confirmation, and returns the function that hides it. `action`, `{ label, onPress }`, adds a button such as Undo. */
export function showToast(message, action) {
    return presentToast('info', message, action ? ACTION_DURATION_MS : INFO_DURATION_MS, action);
}

/** Shows what went wrong, in the user's words, and returns the function that hides it. */
export function showErrorToast(message) {
    return presentToast('error', message, ERROR_DURATION_MS);
}

/** Hides the toast because the user has moved on. One with an action stays, so that Undo remains reachable. */
export function dismissToast() {
    if (currentToast && !currentToast.hasAction) {
        currentToast = null;
        Toast.hide();
    }
}

/** Dismisses each toast when the user leaves its screen in `navigationRef`. Returns the function that stops it. */
export function bindToastsToScreens(navigationRef) {
    getScopeId = () => navigationRef.current?.getRootState()?.routes.at(-1).key;
    return navigationRef.addListener('state', () => {
        if (currentToast?.scopeId && currentToast.scopeId !== getScopeId()) {
            dismissToast();
        }
    });
}
