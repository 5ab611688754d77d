import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android reports the keyboard only after it has moved.
const [SHOW_EVENT, HIDE_EVENT] =
    Platform.OS === 'ios' ? ['keyboardWillShow', 'keyboardWillHide'] : ['keyboardDidShow', 'keyboardDidHide'];

/** Returns whether the on-screen keyboard is open, also for a field inside a web view. */
export function useIsKeyboardOpen() {
    const [isOpen, setIsOpen] = useState(false);

    useEffect(() => {
        const subscriptions = [
            Keyboard.addListener(SHOW_EVENT, () => setIsOpen(true)),
            Keyboard.addListener(HIDE_EVENT, () => setIsOpen(false)),
        ];
        return () => subscriptions.forEach(subscription => subscription.remove());
    }, []);

    return isOpen;
}
