import { Platform, Vibration } from 'react-native';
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

// Android reads pauses and durations in turn. iOS reads the delay before each vibration, which lasts 400 ms.
const ALARM_PATTERNS_MS = { android: [0, 400, 150, 400, 150, 400], ios: [0, 550, 550] };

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
        // The error effect is too similar to the success effect to distinguish by touch.
        playAlarm: createEffect(async () => Vibration.vibrate(ALARM_PATTERNS_MS[Platform.OS])),
    };
}
