import { Platform } from 'react-native';
import {
    allowScreenCaptureAsync,
    disableAppSwitcherProtectionAsync,
    enableAppSwitcherProtectionAsync,
    preventScreenCaptureAsync,
} from 'expo-screen-capture';

const MAX_BLUR_INTENSITY = 1;

/** Creates the control of the app's preview in the app switcher. Android hides it only by blocking screenshots too. */
export function createAppSwitcher() {
    return Platform.OS === 'ios'
        ? {
              hidePreview: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
              showPreview: () => disableAppSwitcherProtectionAsync(),
          }
        : { hidePreview: () => preventScreenCaptureAsync(), showPreview: () => allowScreenCaptureAsync() };
}
