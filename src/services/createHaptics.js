import { Platform } from 'react-native';
import {
    AndroidHaptics,
    impactAsync,
    ImpactFeedbackStyle,
    notificationAsync,
    NotificationFeedbackType,
    performAndroidHapticsAsync,
    selectionAsync,
} from 'expo-haptics';

import { logError } from '~/global/logger';

function createEffect(playEffect) {
    return () => {
        playEffect().catch(error => logError('playHapticEffect', error));
    };
}

/** Creates haptic feedback. An effect returns nothing and never fails its caller. */
export function createHaptics() {
    // On Android impactAsync and selectionAsync run the vibrator, even when the user has turned touch feedback off.
    const isAndroid = Platform.OS === 'android';

    return {
        playTap: createEffect(() =>
            isAndroid ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key) : impactAsync(ImpactFeedbackStyle.Light),
        ),
        playSelection: createEffect(() =>
            isAndroid ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync(),
        ),
        playSuccess: createEffect(() => notificationAsync(NotificationFeedbackType.Success)),
        playError: createEffect(() => notificationAsync(NotificationFeedbackType.Error)),
    };
}
