import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const INFO_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;
const ACTION_DURATION_MS = 8000;

function presentToast(type, message, durationMs, action) {
    Toast.show({ type, text1: message, visibilityTime: durationMs, props: { action } });
    AccessibilityInfo.announceForAccessibility(message);
}

/** Shows a confirmation. The optional `action`, `{ label, onPress }`, adds a button such as Undo. */
export function showToast(message, action) {
    presentToast('info', message, action ? ACTION_DURATION_MS : INFO_DURATION_MS, action);
}

/** Shows what went wrong, in the user's words. */
export function showErrorToast(message) {
    presentToast('error', message, ERROR_DURATION_MS);
}
