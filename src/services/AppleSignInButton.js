import {
    AppleAuthenticationButton,
    AppleAuthenticationButtonStyle,
    AppleAuthenticationButtonType,
} from 'expo-apple-authentication';

/** The system's own Continue with Apple button. `style` must give it a height. */
export default function AppleSignInButton({ isDark, cornerRadius, onPress, style }) {
    return (
        <AppleAuthenticationButton
            buttonType={AppleAuthenticationButtonType.CONTINUE}
            buttonStyle={isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
            cornerRadius={cornerRadius}
            onPress={onPress}
            style={style}
        />
    );
}
