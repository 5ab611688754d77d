import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android reports the keyboard only after it has moved.
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

/** Returns whether the software keyboard is on screen. */
export function useIsKeyboardVisible() {
    const [isVisible, setIsVisible] = useState(false);

    useEffect(() => {
        const subscriptions = [
            Keyboard.addListener(SHOW_EVENT, () => setIsVisible(true)),
            Keyboard.addListener(HIDE_EVENT, () => setIsVisible(false)),
        ];
        return () => subscriptions.forEach(subscription => subscription.remove());
    }, []);

    return isVisible;
}
