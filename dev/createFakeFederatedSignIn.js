import { Pressable, StyleSheet, Text } from 'react-native';
import { Icon } from 'react-native-paper';

function AppleSignInButton({ isDark, cornerRadius, onPress, style }) {
    const [backgroundColor, color] = isDark ? ['white', 'black'] : ['black', 'white'];

    return (
        <Pressable
            role="button"
            aria-label="Continue with Apple"
            onPress={onPress}
            style={[styles.button, { backgroundColor, borderRadius: cornerRadius }, style]}
        >
            <Icon source="apple" size={20} color={color} />
            <Text style={[styles.label, { color }]}>Continue with Apple</Text>
        </Pressable>
    );
}

/** Returns Apple and Google sign-in for the Auth emulator, which accepts JSON claims as an ID token. */
export function createFakeFederatedSignIn(userName = 'writer') {
    return {
        providerIds: ['apple.com', 'google.com'],
        async requestCredential(providerId) {
            const email = `${userName}@${providerId.replace('.com', '.example')}`;
            return { providerId, idToken: JSON.stringify({ sub: email, email, email_verified: true }) };
        },
        AppleSignInButton,
    };
}

const styles = StyleSheet.create({
    button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
    label: { fontSize: 17, fontWeight: '500' },
});
