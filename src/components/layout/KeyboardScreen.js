import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useHeaderHeight } from '@react-navigation/elements';

/** The root of a screen that shrinks to stay above the keyboard. Edge-to-edge Android does not resize the window. */
export default function KeyboardScreen({ style, children }) {
    const headerHeight = useHeaderHeight();

    return (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={[styles.screen, style]}>
            {children}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
